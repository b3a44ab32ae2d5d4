import { type Column, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

const MAX_CODE_POINT = '\u{10ffff}';

/** Like `inArray`, but binds one parameter, so `values` may exceed SQLite's parameter limit. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  if (values.length === 0) return sql`false`;
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Compares as a range, which an index on `column` serves; LIKE would scan. */
export function matchPrefix(column: SQLWrapper, prefix: string): SQL {
  return sql`(${column} >= ${prefix} and ${column} < ${prefix + MAX_CODE_POINT})`;
}

/** Steps from one value to the next in an index that starts with `column`; DISTINCT would scan. */
export function selectDistinctValues(column: Column): SQL {
  return sql`
    with recursive found (value) as (
      select min(${column}) from ${column.table}
      union all
      select (select min(${column}) from ${column.table} where ${column} > found.value)
      from found where found.value is not null
    )
    select value from found where value is not null
  `;
}
