import { noop } from 'es-toolkit';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteStatement,
} from 'expo-sqlite';
import QuickLRU from 'quick-lru';

import migrationBundle from '@/drizzle/migrations';
import type { DatabaseFiles, SqliteConnection } from '@/lib/ports/sqlite';

const STATEMENT_CACHE_SIZE = 100;

/** After a failed execution, finalizing rejects with that execution's error again. */
function finalizeStatement(statement: SQLiteStatement): Promise<void> {
  return statement.finalizeAsync().catch(noop);
}

async function openConnection(fileName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName);
  const idleStatements = new QuickLRU<string, SQLiteStatement>({
    maxSize: STATEMENT_CACHE_SIZE,
    onEviction: (_sql, statement) => void finalizeStatement(statement),
  });

  /** A statement has one cursor, so it leaves the cache while it runs. */
  async function acquireStatement(sql: string): Promise<SQLiteStatement> {
    const statement = idleStatements.peek(sql);
    idleStatements.delete(sql);
    return statement ?? database.prepareAsync(sql);
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(sql)) await finalizeStatement(statement);
    else idleStatements.set(sql, statement);
  }

  return {
    async runStatement(sql, parameters) {
      const statement = await acquireStatement(sql);
      try {
        const result = await statement.executeForRawResultAsync<unknown[]>(
          parameters as SQLiteBindValue[],
        );
        const rows = await result.getAllAsync();
        await releaseStatement(sql, statement);
        return rows;
      } catch (error) {
        await finalizeStatement(statement);
        throw error;
      }
    },
    async close() {
      await Promise.all([...idleStatements.values()].map(finalizeStatement));
      await database.closeAsync();
    },
  };
}

export const databaseFiles: DatabaseFiles = {
  migrations: Object.values(migrationBundle.migrations),
  open: openConnection,
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
