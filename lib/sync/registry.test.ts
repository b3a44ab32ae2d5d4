import { readFileSync } from 'node:fs';

import { getTableName } from 'drizzle-orm';

import { TABLE_CONFIGS } from './registry';
import { listSyncedColumns } from './table-config';

const { schemas } = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components;
const serverColumnLists = Object.values(schemas).map((schema) =>
  Object.keys(schema.properties ?? {}).sort(),
);

test.each(TABLE_CONFIGS.map((config) => [getTableName(config.table), config]))(
  'the synced columns of %s equal those of a server row schema',
  (_tableName, config) => {
    expect(serverColumnLists).toContainEqual(listSyncedColumns(config).sort());
  },
);
