import { between, eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Database } from '@/shared/database/journalDatabase';
import { reflections } from '@/shared/database/schema';
import { getTimestamp, type LocalDate } from '@/shared/utils/dates';

import { isReflectionEmpty, type Reflection } from '../domain/reflection';

export const REFLECTION_COLUMNS = {
  date: reflections.date,
  text: reflections.text,
  mood: reflections.mood,
};

/** The range is inclusive. */
export function readReflectionsInRange(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<Reflection[]> {
  return database
    .select(REFLECTION_COLUMNS)
    .from(reflections)
    .where(between(reflections.date, startDate, endDate));
}

/** Returns an empty reflection for a date that has none. */
export async function readReflection(database: Database, date: LocalDate): Promise<Reflection> {
  const [reflection] = await readReflectionsInRange(database, date, date);
  return reflection ?? { date, text: '', mood: null };
}

/** Inserts or updates the row for `reflection.date`. An empty reflection deletes the row. */
export async function saveReflection(database: Database, reflection: Reflection): Promise<void> {
  if (isReflectionEmpty(reflection)) {
    await database.delete(reflections).where(eq(reflections.date, reflection.date));
    return;
  }
  const values = { ...reflection, updatedAt: getTimestamp() };
  await database
    .insert(reflections)
    .values({ ...values, id: randomUUID() })
    .onConflictDoUpdate({ target: reflections.date, set: values });
}
