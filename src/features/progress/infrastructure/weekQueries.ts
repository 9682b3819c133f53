import { getDateRange } from '@/features/fasting/domain/fast';
import { readFastsInRange } from '@/features/fasting/infrastructure/fastQueries';
import { readDailyTotals } from '@/features/meals/infrastructure/mealQueries';
import { readTargetsInRange } from '@/features/preferences/infrastructure/targetQueries';
import { readDailyWater } from '@/features/water/infrastructure/waterQueries';
import { readWeightsInRange } from '@/features/weight/infrastructure/weightQueries';
import type { Database } from '@/shared/database/journalDatabase';
import { getWeekDates, shiftDate, type LocalDate } from '@/shared/utils/dates';

import type { WeekRecords } from '../domain/weekSummary';

export async function readWeekRecords(
  database: Database,
  weekStart: LocalDate,
): Promise<WeekRecords> {
  const weekEnd = shiftDate(weekStart, 6);
  const dailyTotals = await readDailyTotals(database, weekStart, weekEnd);
  const dailyWater = await readDailyWater(database, weekStart, weekEnd);
  const getTargets = await readTargetsInRange(database, weekStart, weekEnd);
  return {
    weekStart,
    days: getWeekDates(weekStart).map((date) => ({
      date,
      totals: dailyTotals.find((totals) => totals.date === date) ?? null,
      waterMl: dailyWater.find((water) => water.date === date)?.ml ?? 0,
      targets: getTargets(date),
    })),
    fasts: await readFastsInRange(database, getDateRange(weekStart, weekEnd)),
    weights: await readWeightsInRange(database, weekStart, weekEnd),
  };
}
