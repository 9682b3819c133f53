import { millisecondsInMinute } from 'date-fns/constants';
import { and, desc, eq, gt, isNull, lt, ne, or, sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/journalDatabase';
import { fasts } from '@/shared/database/schema';
import { getTimestamp } from '@/shared/utils/dates';

import { getFastRange, type Fast, type TimeRange } from '../domain/fast';
import {
  getOverlapRefusal,
  getTimeRefusal,
  SECOND_FAST_REFUSAL,
  type Refusal,
} from '../domain/fastRefusals';

/** The completed and active fasts that overlap `range`, oldest first. */
export function readFastsInRange(database: Database, range: TimeRange): Promise<Fast[]> {
  // The unary plus makes SQLite use the end_at index; the start_at index would scan every earlier fast.
  const startAt = sql`+${fasts.startAt}`;
  return database
    .select()
    .from(fasts)
    .where(
      and(
        ne(fasts.state, 'cancelled'),
        lt(startAt, new Date(range.endMs).toISOString()),
        or(gt(fasts.endAt, new Date(range.startMs).toISOString()), isNull(fasts.endAt)),
      ),
    )
    .orderBy(startAt);
}

export async function readActiveFast(database: Database): Promise<Fast | null> {
  return (await database.select().from(fasts).where(eq(fasts.state, 'active')).get()) ?? null;
}

/** Completed and cancelled fasts, newest first. */
export function readPastFasts(database: Database, limit: number): Promise<Fast[]> {
  return database
    .select()
    .from(fasts)
    .where(ne(fasts.state, 'active'))
    .orderBy(desc(fasts.startAt))
    .limit(limit);
}

/** Ignores an overlap of under a minute, because the user sees and picks times in minutes. */
async function readOverlappingFasts(database: Database, fast: Fast, now: Date): Promise<Fast[]> {
  const { startMs, endMs } = getFastRange(fast, now);
  const toleranceMs = millisecondsInMinute - 1;
  const range = { startMs: startMs + toleranceMs, endMs: endMs - toleranceMs };
  return (await readFastsInRange(database, range)).filter(({ id }) => id !== fast.id);
}

async function findRefusal(database: Database, fast: Fast, now: Date): Promise<Refusal | null> {
  const activeFast = await readActiveFast(database);
  if (fast.state === 'active' && activeFast && activeFast.id !== fast.id)
    return SECOND_FAST_REFUSAL;
  const timeRefusal = getTimeRefusal(fast, now);
  if (timeRefusal) return timeRefusal;

  // An overlap that a merged backup introduced must not block ending or shortening the fast.
  const storedFast = await database.select().from(fasts).where(eq(fasts.id, fast.id)).get();
  const storedOverlaps = storedFast ? await readOverlappingFasts(database, storedFast, now) : [];
  const overlappingFast = (await readOverlappingFasts(database, fast, now)).find(
    ({ id }) => !storedOverlaps.some((storedOverlap) => storedOverlap.id === id),
  );
  return overlappingFast ? getOverlapRefusal(overlappingFast) : null;
}

/** Inserts or updates `fast` and resolves to null, or writes nothing and resolves to the reason. */
export async function saveFast(database: Database, fast: Fast): Promise<Refusal | null> {
  const refusal = fast.state === 'cancelled' ? null : await findRefusal(database, fast, new Date());
  if (refusal) return refusal;
  const values = { ...fast, updatedAt: getTimestamp() };
  await database.insert(fasts).values(values).onConflictDoUpdate({ target: fasts.id, set: values });
  return null;
}

export async function deleteFast(database: Database, id: string): Promise<void> {
  await database.delete(fasts).where(eq(fasts.id, id));
}
