import { insertRows } from '@/shared/database/insertRows';
import type { Database } from '@/shared/database/journalDatabase';
import * as schema from '@/shared/database/schema';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { createSampleRows, type SampleJournalOptions } from './createSampleRows';

export const TEN_YEARS_IN_DAYS = 3653;

async function replaceRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  await database.delete(table);
  await insertRows(database, table, rows);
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
