import { sumNutrients } from '@/features/meals/domain/nutrients';
import { readMealsOnDate } from '@/features/meals/infrastructure/mealQueries';
import { readTargets } from '@/features/preferences/infrastructure/targetQueries';
import type { Database } from '@/shared/database/journalDatabase';
import { useJournalQuery } from '@/shared/database/journalHooks';
import { mealEntries, targetVersions } from '@/shared/database/schema';
import { shiftDate, type LocalDate } from '@/shared/utils/dates';

export async function readDay(database: Database, date: LocalDate) {
  const meals = await readMealsOnDate(database, date);
  const targets = await readTargets(database, date);
  const previousMeals = await readMealsOnDate(database, shiftDate(date, -1));
  return {
    meals,
    previousMeals,
    targets,
    totals: sumNutrients(meals.flatMap((meal) => meal.items)),
  };
}

export function useDay(date: LocalDate) {
  return useJournalQuery({
    queryKey: ['day', date],
    tables: [mealEntries, targetVersions],
    queryFn: (database) => readDay(database, date),
  });
}
