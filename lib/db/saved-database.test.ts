import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { PROJECT_DIRECTORY } from '@/dev/scripts/server-environment';
import { getFebruaryInsights } from '@/dev/testing/insights-fixture';
import { createDiskDatabaseFiles } from '@/dev/testing/node-sqlite';
import {
  readAccountBalances,
  readProfit,
  readSettlements,
  readTurnover,
} from '@/dev/testing/read-reports';
import expectedFigures from '@/dev/testing/saved-databases/version-1-figures.json';
import { TEST_USER } from '@/dev/testing/test-store';
import { refreshStaleClients } from '@/lib/clients/derived-rows';
import { searchClients } from '@/lib/clients/queries';
import { listWeekBirthdays } from '@/lib/insights/birthdays';
import { listDueClients } from '@/lib/insights/due-clients';
import { countOps } from '@/lib/sync/op-queue';
import { getDatabaseFileName, openStore, type Store } from '@/lib/sync/store';

import { clients, staleClients, visitDates, visitIntervals } from './schema/clients';

const ROWS_PATH = path.join(PROJECT_DIRECTORY, 'dev/testing/saved-databases/version-1-rows.sql');

let directory: string;
let store: Store;

beforeEach(async () => {
  const databaseFiles = createDiskDatabaseFiles();
  directory = databaseFiles.directory;
  new Sqlite(path.join(directory, getDatabaseFileName(TEST_USER.id)))
    .exec(databaseFiles.migrations[0]!)
    .exec(readFileSync(ROWS_PATH, 'utf8'))
    .close();
  store = await openStore({ user: TEST_USER, databaseFiles, generateId: randomUUID });
});

afterEach(async () => {
  await store.close();
  rmSync(directory, { recursive: true });
});

async function readFigures() {
  const { current } = await getFebruaryInsights(store);
  const search = { query: '', region: 'US', limit: 50, sortOrder: 'lastVisit' } as const;
  return {
    accountBalances: await readAccountBalances(store),
    profit: await readProfit(store, 'USD'),
    turnover: await readTurnover(store, 'USD'),
    settlements: await readSettlements(store, 'USD'),
    revenue: current.revenue.amountsBySource,
    visitorCounts: current.visitorCounts,
    profitsPerHour: current.serviceProfits.map((row) => row.profitPerHourMinor),
    lastVisits: (await searchClients(store.db, search)).map((row) => [row.name, row.last_visit_at]),
    dueClients: await listDueClients(store.db, '2027-06-01', 'America/New_York', 50),
    birthdays: await listWeekBirthdays(store.db, '2027-02-01'),
    pendingOpCount: (await countOps(store.db)).pendingOpCount,
  };
}

test('a database of schema version 1 gives the figures that its release calculated', async () => {
  expect(await readFigures()).toEqual(expectedFigures);
});

test.each([
  ['visit_dates', visitDates, 9],
  ['visit_intervals', visitIntervals, 2],
])('the migrated rows of %s equal those of a refresh', async (_name, table, expectedRowCount) => {
  const migratedRows = await store.db.select().from(table);
  const clientIds = await store.db.select({ client_id: clients.id }).from(clients);
  await store.db.insert(staleClients).values(clientIds);

  await refreshStaleClients(store.db);

  expect(migratedRows).toHaveLength(expectedRowCount);
  expect(new Set(await store.db.select().from(table))).toEqual(new Set(migratedRows));
});
