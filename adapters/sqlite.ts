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
  const statements = new QuickLRU<string, SQLiteStatement>({
    maxSize: STATEMENT_CACHE_SIZE,
    onEviction: (_sql, statement) => void finalizeStatement(statement),
  });

  async function prepareStatement(sql: string): Promise<SQLiteStatement> {
    const statement = await database.prepareAsync(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    async runStatement(sql, parameters) {
      const statement = statements.get(sql) ?? (await prepareStatement(sql));
      try {
        const result = await statement.executeForRawResultAsync(parameters as SQLiteBindValue[]);
        return await result.getAllAsync();
      } catch (error) {
        statements.delete(sql);
        await finalizeStatement(statement);
        throw error;
      }
    },
    async close() {
      await Promise.all([...statements.values()].map(finalizeStatement));
      await database.closeAsync();
    },
  };
}

export const databaseFiles: DatabaseFiles = {
  migrations: Object.values(migrationBundle.migrations),
  open: openConnection,
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
