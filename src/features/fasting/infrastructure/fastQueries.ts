import { and, eq, gt, lt, ne, or } from 'drizzle-orm';

import type { Database } from '@/shared/database/journalDatabase';
import { fasts } from '@/shared/database/schema';

import type { Fast, TimeRange } from '../domain/fast';

/** The completed and active fasts that overlap `range`, oldest first. */
export function readFastsInRange(database: Database, range: TimeRange): Promise<Fast[]> {
  return database
    .select()
    .from(fasts)
    .where(
      and(
        ne(fasts.state, 'cancelled'),
        lt(fasts.startAt, new Date(range.endMs).toISOString()),
        or(gt(fasts.endAt, new Date(range.startMs).toISOString()), eq(fasts.state, 'active')),
      ),
    )
    .orderBy(fasts.startAt);
}

export async function readActiveFast(database: Database): Promise<Fast | null> {
  return (await database.select().from(fasts).where(eq(fasts.state, 'active')).get()) ?? null;
}
