import { buildAppointment, insertRow, updateRow } from '@/dev/testing/factories';
import { openStockFixture, type StockFixture } from '@/dev/testing/stock-fixture';
import { saveAppointment } from '@/lib/appointments/save-appointment';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { transactions } from '@/lib/db/schema/finance';
import { getProduct } from '@/lib/stock/products';
import { getMaterialUsage } from '@/lib/stock/source-movements';

import { listOpenBalances } from './balances';
import {
  chargeAppointmentFee,
  checkOutAppointment,
  undoCheckout,
  waiveAppointmentFee,
} from './checkout';
import type { Payment } from './payments';

let fixture: StockFixture;
let appointment: Appointment;

beforeEach(async () => {
  fixture = await openStockFixture();
  await fixture.savePurchase('1000', 4500, { payment: null });
  const values = buildAppointment({ client_id: fixture.client.id, price_minor: 9000 });
  appointment = await insertRow(fixture.store, appointments, values);
});

function runCheckout(payment: Payment | null, price_minor?: number) {
  const materials = [{ product_id: fixture.product.id, service_id: null, qty: '60' }];
  return fixture.store.write((writer) =>
    checkOutAppointment(writer, appointment.id, { price_minor, materials, payment }, '2027-02-01'),
  );
}

function readTransactions() {
  return fixture.store.db.select().from(transactions);
}

async function readStock() {
  return (await getProduct(fixture.store.db, fixture.product.id)).stock_qty_milli;
}

test('materials leave stock at the average cost', async () => {
  await runCheckout(null);

  expect(await getMaterialUsage(fixture.store.db, appointment.id)).toMatchObject({
    costMinor: 270,
    movements: [{ stock_qty_milli: 940_000 }],
  });
});

test('paying later posts no transaction', async () => {
  await runCheckout(null);

  expect(await readTransactions()).toEqual([]);
});

test('a tip is income that shares the account’s amount with the settlement', async () => {
  await runCheckout(fixture.buildPayment(10_000, { tip_minor: 1000, account_amount_minor: 9001 }));

  expect(await readTransactions()).toMatchObject([
    { type: 'settlement', account_amount_minor: 8101, splits: [{ category_id: 'services' }] },
    { type: 'income', account_amount_minor: 900, splits: [{ category_id: 'tips' }] },
  ]);
});

test('a tip is outside the balance', async () => {
  await runCheckout(fixture.buildPayment(10_000, { tip_minor: 1000 }));

  expect(await listOpenBalances(fixture.store.db)).toEqual([]);
});

test('a second checkout replaces the payment of the first', async () => {
  await runCheckout(fixture.buildPayment(10_000, { tip_minor: 1000 }));

  await runCheckout(fixture.buildPayment(5000));

  expect(await readTransactions()).toMatchObject([{ type: 'settlement', amount_minor: 5000 }]);
});

test('a price lowered at checkout leaves no debt', async () => {
  await runCheckout(fixture.buildPayment(8000), 8000);

  expect(await listOpenBalances(fixture.store.db)).toEqual([]);
});

test.each([
  { paidMinor: 9000, expected: { services: 9000 } },
  { paidMinor: 10_000, expected: { services: 9000, product_sales: 1000 } },
  { paidMinor: 12_000, expected: { services: 10_000, product_sales: 2000 } },
])(
  'with an unpaid sale of 2000, a payment of $paidMinor is $expected',
  async ({ paidMinor, expected }) => {
    await fixture.saveSale('1', 2000, { client_id: fixture.client.id, payment: null });

    await runCheckout(fixture.buildPayment(paidMinor));

    const [payment] = await readTransactions();
    const entries = payment!.splits.map((split) => [split.category_id, split.amount_minor]);
    expect(Object.fromEntries(entries)).toEqual(expected);
  },
);

test('a price corrected upward takes back the part of the payment that covered a sale', async () => {
  await fixture.saveSale('1', 2000, { client_id: fixture.client.id, payment: null });
  await runCheckout(fixture.buildPayment(11_000));

  await runCheckout(fixture.buildPayment(11_000), 11_000);

  expect(await readTransactions()).toMatchObject([
    { splits: [{ category_id: 'services', amount_minor: 11_000 }] },
  ]);
});

test('the payment follows the appointment to another client', async () => {
  await runCheckout(fixture.buildPayment(9000));
  const otherClient = await insertRow(fixture.store, clients, { name: 'Ben' });
  const input = { ...buildAppointment({ client_id: otherClient.id, price_minor: 9000 }), note: '' };

  await fixture.store.write((writer) =>
    saveAppointment(writer, input, { appointmentId: appointment.id }),
  );

  expect(await listOpenBalances(fixture.store.db)).toEqual([]);
});

test('a paid appointment cannot change currency', async () => {
  await runCheckout(fixture.buildPayment(9000));
  const input = {
    ...buildAppointment({ client_id: fixture.client.id, currency: 'EUR' }),
    note: '',
  };

  const write = fixture.store.write((writer) =>
    saveAppointment(writer, input, { appointmentId: appointment.id }),
  );

  await expect(write).rejects.toThrow('This was paid in USD.');
});

describe('undoing a checkout', () => {
  beforeEach(async () => {
    await runCheckout(fixture.buildPayment(10_000, { tip_minor: 2000 }), 8000);
    await fixture.store.write((writer) => undoCheckout(writer, appointment));
  });

  test('returns the materials', async () => {
    expect(await readStock()).toBe(1_000_000);
  });

  test('restores the booked price', async () => {
    expect(await fixture.store.db.select().from(appointments)).toMatchObject([
      { price_minor: 9000 },
    ]);
  });

  test('deletes the payment and the tip', async () => {
    expect(await readTransactions()).toEqual([]);
  });
});

describe('a no-show fee of 45.00 with 20.00 paid', () => {
  beforeEach(async () => {
    await updateRow(fixture.store, appointments, appointment.id, { status: 'no_show' });
    const fee = { fee_minor: 4500, payment: fixture.buildPayment(2000) };
    await fixture.store.write((writer) =>
      chargeAppointmentFee(writer, appointment.id, fee, '2027-02-01'),
    );
  });

  test('leaves 25.00 owed', async () => {
    expect(await listOpenBalances(fixture.store.db)).toMatchObject([{ balance_minor: 2500 }]);
  });

  test('leaves 20.00 of credit when it is waived and the payment is kept', async () => {
    await fixture.store.write((writer) => waiveAppointmentFee(writer, appointment.id, true));

    expect(await listOpenBalances(fixture.store.db)).toMatchObject([{ balance_minor: -2000 }]);
  });
});
