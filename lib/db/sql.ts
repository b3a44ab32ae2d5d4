import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, but binds one parameter, so `values` may exceed SQLite's parameter limit. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
