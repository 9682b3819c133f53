import { between, desc, eq, inArray, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Database } from '@/shared/database/journalDatabase';
import { waterLogs } from '@/shared/database/schema';
import { getTimestamp, type LocalDate } from '@/shared/utils/dates';

/** One row for each date in the inclusive range that has an entry. */
export function readDailyWater(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<{ date: LocalDate; ml: number }[]> {
  return database
    .select({ date: waterLogs.date, ml: sql<number>`sum(${waterLogs.ml})` })
    .from(waterLogs)
    .where(between(waterLogs.date, startDate, endDate))
    .groupBy(waterLogs.date);
}

export async function addWater(
  database: Database,
  entry: { date: LocalDate; ml: number },
): Promise<void> {
  const at = getTimestamp();
  await database.insert(waterLogs).values({ ...entry, id: randomUUID(), at, updatedAt: at });
}

export async function removeLatestWater(database: Database, date: LocalDate): Promise<void> {
  const latestId = database
    .select({ id: waterLogs.id })
    .from(waterLogs)
    .where(eq(waterLogs.date, date))
    .orderBy(desc(waterLogs.at), sql`rowid desc`)
    .limit(1);
  await database.delete(waterLogs).where(inArray(waterLogs.id, latestId));
}
