import { Column, is, type SQL } from 'drizzle-orm';

type SelectQuery<Row> = PromiseLike<Row[]> & { values(): Promise<unknown[][]> };

/**
 * Returns what awaiting `query`, a select of `columns`, would. Drizzle inspects a column's class
 * again for each value, which takes longer than SQLite takes to read a page of wide rows.
 */
export async function readRows<Row>(
  columns: Record<string, Column | SQL>,
  query: SelectQuery<Row>
): Promise<Row[]> {
  const fields = Object.entries(columns).map(([name, field]) => ({
    name,
    column: is(field, Column) ? field : null,
  }));
  return (await query.values()).map((values) => {
    const row: Record<string, unknown> = {};
    fields.forEach(({ name, column }, index) => {
      const value = values[index];
      row[name] = column && value !== null ? column.mapFromDriverValue(value) : value;
    });
    return row as Row;
  });
}
