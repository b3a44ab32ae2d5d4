import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

import { PROJECT_DIRECTORY } from '@/dev/scripts/server-environment';
import { createDiskDatabaseFiles } from '@/dev/testing/node-sqlite';
import { openStockFixture } from '@/dev/testing/stock-fixture';
import { TEST_USER } from '@/dev/testing/test-store';
import { getDatabaseFileName, openStore } from '@/lib/sync/store';
import { getSyncState } from '@/lib/sync/sync-state';

import { transactions } from './schema/finance';
import { documents, stockMovements } from './schema/stock';
import { syncOps } from './schema/sync';

let databaseFiles;
beforeEach(() => {
  databaseFiles = createDiskDatabaseFiles();
});
afterEach(() => rmSync(databaseFiles.directory, { recursive: true }));

function runAppUntilKilled(options) {
  const argument = JSON.stringify({ directory: databaseFiles.directory, ...options });
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/testing/killed-app.ts', argument],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit', timeout: 50_000 },
  );
  expect(result.signal).toBe('SIGKILL');
}

const reopenStore = () => openStore({ user: TEST_USER, databaseFiles, generateId: randomUUID });

async function saveSyncedBusiness() {
  const { store, product, account } = await openStockFixture({ databaseFiles });
  await store.db.delete(syncOps);
  await store.close();
  return { productId: product.id, accountId: account.id };
}

async function buildPurchasePage(productId) {
  const document = await (await openStockFixture()).savePurchase('2', 500);
  const payload = { ...document, lines: [{ ...document.lines[0], product_id: productId }] };
  return {
    changes: [{ table: 'documents', row_id: payload.id, op: 'upsert', payload }],
    cursor: 9,
    has_more: false,
    user: TEST_USER,
    server_time: payload.updated_at,
  };
}

test.each([
  ['beforeCommit', { documentCount: 0, paymentCount: 0, movementCount: 0, opCount: 0 }],
  ['afterCommit', { documentCount: 1, paymentCount: 1, movementCount: 1, opCount: 2 }],
])('a write that is killed at %s is stored whole or not at all', async (killPoint, expected) => {
  runAppUntilKilled({ killPoint, purchase: await saveSyncedBusiness() });

  const { db } = await reopenStore();
  expect({
    documentCount: await db.$count(documents),
    paymentCount: await db.$count(transactions),
    movementCount: await db.$count(stockMovements),
    opCount: await db.$count(syncOps),
  }).toEqual(expected);
});

test.each([
  ['beforeCommit', { documentCount: 0, movementCount: 0, cursor: 0 }],
  ['afterCommit', { documentCount: 1, movementCount: 1, cursor: 9 }],
])('a pull page that is killed at %s matches the cursor', async (killPoint, expected) => {
  const { productId } = await saveSyncedBusiness();

  runAppUntilKilled({ killPoint, page: await buildPurchasePage(productId) });

  const { db } = await reopenStore();
  expect({
    documentCount: await db.$count(documents),
    movementCount: await db.$count(stockMovements),
    cursor: (await getSyncState(db)).cursor,
  }).toEqual(expected);
});

test.each([
  ['beforeCommit', 0],
  ['afterCommit', 1],
])('the app starts after a migration that is killed at %s', async (killPoint, appliedCount) => {
  runAppUntilKilled({ killPoint });
  const connection = await databaseFiles.open(getDatabaseFileName(TEST_USER.id));
  expect(await connection.runStatement('PRAGMA user_version', [])).toEqual([[appliedCount]]);
  await connection.close();

  const { store, savePurchase } = await openStockFixture({ databaseFiles });
  await savePurchase('2', 500);

  expect(await store.db.$count(documents)).toBe(1);
});
