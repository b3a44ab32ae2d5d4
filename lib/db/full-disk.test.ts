import { rmSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { createDiskDatabaseFiles } from '@/dev/testing/node-sqlite';
import { openTestStore, TEST_USER } from '@/dev/testing/test-store';
import { describeError, isUnexpectedError } from '@/lib/errors/describe-error';
import { applyPage } from '@/lib/sync/pull';
import { getSyncState } from '@/lib/sync/sync-state';

import { clients } from './schema/clients';
import { syncOps, syncState } from './schema/sync';

const NEW_CLIENTS = range(50).map((index) => ({ name: `Client ${index}`, note: 'x'.repeat(2000) }));

let databaseFiles;
let store;
beforeEach(async () => {
  databaseFiles = createDiskDatabaseFiles();
  store = await openTestStore({ databaseFiles });
  // SQLite raises a limit that is below the current page count to that count.
  await setMaxPageCount(1);
});
afterEach(async () => {
  await store.close();
  rmSync(databaseFiles.directory, { recursive: true });
});

const setMaxPageCount = (count) => store.db.run(sql.raw(`PRAGMA max_page_count = ${count}`));
const insertClients = (target) => target.write((writer) => writer.insertRows(clients, NEW_CLIENTS));

/** A statement without a statement journal, whose failure rolls back the whole transaction. */
const growOneRow = (target) =>
  target.write((writer) =>
    writer.db.run(sql`insert or replace into ${syncState} (id, schema_signature, user)
      values (2, ${'x'.repeat(100_000)}, '{}')`),
  );

test.each([insertClients, growOneRow])('a failed write names the cause: %p', async (write) => {
  const error = await write(store).catch((reason) => reason);

  expect(describeError(error)).toContain('phone is out of storage');
});

test('a full disk is not reported as a crash', async () => {
  expect(isUnexpectedError(await insertClients(store).catch((reason) => reason))).toBe(false);
});

test('a failed write stores no row and no op', async () => {
  await expect(insertClients(store)).rejects.toThrow();

  expect(await store.db.$count(clients)).toBe(0);
  expect(await store.db.$count(syncOps)).toBe(0);
});

test('the same write succeeds once there is free space', async () => {
  await expect(insertClients(store)).rejects.toThrow();
  await setMaxPageCount(100_000);

  await insertClients(store);

  expect(await store.db.$count(clients)).toBe(NEW_CLIENTS.length);
});

test('a failed pull page leaves the cursor unchanged', async () => {
  const rows = await insertClients(await openTestStore());
  const page = {
    changes: rows.map((row) => ({ table: 'clients', row_id: row.id, op: 'upsert', payload: row })),
    cursor: 9,
    has_more: false,
    user: TEST_USER,
    server_time: rows[0].updated_at,
  };

  await expect(applyPage(store, page)).rejects.toThrow();

  expect((await getSyncState(store.db)).cursor).toBe(0);
});
