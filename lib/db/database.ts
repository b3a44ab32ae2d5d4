import { Semaphore } from 'async-mutex';
import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type RemoteCallback, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import { noop } from 'es-toolkit';

import type { DatabaseFiles, SqliteConnection } from '@/lib/ports/sqlite';

const MAX_CONCURRENT_READ_COUNT = 16;

export type Db = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

export interface Database {
  db: Db;
  /** Inside `callback`, use only the handle that it receives: the outer `db` would deadlock. */
  runTransaction<Result>(callback: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

function wrapConnection(connection: SqliteConnection): Database {
  // Reads overlap each other, but never a write or another caller's open transaction.
  const semaphore = new Semaphore(MAX_CONCURRENT_READ_COUNT);
  const runShared = <Result>(callback: () => Promise<Result>): Promise<Result> =>
    semaphore.runExclusive(callback, { weight: 1 });
  const runExclusive = <Result>(callback: () => Promise<Result>): Promise<Result> =>
    semaphore.runExclusive(callback, { weight: MAX_CONCURRENT_READ_COUNT });

  const runStatement: RemoteCallback = async (statement, parameters, method) => {
    const rows = await connection.runStatement(statement, parameters);
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  };
  const unlockedDb = drizzle(runStatement);

  async function runTransaction<Result>(callback: (db: Db) => Promise<Result>): Promise<Result> {
    await connection.runStatement('begin', []);
    try {
      const result = await callback(unlockedDb);
      await connection.runStatement('commit', []);
      return result;
    } catch (error) {
      // After SQLITE_FULL, SQLite may already have rolled back. Drizzle's `transaction` would then
      // throw the failure of its own rollback in place of `error`.
      await connection.runStatement('rollback', []).catch(noop);
      throw error;
    }
  }

  return {
    db: drizzle((statement, parameters, method) => {
      const runLocked = method === 'run' ? runExclusive : runShared;
      return runLocked(() => runStatement(statement, parameters, method));
    }),
    runTransaction: (callback) => runExclusive(() => runTransaction(callback)),
    close: () => runExclusive(() => connection.close()),
  };
}

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
async function migrateDatabase(database: Database, migrations: string[]): Promise<void> {
  const [appliedCount] = await database.db.get<[number]>(sql`PRAGMA user_version`);
  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await database.runTransaction(async (db) => {
      for (const statement of migration.split('--> statement-breakpoint')) {
        await db.run(sql.raw(statement));
      }
      await db.run(sql.raw(`PRAGMA user_version = ${index + 1}`));
    });
  }
}

export async function openDatabase(files: DatabaseFiles, fileName: string): Promise<Database> {
  const database = wrapConnection(await files.open(fileName));
  await database.db.run(sql`PRAGMA journal_mode = WAL`);
  // 32 MB. A pull page changes more index pages than the default 2 MB holds.
  await database.db.run(sql`PRAGMA cache_size = -32000`);
  await database.db.run(sql`PRAGMA temp_store = MEMORY`);
  await migrateDatabase(database, files.migrations);
  return database;
}
