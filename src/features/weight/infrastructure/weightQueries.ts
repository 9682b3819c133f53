import { between, desc, lte } from 'drizzle-orm';

import type { Database } from '@/shared/database/journalDatabase';
import { weightEntries } from '@/shared/database/schema';
import type { LocalDate } from '@/shared/utils/dates';

import type { WeightEntry } from '../domain/weight';

const ENTRY_COLUMNS = { id: weightEntries.id, date: weightEntries.date, kg: weightEntries.kg };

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
    .orderBy(desc(weightEntries.date), desc(weightEntries.createdAt))
    .limit(1);
  return entry ?? null;
}
