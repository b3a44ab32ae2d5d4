import { randomUUID } from 'node:crypto';

import axios from 'axios';
import { getTableName } from 'drizzle-orm';
import { keyBy, range } from 'es-toolkit';
import fc from 'fast-check';

import { NoMatchingRowError } from '@/dev/testing/owner-actions/action-context';
import { APPOINTMENT_ACTIONS } from '@/dev/testing/owner-actions/appointment-actions';
import { MONEY_ACTIONS } from '@/dev/testing/owner-actions/money-actions';
import { REFERENCE_ACTIONS, SETUP_ACTIONS } from '@/dev/testing/owner-actions/reference-actions';
import { CLOCK_SKEWS_ARBITRARY, runHistory, STEP_ARBITRARIES } from '@/dev/testing/sync-history';
import { openTestDevice } from '@/dev/testing/test-device';
import { startTestServer } from '@/dev/testing/test-server';
import { getBalancesByClient } from '@/lib/balances/balances';
import { getSettlementsReport } from '@/lib/balances/settlements-report';
import { syncOps } from '@/lib/db/schema/sync';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { listAccounts } from '@/lib/finance/accounts';
import { getFinanceSummary } from '@/lib/finance/summary';
import { getBreakdownReport } from '@/lib/reports/breakdown-report';
import { listProducts } from '@/lib/stock/products';
import { getProductSalesReport, getSalesProfitReport } from '@/lib/stock/sales-report';
import { getTurnoverReport } from '@/lib/stock/turnover-report';
import { addDays } from '@/lib/time/plain-date';

import { TABLE_CONFIGS } from './registry';
import { getSyncState } from './sync-state';

const SEED = Number(process.env.HISTORY_SEED ?? 20270201);
const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 12);
const TIMEOUT_PER_HISTORY_MS = 30_000;
/** Narrower than the generated dates, so the reports have opening and later movements. */
const PERIOD = { startDate: '2026-02-02', endDate: '2026-02-04' };

const ACTIONS = { ...REFERENCE_ACTIONS, ...APPOINTMENT_ACTIONS, ...MONEY_ACTIONS, bookAsVisitor };
const SETUP_VALUES = { rowIndex: 0, amountMinor: 1 };
const FIRST_SYNC_STEPS = range(3).map((deviceIndex) => ({ action: 'sync', deviceIndex }));

const weightActions = (weight, names) => ({ weight, arbitrary: fc.constantFrom(...names) });
const stepArbitrary = fc.record({
  ...STEP_ARBITRARIES,
  action: fc.oneof(
    weightActions(5, ['sync']),
    weightActions(1, ['toggleNetwork', 'bookAsVisitor']),
    weightActions(4, Object.keys(REFERENCE_ACTIONS)),
    weightActions(1, ['bookAppointment']),
    weightActions(4, Object.keys(APPOINTMENT_ACTIONS)),
    weightActions(6, Object.keys(MONEY_ACTIONS)),
  ),
  rowIndex: fc.nat(5),
  amountMinor: fc.integer({ min: 100, max: 9999 }),
  qty: fc.constantFrom('1', '3', '7', '0.333'),
  date: fc.constantFrom(...range(1, 6).map((day) => `2026-02-0${day}`)),
});

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Makes the server write a client, an appointment, a booking request and a notification. */
async function bookAsVisitor({ store, serviceId, amountMinor }) {
  const { user } = await getSyncState(store.db);
  const page = axios.create({ baseURL: `${server.url}/book/${user.booking_slug}` });
  const today = new Date().toISOString().slice(0, 10);
  const dates = { start_date: addDays(today, 3), end_date: addDays(today, 10) };
  const { data } = await page.get('/slots', { params: { service_id: serviceId, ...dates } });
  await page.post('/requests', {
    request_id: randomUUID(),
    service_ids: [serviceId],
    start_at: data.slots[0],
    name: 'Mia',
    phone: `+1202555${String(amountMinor).padStart(4, '0')}`,
  });
}

async function createBusiness() {
  const account = await server.createAccount({ plan: 'paid' });
  const { store, syncEngine } = await openTestDevice(server, account);
  await syncEngine.runSync();
  for (const action of Object.values(SETUP_ACTIONS)) await action({ store, ...SETUP_VALUES });
  const service = await SETUP_ACTIONS.addService({ store });
  await syncEngine.runSync();
  await store.close();
  return { account, serviceId: service.id };
}

/** Resolves to false when the device has no row for the action, or the app refuses it. */
async function tryAction(context) {
  try {
    await ACTIONS[context.action](context);
    return true;
  } catch (error) {
    if (error instanceof NoMatchingRowError || error instanceof UserFacingError) return false;
    throw error;
  }
}

async function readRows(db) {
  const rowsByTable = {};
  for (const { table } of TABLE_CONFIGS) {
    rowsByTable[getTableName(table)] = await db.select().from(table).orderBy(table.id);
  }
  return rowsByTable;
}

async function readFigures(db) {
  const filter = { period: PERIOD };
  const indexReport = (report, getKey) => ({ ...report, rows: keyBy(report.rows, getKey) });
  const getProductId = (row) => row.product.id;
  return {
    stock: keyBy(await listProducts(db), (product) => product.id),
    accounts: keyBy(await listAccounts(db), (account) => account.id),
    clientBalances: await getBalancesByClient(db),
    summary: await getFinanceSummary(db, filter, 'USD'),
    categories: await getBreakdownReport(db, filter, 'USD', 'category'),
    salesProfit: await getSalesProfitReport(db, PERIOD, 'USD'),
    productSales: indexReport(await getProductSalesReport(db, PERIOD, 'USD'), getProductId),
    turnover: indexReport(await getTurnoverReport(db, PERIOD, 'USD'), getProductId),
    settlements: indexReport(await getSettlementsReport(db, PERIOD, 'USD'), (row) => row.clientId),
  };
}

test(
  'three devices and a new one agree on rows, stock, balances and reports',
  async () => {
    const unusedActions = new Set(Object.keys(ACTIONS));
    const emptyTables = new Set(TABLE_CONFIGS.map(({ table }) => getTableName(table)));
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 100, maxLength: 140 });

    async function checkHistory(clockSkewsMs, steps) {
      const { account, serviceId } = await createBusiness();
      const stores = await runHistory(server, account, {
        clockSkewsMs,
        steps: [...FIRST_SYNC_STEPS, ...steps],
        async applyWrite(store, step) {
          const action = step.action === 'sync' ? 'completeAppointment' : step.action;
          if (await tryAction({ ...step, action, store, serviceId })) unusedActions.delete(action);
        },
      });

      // The new device derives its figures from the final rows alone, with no incremental update.
      const newDevice = await openTestDevice(server, account);
      await newDevice.syncEngine.runSync();
      const expectedRows = await readRows(newDevice.store.db);
      const expectedFigures = await readFigures(newDevice.store.db);
      for (const { db } of stores) {
        expect(await db.select().from(syncOps)).toEqual([]);
        expect(await readRows(db)).toEqual(expectedRows);
        expect(await readFigures(db)).toEqual(expectedFigures);
      }

      for (const [tableName, rows] of Object.entries(expectedRows)) {
        if (rows.length > 0) emptyTables.delete(tableName);
      }
      for (const store of [...stores, newDevice.store]) await store.close();
    }

    await fc.assert(fc.asyncProperty(CLOCK_SKEWS_ARBITRARY, stepsArbitrary, checkHistory), {
      seed: SEED,
      numRuns: HISTORY_COUNT,
      endOnFailure: true,
      unbiased: true,
    });
    expect([...unusedActions, ...emptyTables]).toEqual([]);
  },
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
