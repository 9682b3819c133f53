
import type { Database } from '@/shared/database/journalDatabase';
import * as schema from '@/shared/database/schema';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { createSampleRows, type SampleJournalOptions } from './createSampleRows';

export const TEN_YEARS_IN_DAYS = 3653;
/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 250;

async function replaceRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  await database.delete(table);
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    await database.insert(table).values(rows.slice(index, index + INSERT_BATCH_SIZE));
  }
}

/** Replaces the journal's records and keeps its settings. Call it inside a transaction. */
export async function loadSampleJournal(
  database: Database,
  options: SampleJournalOptions,
): Promise<void> {
  const rows = createSampleRows(options);
  await replaceRows(database, schema.mealEntries, rows.mealEntries);
  await replaceRows(database, schema.foodItems, rows.foodItems);
  await replaceRows(database, schema.loggedFoods, rows.loggedFoods);
  await replaceRows(database, schema.savedMeals, rows.savedMeals);
  await replaceRows(database, schema.waterLogs, rows.waterLogs);
  await replaceRows(database, schema.fasts, rows.fasts);
  await replaceRows(database, schema.weightEntries, rows.weightEntries);
  await replaceRows(database, schema.reflections, rows.reflections);
  await replaceRows(database, schema.targetVersions, rows.targetVersions);
}
