import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { parseLocalDate, shiftDate, type LocalDate } from '@/shared/utils/dates';
import { createNumberSchema, type NumberRule } from '@/shared/utils/numberField';

export const TARGET_HOURS_RULE: NumberRule = { label: 'Target', unit: 'hours', min: 1, max: 72 };

const timestampSchema = z.iso.datetime({ precision: 3 });

/** A stored fast. An open fast has no target, and a cancelled one counts towards nothing. */
export const fastSchema = z
  .object({
    id: z.string().min(1),
    startAt: timestampSchema,
    endAt: timestampSchema.nullable(),
    targetHours: createNumberSchema(TARGET_HOURS_RULE).nullable(),
    state: z.enum(['active', 'completed', 'cancelled']),
  })
  .refine(({ state, endAt }) => state !== 'active' || endAt === null, {
    path: ['endAt'],
    error: 'endAt must be null when state is "active"',
  })
  .refine(({ state, startAt, endAt }) => state !== 'completed' || (endAt ?? '') > startAt, {
    path: ['endAt'],
    error: 'endAt must be after startAt when state is "completed"',
  });

export type Fast = z.infer<typeof fastSchema>;

/** Epoch milliseconds; `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** From the local midnight that starts `startDate` to the one that ends `endDate`. */
export function getDateRange(startDate: LocalDate, endDate: LocalDate): TimeRange {
  return {
    startMs: parseLocalDate(startDate, '00:00').getTime(),
    endMs: parseLocalDate(shiftDate(endDate, 1), '00:00').getTime(),
  };
}

export function getFastRange(
  { startAt, endAt }: Pick<Fast, 'startAt' | 'endAt'>,
  now: Date,
): TimeRange {
  return { startMs: Date.parse(startAt), endMs: endAt ? Date.parse(endAt) : now.getTime() };
}

/** Zero when the clock has been set back to before the start of an active fast. */
export function getFastDurationMs(fast: Pick<Fast, 'startAt' | 'endAt'>, now: Date): number {
  const { startMs, endMs } = getFastRange(fast, now);
  return Math.max(0, endMs - startMs);
}

/** Null for an open fast. */
export function getTargetTime(fast: Pick<Fast, 'startAt' | 'targetHours'>): Date | null {
  if (fast.targetHours === null) return null;
  return new Date(Date.parse(fast.startAt) + fast.targetHours * millisecondsInHour);
}

/**
 * The time fasted within `range`. Cancelled fasts are omitted, an active fast runs until `now`,
 * and an overlap, which a merged backup can contain, counts once.
 */
export function getFastedMs(fasts: Fast[], range: TimeRange, now: Date): number {
  const fastRanges = fasts
    .filter((fast) => fast.state !== 'cancelled')
    .map((fast) => getFastRange(fast, now))
    .sort((first, second) => first.startMs - second.startMs);
  let totalMs = 0;
  let countedUntilMs = range.startMs;
  for (const fastRange of fastRanges) {
    const startMs = Math.max(fastRange.startMs, countedUntilMs);
    const endMs = Math.min(fastRange.endMs, range.endMs);
    if (endMs <= startMs) continue;
    totalMs += endMs - startMs;
    countedUntilMs = endMs;
  }
  return totalMs;
}
