import { buildInterval, insertAppointment } from '@/dev/testing/calendar-workspace';
import { openStockFixture, type StockFixture } from '@/dev/testing/stock-fixture';
import { listOpenBalances } from '@/lib/balances/balances';
import { chargeAppointmentFee } from '@/lib/balances/checkout';
import { findRow } from '@/lib/db/find-row';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { transactions } from '@/lib/db/schema/finance';

import { changeAppointmentStatus, deleteAppointment, moveAppointment } from './edit-appointment';

let fixture: StockFixture;

beforeEach(async () => {
  fixture = await openStockFixture();
});

async function insertNoShowWithPaidFee(): Promise<Appointment> {
  const { store, client, buildPayment } = fixture;
  const noShow = await insertAppointment(store, { client_id: client.id, status: 'no_show' });
  const fee = { fee_minor: 2000, payment: buildPayment(2000) };
  await store.write((writer) => chargeAppointmentFee(writer, noShow.id, fee, '2027-02-01'));
  return noShow;
}

test('a move onto an online booking records the overlap as known', async () => {
  const { store } = fixture;
  const interval = buildInterval('2027-02-02T10:00');
  const booking = await insertAppointment(store, { ...interval, source: 'online' });
  const { id } = await insertAppointment(store);

  await store.write((writer) => moveAppointment(writer, id, interval));

  expect(await findRow(store.db, appointments, id)).toMatchObject({
    known_overlap_ids: [booking.id],
  });
});

test('a status change turns a kept fee payment into credit', async () => {
  const noShow = await insertNoShowWithPaidFee();

  await fixture.store.write((writer) => changeAppointmentStatus(writer, noShow, 'cancelled', true));

  expect(await listOpenBalances(fixture.store.db)).toMatchObject([{ balance_minor: -2000 }]);
});

test('a deletion removes a payment that is not kept', async () => {
  const { id } = await insertNoShowWithPaidFee();

  await fixture.store.write((writer) => deleteAppointment(writer, id, false));

  expect(await fixture.store.db.$count(transactions)).toBe(0);
});
