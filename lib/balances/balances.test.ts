import { buildAppointment, deleteRow, insertRow, updateRow } from '@/dev/testing/factories';
import { openStockFixture, type StockFixture } from '@/dev/testing/stock-fixture';
import { appointments } from '@/lib/db/schema/appointments';
import { postingTimeZones } from '@/lib/db/schema/balances';
import { clients } from '@/lib/db/schema/clients';
import { transactionSplits } from '@/lib/db/schema/finance';
import { profiles } from '@/lib/db/schema/profiles';
import { labelTransaction } from '@/lib/finance/label-transaction';

import { listOpenBalances, matchClientsWithDebt } from './balances';
import { checkOutAppointment } from './checkout';
import { listLinkedTransactions } from './payments';
import { saveSettlement } from './save-settlement';
import { getSettlementsReport } from './settlements-report';
import { getClientStatement } from './statement';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

let fixture: StockFixture;

beforeEach(async () => {
  fixture = await openStockFixture();
});

function sellOnCredit(totalMinor: number, overrides: { date?: string; currency?: string } = {}) {
  const options = { client_id: fixture.client.id, payment: null, ...overrides };
  return fixture.saveSale('1', totalMinor, options);
}

function settleAmount(amountMinor: number, date = '2027-02-02', transactionId?: string) {
  return fixture.store.write((writer) =>
    saveSettlement(
      writer,
      {
        client_id: fixture.client.id,
        date,
        currency: 'USD',
        amount_minor: amountMinor,
        account_id: fixture.account.id,
        account_amount_minor: amountMinor,
        note: '',
      },
      transactionId,
    ),
  );
}

function insertAppointment(overrides: Parameters<typeof buildAppointment>[0]) {
  const values = buildAppointment({ client_id: fixture.client.id, ...overrides });
  return insertRow(fixture.store, appointments, values);
}

async function listBalanceAmounts(): Promise<number[]> {
  return (await listOpenBalances(fixture.store.db)).map((balance) => balance.balance_minor);
}

describe('balance', () => {
  test.each([
    { status: 'booked', expected: [] },
    { status: 'completed', expected: [2500] },
    { status: 'no_show', expected: [1000] },
    { status: 'cancelled', expected: [1000] },
  ] as const)('a $status appointment with a fee charges $expected', async (testCase) => {
    await insertAppointment({ status: testCase.status, price_minor: 2500, fee_minor: 1000 });

    expect(await listBalanceAmounts()).toEqual(testCase.expected);
  });

  test.each([
    { name: 'a part payment', amountMinor: 500, expected: [1500] },
    { name: 'a full payment', amountMinor: 2000, expected: [] },
    { name: 'a prepayment', amountMinor: 3000, expected: [-1000] },
    { name: 'a refund', amountMinor: -500, expected: [2500] },
  ])('$name changes a debt of 20.00', async ({ amountMinor, expected }) => {
    await sellOnCredit(2000);

    await settleAmount(amountMinor);

    expect(await listBalanceAmounts()).toEqual(expected);
  });

  test('each currency has its own balance', async () => {
    await sellOnCredit(2000, { currency: 'EUR' });

    await settleAmount(2000);

    expect(await listOpenBalances(fixture.store.db)).toMatchObject([
      { currency: 'EUR', balance_minor: 2000 },
      { currency: 'USD', balance_minor: -2000 },
    ]);
  });

  test('deleting a completed appointment removes its charge', async () => {
    const appointment = await insertAppointment({ status: 'completed' });

    await deleteRow(fixture.store, appointments, appointment.id);

    expect(await listBalanceAmounts()).toEqual([]);
  });

  test('a client in credit does not match the debt filter', async () => {
    const { db } = fixture.store;
    const debtor = await insertRow(fixture.store, clients, { name: 'Ben' });
    await insertAppointment({ status: 'completed', client_id: debtor.id });
    await settleAmount(2000);

    const rows = await db.select().from(clients).where(matchClientsWithDebt(clients.id));

    expect(rows).toMatchObject([{ name: 'Ben' }]);
  });
});

describe('income', () => {
  test('a 20.00 sale on credit that is settled later is 20.00 of product sales', async () => {
    await sellOnCredit(2000);

    await settleAmount(2000);

    expect(await fixture.store.db.select().from(transactionSplits)).toMatchObject([
      { kind: 'income', category_id: 'product_sales', amount_minor: 2000 },
    ]);
  });

  test('a paid sale stays paid when its payment moves to another category', async () => {
    const { store, client } = fixture;
    const sale = await fixture.saveSale('1', 2000, { client_id: client.id });
    const [payment] = await listLinkedTransactions(store.db, { document_id: sale.id });
    await store.write((writer) => labelTransaction(writer, payment!.id, 'category', 'retail'));

    const { splits } = await settleAmount(5000);

    expect(splits).toMatchObject([{ category_id: 'services', amount_minor: 5000 }]);
  });

  test('a settlement beyond the unpaid sales puts the rest under services', async () => {
    await sellOnCredit(2000);
    await settleAmount(500);

    const { splits } = await settleAmount(4000);

    expect(splits).toMatchObject([
      { category_id: 'services', amount_minor: 2500 },
      { category_id: 'product_sales', amount_minor: 1500 },
    ]);
  });

  test('what is paid beyond a sale’s total goes under services', async () => {
    const payment = fixture.buildPayment(5000);

    await fixture.saveSale('1', 2000, { client_id: fixture.client.id, payment });

    expect(await fixture.store.db.select().from(transactionSplits)).toMatchObject([
      { category_id: 'services', amount_minor: 3000 },
      { category_id: 'product_sales', amount_minor: 2000 },
    ]);
  });
});

test('a settlement corrected to another currency no longer pays a sale in the first', async () => {
  await sellOnCredit(2000);
  const settlement = await settleAmount(5000);

  const { splits } = await fixture.store.write((writer) =>
    saveSettlement(
      writer,
      { ...settlement, client_id: fixture.client.id, currency: 'EUR' },
      settlement.id,
    ),
  );

  expect(splits).toMatchObject([{ category_id: 'services', amount_minor: 5000 }]);
});

describe('correcting a settlement of 500.00 to 50.00, after a 20.00 sale on credit', () => {
  let id: string;

  beforeEach(async () => {
    await sellOnCredit(2000);
    ({ id } = await settleAmount(50_000));
  });

  test('still pays the whole sale', async () => {
    const { splits } = await settleAmount(5000, '2027-02-02', id);

    expect(splits).toMatchObject([
      { category_id: 'services', amount_minor: 3000 },
      { category_id: 'product_sales', amount_minor: 2000 },
    ]);
  });

  test.each(['category', 'project', 'place'] as const)(
    'keeps the %s that the owner chose',
    async (dimension) => {
      await fixture.store.write((writer) => labelTransaction(writer, id, dimension, 'custom'));

      const { splits } = await settleAmount(5000, '2027-02-02', id);

      expect(splits.map((split) => split[`${dimension}_id`])).toEqual(['custom', 'custom']);
    },
  );
});

describe('statement', () => {
  const lateEvening = { start_at: '2027-02-01T23:00:00.000Z', end_at: '2027-02-01T23:30:00.000Z' };

  test('entries carry a running balance', async () => {
    await sellOnCredit(2000);
    await settleAmount(3000);
    await settleAmount(-1000, '2027-02-03');

    expect(await getClientStatement(fixture.store.db, fixture.client.id)).toMatchObject([
      { title: 'Sale', detail: 'Shampoo', amount_minor: 2000, balanceMinor: 2000 },
      { title: 'Payment', detail: 'Cash', amount_minor: -3000, balanceMinor: -1000 },
      { title: 'Refund', detail: 'Cash', amount_minor: 1000, balanceMinor: 0 },
    ]);
  });

  test('a prepayment precedes a later visit on the same date', async () => {
    await settleAmount(5000, '2027-02-01');
    await insertAppointment({ status: 'completed', ...lateEvening });

    expect(await getClientStatement(fixture.store.db, fixture.client.id)).toMatchObject([
      { title: 'Payment', balanceMinor: -5000 },
      { title: 'Appointment', balanceMinor: -2500 },
    ]);
  });

  test('the payment of a checkout before the start follows its visit', async () => {
    const { store, client } = fixture;
    const { id } = await insertAppointment(lateEvening);
    const input = { materials: [], payment: fixture.buildPayment(2500) };

    await store.write((writer) => checkOutAppointment(writer, id, input, '2027-02-01'));

    expect(await getClientStatement(store.db, client.id)).toMatchObject([
      { title: 'Appointment' },
      { title: 'Payment' },
    ]);
  });

  test('a change of time zone dates an appointment again', async () => {
    const { store, client } = fixture;
    await insertAppointment({ status: 'completed', ...lateEvening });

    await updateRow(store, profiles, store.userId, { time_zone: 'Asia/Tokyo' });

    expect(await getClientStatement(store.db, client.id)).toMatchObject([{ date: '2027-02-02' }]);
  });

  test('an appointment stored before the profile is charged when the profile arrives', async () => {
    const { store, client } = fixture;
    await store.db.delete(postingTimeZones);
    await insertAppointment({ status: 'completed', ...lateEvening });

    await updateRow(store, profiles, store.userId, { time_zone: 'UTC' });

    expect(await getClientStatement(store.db, client.id)).toMatchObject([{ date: '2027-02-01' }]);
  });
});

describe('settlements report', () => {
  test('a row has the opening balance, charges, payments and closing balance', async () => {
    await sellOnCredit(1000, { date: '2027-01-31' });
    await sellOnCredit(2000, { date: '2027-02-01' });
    await settleAmount(500, '2027-02-28');
    await settleAmount(2500, '2027-03-01');

    const { rows } = await getSettlementsReport(fixture.store.db, FEBRUARY, 'USD');

    expect(rows).toMatchObject([
      { openingMinor: 1000, increaseMinor: 2000, decreaseMinor: 500, closingMinor: 2500 },
    ]);
  });

  test('an archived client with only an earlier debt is listed', async () => {
    await sellOnCredit(1000, { date: '2027-01-31' });
    await updateRow(fixture.store, clients, fixture.client.id, { archived: true });

    const { rows } = await getSettlementsReport(fixture.store.db, FEBRUARY, 'USD');

    expect(rows).toMatchObject([{ clientName: 'Ana', openingMinor: 1000, closingMinor: 1000 }]);
  });

  test('a client whose first charge follows the period is not listed', async () => {
    await sellOnCredit(1000, { date: '2027-03-01' });

    expect((await getSettlementsReport(fixture.store.db, FEBRUARY, 'USD')).rows).toEqual([]);
  });
});
