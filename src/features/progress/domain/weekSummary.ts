import { getDateRange, getFastedMs, type Fast } from '@/features/fasting/domain/fast';
import type { Totals } from '@/features/meals/domain/nutrients';
import type { Targets } from '@/features/preferences/domain/targets';
import type { WeightEntry } from '@/features/weight/domain/weight';
import { getMean, sumBy } from '@/shared/utils/collections';
import { shiftDate, toLocalDate, type LocalDate } from '@/shared/utils/dates';

export interface WeekDay {
  date: LocalDate;
  /** Null for a day without a meal. */
  totals: Totals | null;
  waterMl: number;
  targets: Targets;
}

export interface WeekRecords {
  weekStart: LocalDate;
  days: WeekDay[];
  fasts: Fast[];
  /** Oldest first. */
  weights: WeightEntry[];
}

export interface WeekAverages {
  dates: LocalDate[];
  totals: Totals;
  /** Each is the mean over those of `dates` that had the target. */
  targets: Record<keyof Totals, number | null>;
}

export type WeekSummary = ReturnType<typeof summarizeWeek>;

/** Today is incomplete, so it counts only when no earlier day has a meal. Later days never count. */
function getAverages(days: WeekDay[], today: LocalDate): WeekAverages | null {
  const loggedDays = days.filter((day) => day.totals !== null && day.date <= today);
  if (loggedDays.length === 0) return null;
  const countedDays =
    loggedDays.length === 1 ? loggedDays : loggedDays.filter((day) => day.date < today);
  const getMeanTotal = (key: keyof Totals) => getMean(countedDays, (day) => day.totals?.[key] ?? 0);
  const getMeanTarget = (key: keyof Targets) => {
    const targets = countedDays.flatMap((day) => day.targets[key] ?? []);
    return targets.length === 0 ? null : getMean(targets, (target) => target);
  };
  return {
    dates: countedDays.map((day) => day.date),
    totals: {
      kcal: getMeanTotal('kcal'),
      proteinG: getMeanTotal('proteinG'),
      carbsG: getMeanTotal('carbsG'),
      fatG: getMeanTotal('fatG'),
    },
    targets: {
      kcal: getMeanTarget('kcalTarget'),
      proteinG: getMeanTarget('proteinG'),
      carbsG: getMeanTarget('carbsG'),
      fatG: getMeanTarget('fatG'),
    },
  };
}

function summarizeWater(days: WeekDay[]) {
  const targetResults = days.flatMap(({ waterMl, targets: { waterTargetMl } }) =>
    waterTargetMl === null ? [] : [waterMl >= waterTargetMl],
  );
  return {
    totalMl: sumBy(days, (day) => day.waterMl),
    /** Null when no day had a target. */
    targetMetDayCount: targetResults.length === 0 ? null : targetResults.filter(Boolean).length,
  };
}

function getWeightChange([first, ...laterEntries]: WeightEntry[]) {
  const last = laterEntries.at(-1);
  return first && last ? { startKg: first.kg, endKg: last.kg } : null;
}

export function summarizeWeek({ weekStart, days, fasts, weights }: WeekRecords, now: Date) {
  const range = getDateRange(weekStart, shiftDate(weekStart, 6));
  return {
    days,
    averages: getAverages(days, toLocalDate(now)),
    water: summarizeWater(days),
    fasting: {
      durationMs: getFastedMs(fasts, range, now),
      fastCount: fasts.filter((fast) => getFastedMs([fast], range, now) > 0).length,
    },
    weightChange: getWeightChange(weights),
  };
}
