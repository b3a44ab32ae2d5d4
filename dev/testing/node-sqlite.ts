import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { memoize } from 'es-toolkit';

import { PROJECT_DIRECTORY } from '@/dev/scripts/server-environment';
import type { DatabaseFiles, SqliteConnection } from '@/lib/ports/sqlite';

const MIGRATIONS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'drizzle');

const migrations = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));

function openConnection(filePath: string): SqliteConnection {
  const database = new Sqlite(filePath);
  const prepareStatement = memoize((sql: string) => database.prepare(sql));
  return {
    async runStatement(sql, parameters) {
      const statement = prepareStatement(sql);
      if (statement.reader) return statement.raw().all(...parameters) as unknown[][];
      statement.run(...parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}

/** Each `open` returns a new, empty database. */
export const memoryDatabaseFiles: DatabaseFiles = {
  migrations,
  open: async () => openConnection(':memory:'),
  delete: async () => {},
};

/** Databases in `directory`, which keep their content between `open` calls. */
export function createDiskDatabaseFiles(
  directory = mkdtempSync(path.join(tmpdir(), 'tallyday-')),
): DatabaseFiles & { directory: string } {
  return {
    directory,
    migrations,
    open: async (fileName) => openConnection(path.join(directory, fileName)),
    delete: async (fileName) => rmSync(path.join(directory, fileName)),
  };
}
