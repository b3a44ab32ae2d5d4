import { type SQL, sql } from 'drizzle-orm';

/**
 * Returns a subquery with the `columns` of `rows`. It binds one JSON parameter, which crosses to
 * native code once for any row count.
 */
export function selectJsonRows(rows: Record<string, unknown>[], columns: string[]): SQL {
  const json = JSON.stringify(rows.map((row) => columns.map((column) => row[column])));
  const fields = columns.map((column, index) => `fields ->> '$[${index}]' as "${column}"`);
  // json_each renders `value` as text at each reference, so each row is materialized as JSONB.
  return sql`(
    with json_rows as materialized (select jsonb(value) as fields from json_each(${json}))
    select ${sql.raw(fields.join(', '))} from json_rows
  )`;
}
