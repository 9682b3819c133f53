import { getDateRange } from '@/features/fasting/domain/fast';
import { readFastsInRange } from '@/features/fasting/infrastructure/fastQueries';
import { readDailyTotals } from '@/features/meals/infrastructure/mealQueries';
import { readReflectionsInRange } from '@/features/reflections/infrastructure/reflectionQueries';
import { readDailyWater } from '@/features/water/infrastructure/waterQueries';
import { readWeightsInRange } from '@/features/weight/infrastructure/weightQueries';
import type { Database } from '@/shared/database/journalDatabase';
import type { LocalDate } from '@/shared/utils/dates';

import { getMonthEnd } from '../domain/calendarMonth';
import { getFastedMsByEndDate, type JournalDay } from '../domain/journalDay';

interface JournalMonth {
  monthStart: LocalDate;
  /** Newest first. */
  days: JournalDay[];
}

export async function readJournalMonth(
  database: Database,
  monthStart: LocalDate,
): Promise<JournalMonth> {
  const monthEnd = getMonthEnd(monthStart);
  const dailyTotals = await readDailyTotals(database, monthStart, monthEnd);
  const dailyWater = await readDailyWater(database, monthStart, monthEnd);
  const weights = await readWeightsInRange(database, monthStart, monthEnd);
  const reflections = await readReflectionsInRange(database, monthStart, monthEnd);
  const fasts = await readFastsInRange(database, getDateRange(monthStart, monthEnd));

  const daysByDate = new Map<LocalDate, JournalDay>();
  const updateDay = (date: LocalDate, fields: Omit<JournalDay, 'date'>) =>
    daysByDate.set(date, { ...daysByDate.get(date), ...fields, date });
  for (const { date, ...totals } of dailyTotals) updateDay(date, { totals });
  for (const { date, ml } of dailyWater) updateDay(date, { waterMl: ml });
  for (const { date, kg } of weights) updateDay(date, { weightKg: kg });
  for (const reflection of reflections) updateDay(reflection.date, { reflection });
  for (const [date, fastedMs] of getFastedMsByEndDate(fasts)) {
    if (date >= monthStart && date <= monthEnd) updateDay(date, { fastedMs });
  }

  const days = [...daysByDate.values()].sort((first, second) =>
    first.date < second.date ? 1 : -1,
  );
  return { monthStart, days };
}
