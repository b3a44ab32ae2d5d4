import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

const MAX_CODE_POINT = '\u{10ffff}';

/** Like `inArray`, but binds one parameter, so `values` may exceed SQLite's parameter limit. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Compares as a range, which an index on `column` serves; LIKE would scan. */
export function matchPrefix(column: SQLWrapper, prefix: string): SQL {
  return sql`(${column} >= ${prefix} and ${column} < ${prefix + MAX_CODE_POINT})`;
}
