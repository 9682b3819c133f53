import { getTableColumns, gt, inArray, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { readReferencedPhotoNames } from '@/features/meals/infrastructure/photoCleanup';
import { insertRows } from '@/shared/database/insertRows';
import type { Database } from '@/shared/database/journalDatabase';
import * as schema from '@/shared/database/schema';
import type { Timestamp } from '@/shared/utils/dates';

import { COUNTED_TABLE_NAMES, type RecordCounts } from '../domain/backupContent';
import {
  getPrimaryKey,
  PRIMARY_KEYS,
  RECORD_TABLE_NAMES,
  type JournalTables,
  type RecordTableName,
  type TableName,
} from '../domain/journalTables';

type UntypedRow = Record<string, unknown>;

/** In insertion order, which a restore then reproduces. */
export function readRows(database: Database, name: TableName): Promise<UntypedRow[]> {
  const table: SQLiteTable = schema[name];
  return database
    .select()
    .from(table)
    .orderBy(sql`rowid`);
}

async function deleteRows(
  database: Database,
  name: RecordTableName,
  rows: UntypedRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns: Record<string, SQLiteColumn> = getTableColumns(schema[name]);
  // One JSON parameter holds any number of keys.
  const keys = JSON.stringify(rows.map((row) => getPrimaryKey(name, row)));
  await database
    .delete(schema[name])
    .where(
      inArray(sql`${columns[PRIMARY_KEYS[name]]}`, sql`(SELECT value FROM json_each(${keys}))`),
    );
}

function subtractRows(rows: UntypedRow[], excludedRows: UntypedRow[]): UntypedRow[] {
  const excluded = new Set(excludedRows);
  return rows.filter((row) => !excluded.has(row));
}

/** Turns the records of `previous` into those of `next`. Rows are compared by identity. */
export async function writeChangedRecords(
  database: Database,
  previous: JournalTables,
  next: JournalTables,
): Promise<void> {
  for (const name of RECORD_TABLE_NAMES) {
    await deleteRows(database, name, subtractRows(previous[name], next[name]));
    await insertRows<SQLiteTable>(database, schema[name], subtractRows(next[name], previous[name]));
  }
}

/** Deletes child tables first, which spares SQLite one cascade for each parent row. */
export async function deleteAllRecords(database: Database): Promise<void> {
  for (const name of [...RECORD_TABLE_NAMES].reverse()) await database.delete(schema[name]);
}

export async function replaceRecords(database: Database, tables: JournalTables): Promise<void> {
  await deleteAllRecords(database);
  for (const name of RECORD_TABLE_NAMES) {
    await insertRows<SQLiteTable>(database, schema[name], tables[name]);
  }
}

export async function countPhoneRecords(database: Database): Promise<RecordCounts> {
  const entries = await Promise.all(
    COUNTED_TABLE_NAMES.map(async (name) => [name, await database.$count(schema[name])]),
  );
  const photoNames = await readReferencedPhotoNames(database);
  return { ...Object.fromEntries(entries), photos: photoNames.length };
}

/** Counts every meal when `timestamp` is null. */
export async function countMealsCreatedAfter(
  database: Database,
  timestamp: Timestamp | null,
): Promise<number> {
  return database.$count(schema.mealEntries, gt(schema.mealEntries.createdAt, timestamp ?? ''));
}
