import { range } from 'es-toolkit';

import { buildInterval, insertAppointment } from '@/dev/testing/calendar-workspace';
import { buildAppointment, buildService, insertRow, updateRow } from '@/dev/testing/factories';
import { openTestStore } from '@/dev/testing/test-store';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { services } from '@/lib/db/schema/services';
import type { Store } from '@/lib/sync/store';

import { searchAppointments, type SearchFilter } from './search';

const NOW = '2027-02-10T10:30:00.000Z';

let store: Store;
let pastAppointment: Appointment;

beforeEach(async () => {
  store = await openTestStore();
  const client = await insertRow(store, clients, { name: 'Zoë Müller', phones: ['+12025550124'] });
  const service = await insertRow(store, services, buildService({ name: 'Blow-dry' }));
  pastAppointment = await insertAppointment(store, {
    client_id: client.id,
    service_ids: [service.id],
    note: 'Use the “unscented” mask!',
  });
  await insertAppointment(store, { status: 'completed', note: 'Paid' });
});

async function searchIds(query: string, filter: SearchFilter = 'all') {
  const results = await searchAppointments(store.db, { query, filter, now: NOW, limit: 50 });
  return results.map((result) => result.id);
}

test.each(['zoe', 'MULL', '(202) 555-0124', 'dry', 'unscent', ' mask  zoë blow '])(
  'finds an appointment by %j',
  async (query) => {
    expect(await searchIds(query)).toEqual([pastAppointment.id]);
  },
);

test.each(['zoe paid', '%', '_', "x' or 1=1"])('finds nothing for %j', async (query) => {
  expect(await searchIds(query)).toEqual([]);
});

test('does not match a word that was removed from the note', async () => {
  await updateRow(store, appointments, pastAppointment.id, { note: '' });

  expect(await searchIds('mask')).toEqual([]);
});

test('an appointment awaits an outcome once it has ended and is still open', async () => {
  await insertAppointment(store, buildInterval('2027-02-10T10:00'));

  expect(await searchIds('', 'awaitingOutcome')).toEqual([pastAppointment.id]);
});

test('lists upcoming appointments earliest first', async () => {
  const later = await insertAppointment(store, buildInterval('2027-03-01T10:00'));
  const current = await insertAppointment(store, buildInterval('2027-02-10T10:00'));

  expect(await searchIds('', 'upcoming')).toEqual([current.id, later.id]);
});

test('a word that 1,000 appointments share finds the latest of them first', async () => {
  const rows = range(1_000).map(() => buildAppointment({ note: 'Usual' }));
  await store.write((writer) => writer.insertRows(appointments, rows));
  const latest = await insertAppointment(store, {
    ...buildInterval('2027-03-01T10:00'),
    note: 'Usual',
  });
  await insertAppointment(store, buildInterval('2027-03-02T10:00'));

  expect((await searchIds('usual'))[0]).toBe(latest.id);
});
