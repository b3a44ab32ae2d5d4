import { noop } from 'es-toolkit';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import migrationBundle from '@/drizzle/migrations';
import type { DatabaseFiles } from '@/lib/ports/sqlite';

export const databaseFiles: DatabaseFiles = {
  migrations: Object.values(migrationBundle.migrations),
  delete: (fileName) => deleteDatabaseAsync(fileName),
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      close: () => database.closeAsync(),
      async runStatement(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync(parameters as SQLiteBindValue[]);
          return await result.getAllAsync();
        } finally {
          // After a failed execution, finalizing rejects too and would mask the original error.
          await statement.finalizeAsync().catch(noop);
        }
      },
    };
  },
};
