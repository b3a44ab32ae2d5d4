import { setImmediate } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import { createDiskDatabaseFiles } from '@/dev/testing/node-sqlite';

import { openDatabase } from './database';

const CREATE_TABLE = 'create table items (name text)';
const INSERT_ITEM = "insert into items values ('first')";

let files;
beforeEach(() => {
  files = createDiskDatabaseFiles();
});

const openWithMigrations = (migrations) => openDatabase({ ...files, migrations }, 'test.db');
const listItems = (database) => database.db.values(sql`select name from items`);

test('each migration is applied once', async () => {
  await (await openWithMigrations([CREATE_TABLE])).close();
  await (await openWithMigrations([CREATE_TABLE, INSERT_ITEM])).close();

  const database = await openWithMigrations([CREATE_TABLE, INSERT_ITEM]);

  expect(await listItems(database)).toHaveLength(1);
});

test('a migration that fails is rolled back whole', async () => {
  const failingMigration = `${INSERT_ITEM}--> statement-breakpoint\nselect missing`;
  await expect(openWithMigrations([CREATE_TABLE, failingMigration])).rejects.toThrow();

  expect(await listItems(await openWithMigrations([CREATE_TABLE]))).toHaveLength(0);
});

test('a read does not see the rows of an open transaction', async () => {
  const database = await openWithMigrations([CREATE_TABLE]);
  let concurrentRead;

  const transaction = database.runTransaction(async (db) => {
    await db.run(sql.raw(INSERT_ITEM));
    concurrentRead = listItems(database).execute();
    throw new Error('interrupted');
  });

  await expect(transaction).rejects.toThrow('interrupted');
  expect(await concurrentRead).toHaveLength(0);
});

/** Records when each statement starts and ends, on a connection that answers asynchronously. */
async function openRecordingDatabase() {
  const events = [];
  const connection = await files.open('test.db');
  async function runStatement(statement, parameters) {
    events.push(`start ${statement}`);
    await setImmediate();
    events.push(`end ${statement}`);
    return connection.runStatement(statement, parameters);
  }
  const open = async () => ({ ...connection, runStatement });
  const database = await openDatabase({ ...files, migrations: [], open }, 'test.db');
  events.length = 0;
  return { database, events };
}

test('a read does not wait for another read', async () => {
  const { database, events } = await openRecordingDatabase();

  await Promise.all([database.db.values(sql`select 1`), database.db.values(sql`select 2`)]);

  expect(events.slice(0, 2)).toEqual(['start select 1', 'start select 2']);
});

test('a transaction waits for a running read', async () => {
  const { database, events } = await openRecordingDatabase();

  const read = database.db.values(sql`select 1`).execute();
  await setImmediate();
  await Promise.all([read, database.runTransaction(async () => {})]);

  expect(events.slice(0, 3)).toEqual(['start select 1', 'end select 1', 'start begin']);
});
