import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './journalDatabase';

/** Far below SQLite's limit of 32,766, because larger statements are no faster. */
const MAX_PARAMETER_COUNT = 2000;

function prepareInsert(database: Database, table: SQLiteTable, keys: string[], rowCount: number) {
  const placeholderRows = Array.from({ length: rowCount }, (_, rowIndex) =>
    Object.fromEntries(
      keys.map((key, keyIndex) => [
        key,
        // The template skips Drizzle's encoding, which makes three slow type checks per value.
        sql`${sql.placeholder(String(rowIndex * keys.length + keyIndex))}`,
      ]),
    ),
  ) satisfies SQLiteInsertValue<SQLiteTable>[];
  return database.insert(table).values(placeholderRows).prepare();
}

/**
 * Inserts any number of rows in batches; an omitted column is NULL. Call it inside a transaction.
 * Full batches share one prepared query, since building the SQL costs more than executing it.
 */
export async function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const keys = columns.map(([key]) => key);
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / keys.length);
  let query: ReturnType<typeof prepareInsert> | undefined;
  for (let index = 0; index < rows.length; index += batchSize) {
    const batch: Record<string, unknown>[] = rows.slice(index, index + batchSize);
    if (!query || batch.length < batchSize) {
      query = prepareInsert(database, table, keys, batch.length);
    }
    const values: Record<number, unknown> = {};
    let valueIndex = 0;
    for (const row of batch) {
      for (const [key, column] of columns) {
        const value = row[key] ?? null;
        values[valueIndex++] = value === null ? null : column.mapToDriverValue(value);
      }
    }
    await query.run(values);
  }
}
