import { Column, is, sql, type SQL } from 'drizzle-orm';
import { SQLiteSyncDialect } from 'drizzle-orm/sqlite-core';

import { COLUMN_CASING } from './database';

// Converting each value of a wide row, natively and then in Drizzle, takes longer than SQLite takes
// to find the row. So a page selects each row as one JSON object.

type JsonSelection<Row> = { row: SQL<Row> };

const dialect = new SQLiteSyncDialect({ casing: COLUMN_CASING });

/**
 * Returns the selection of `columns` for `readJsonRows`. Create it once: it renders its SQL. The
 * compiler checks the keys of `Row`, but not its value types. A REAL can be rounded to 15 digits.
 */
export function createJsonSelection<Row>(
  columns: Record<keyof Row, Column | SQL>
): JsonSelection<Row> {
  const fields = Object.entries<Column | SQL>(columns).map(
    ([name, column]) => sql`${name}, ${toJsonValue(column)}`
  );
  const row = sql`json_object(${sql.join(fields, sql`, `)})`.inlineParams();
  return { row: sql<Row>`${sql.raw(dialect.sqlToQuery(row).sql)}` };
}

/** `query` must select the result of `createJsonSelection`. */
export async function readJsonRows<Row>(
  query: PromiseLike<{ row: Row }[]> & { values(): Promise<unknown[][]> }
): Promise<Row[]> {
  return (await query.values()).map(([json]) => JSON.parse(String(json)));
}

function toJsonValue(column: Column | SQL): Column | SQL {
  const dataType = is(column, Column) ? column.dataType : null;
  if (dataType === 'boolean')
    return sql`json(CASE ${column} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  return dataType === 'json' ? sql`json(${column})` : column;
}
