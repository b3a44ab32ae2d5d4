import { rmSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { createDiskDatabaseFiles, memoryDatabaseFiles } from '@/dev/testing/node-sqlite';

import { openDatabase } from './database';

const { migrations } = memoryDatabaseFiles;
/** Derived columns that a migration has removed. */
const DROPPED_COLUMNS = ['last_visit_id'];

let files;
beforeEach(() => {
  files = createDiskDatabaseFiles();
});
afterEach(() => rmSync(files.directory, { recursive: true }));

/** Reads the schema from the database, so a new migration needs no stored dump. */
async function insertSampleRows(db) {
  const tableNames = await db.values(
    sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'`,
  );
  const samples = [];
  for (const [tableName] of tableNames) {
    const columns = await db.values(
      sql`select name, type from pragma_table_info(${tableName}) where name not in ${DROPPED_COLUMNS}`,
    );
    const table = sql.identifier(tableName);
    const columnList = sql.raw(columns.map(([name]) => `"${name}"`).join(', '));
    // Each value is distinct, and each text is valid JSON.
    const values = columns.map(([name, type], index) => (type === 'TEXT' ? `["${name}"]` : index));
    await db.run(sql`insert into ${table} (${columnList}) values ${values}`);
    samples.push({ query: sql`select ${columnList} from ${table}`, values });
  }
  return samples;
}

test.each(range(1, migrations.length + 1))(
  'a database saved after migration %i upgrades with every row intact',
  async (appliedCount) => {
    const oldFiles = { ...files, migrations: migrations.slice(0, appliedCount) };
    const oldDatabase = await openDatabase(oldFiles, 'test.db');
    const samples = await insertSampleRows(oldDatabase.db);
    await oldDatabase.close();

    const { db } = await openDatabase(files, 'test.db');

    expect(await db.values(sql`PRAGMA user_version`)).toEqual([[migrations.length]]);
    expect(samples).not.toHaveLength(0);
    for (const { query, values } of samples) expect(await db.values(query)).toEqual([values]);
  },
);
