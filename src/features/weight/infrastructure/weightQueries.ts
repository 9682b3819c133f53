import { between, desc, eq, lte } from 'drizzle-orm';

import type { Database } from '@/shared/database/journalDatabase';
import { weightEntries } from '@/shared/database/schema';
import { getTimestamp, type LocalDate } from '@/shared/utils/dates';

import type { WeightEntry } from '../domain/weight';

const ENTRY_COLUMNS = { id: weightEntries.id, date: weightEntries.date, kg: weightEntries.kg };
const NEWEST_FIRST = [desc(weightEntries.date), desc(weightEntries.createdAt)];

/** The entries in the inclusive range, oldest first. A date can have several. */
export function readWeightsInRange(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<WeightEntry[]> {
  return database
    .select(ENTRY_COLUMNS)
    .from(weightEntries)
    .where(between(weightEntries.date, startDate, endDate))
    .orderBy(weightEntries.date, weightEntries.createdAt);
}

/** The newest entry on or before `date`. */
export async function readLatestWeight(
  database: Database,
  date: LocalDate,
): Promise<WeightEntry | null> {
  const [entry] = await database
    .select(ENTRY_COLUMNS)
    .from(weightEntries)
    .where(lte(weightEntries.date, date))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return entry ?? null;
}

export function readNewestWeights(database: Database, limit: number): Promise<WeightEntry[]> {
  return database
    .select(ENTRY_COLUMNS)
    .from(weightEntries)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

/** Inserts or updates `entry`. */
export async function saveWeight(database: Database, entry: WeightEntry): Promise<void> {
  const values = { ...entry, updatedAt: getTimestamp() };
  await database
    .insert(weightEntries)
    .values({ ...values, createdAt: values.updatedAt })
    .onConflictDoUpdate({ target: weightEntries.id, set: values });
}

type WeightRow = typeof weightEntries.$inferSelect;

/** Returns the deleted row, for `restoreWeight`. */
export async function deleteWeight(database: Database, id: string): Promise<WeightRow | undefined> {
  const [row] = await database.delete(weightEntries).where(eq(weightEntries.id, id)).returning();
  return row;
}

/** Keeps `createdAt`, which orders the entries of one date. */
export async function restoreWeight(database: Database, row: WeightRow): Promise<void> {
  await database.insert(weightEntries).values(row).onConflictDoNothing();
}
