import { getFastedMs, type Fast } from '@/features/fasting/domain/fast';
import { formatDuration } from '@/features/fasting/domain/formatFast';
import type { Totals } from '@/features/meals/domain/nutrients';
import type { WeightUnit } from '@/features/preferences/domain/settings';
import type { Reflection } from '@/features/reflections/domain/reflection';
import { formatWeight } from '@/features/weight/domain/weight';
import { groupBy } from '@/shared/utils/collections';
import { toLocalDate, type LocalDate } from '@/shared/utils/dates';
import { formatCount, formatNumber } from '@/shared/utils/formatNumber';

/** A date with at least one record. */
export interface JournalDay {
  date: LocalDate;
  totals?: Totals & { mealCount: number };
  waterMl?: number;
  /** The duration of the fasts that ended on this date. */
  fastedMs?: number;
  /** The last entry of the date. */
  weightKg?: number;
  reflection?: Reflection;
}

/** `3 meals · 2,000 ml water · 14 h fast · 66.5 kg`, without the parts that the day lacks. */
export function formatDayDetails(day: JournalDay, weightUnit: WeightUnit): string {
  return [
    day.totals && formatCount(day.totals.mealCount, 'meal'),
    day.waterMl && `${formatNumber(day.waterMl)} ml water`,
    day.fastedMs && `${formatDuration(day.fastedMs)} fast`,
    day.weightKg && formatWeight(day.weightKg, weightUnit),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Attributes each completed fast, unclipped, to the local date on which it ended. */
export function getFastedMsByEndDate(fasts: Fast[]): [LocalDate, number][] {
  const endedFasts = fasts.flatMap(({ endAt, ...fast }) => (endAt ? { ...fast, endAt } : []));
  const fastsByDate = groupBy(endedFasts, ({ endAt }) => toLocalDate(new Date(endAt)));
  const allTime = { startMs: -Infinity, endMs: Infinity };
  return [...fastsByDate].map(([date, group]) => [date, getFastedMs(group, allTime, new Date())]);
}
