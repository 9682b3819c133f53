import { eq } from 'drizzle-orm';

import { recordLoggedFoods } from '@/features/meals/infrastructure/foodHistory';
import { insertRows } from '@/shared/database/insertRows';
import type { Database } from '@/shared/database/journalDatabase';
import { foodItems, mealEntries, weightEntries } from '@/shared/database/schema';
import { groupBy, sumBy } from '@/shared/utils/collections';
import { getTimestamp } from '@/shared/utils/dates';

import type { ImportPlan } from '../domain/importPlan';
import type { ImportedMeal } from '../domain/mealRows';

interface MealAddition extends ImportedMeal {
  /** 0 for a new meal. Otherwise `items` are appended to a meal from an earlier import. */
  storedItemCount: number;
}

async function findMealAdditions(
  database: Database,
  meals: ImportedMeal[],
): Promise<MealAddition[]> {
  if (meals.length === 0) return [];
  const storedItemsByMeal = groupBy(
    await database.select({ id: foodItems.id, mealId: foodItems.mealEntryId }).from(foodItems),
    ({ mealId }) => mealId,
  );
  return meals.flatMap((meal) => {
    const storedItems = storedItemsByMeal.get(meal.id);
    if (!storedItems) return { ...meal, storedItemCount: 0 };
    const storedIds = new Set(storedItems.map(({ id }) => id));
    const items = meal.items.filter(({ id }) => !storedIds.has(id));
    // Saving in the Meal Editor replaces every item id, so no match means the user's own version.
    const isEdited = items.length === meal.items.length;
    return isEdited || items.length === 0
      ? []
      : { ...meal, items, storedItemCount: storedIds.size };
  });
}

async function findNewRecords(database: Database, plan: ImportPlan) {
  const storedWeights = await database.select({ id: weightEntries.id }).from(weightEntries);
  const seenIds = new Set(storedWeights.map(({ id }) => id));
  // A row duplicated in a spreadsheet repeats its exported id.
  const weights = plan.weights.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
  return { meals: await findMealAdditions(database, plan.meals), weights };
}

/** Counts the foods and weights, which are one row of the file each. */
export function countRecords({ meals, weights }: Pick<ImportPlan, 'meals' | 'weights'>): number {
  return sumBy(meals, (meal) => meal.items.length) + weights.length;
}

export async function countNewRecords(database: Database, plan: ImportPlan): Promise<number> {
  return countRecords(await findNewRecords(database, plan));
}

/** Stores the records that the journal lacks and returns their count. Call it inside a transaction. */
export async function saveImport(database: Database, plan: ImportPlan): Promise<number> {
  const { meals, weights } = await findNewRecords(database, plan);
  const updatedAt = getTimestamp();
  const addTimestamps = <Row>(row: Row) => ({ ...row, createdAt: updatedAt, updatedAt });

  await insertRows(
    database,
    mealEntries,
    meals.filter((meal) => meal.storedItemCount === 0).map(addTimestamps),
  );
  for (const { id } of meals.filter((meal) => meal.storedItemCount > 0)) {
    await database.update(mealEntries).set({ updatedAt }).where(eq(mealEntries.id, id));
  }
  await insertRows(
    database,
    foodItems,
    meals.flatMap(({ id, items, storedItemCount }) =>
      items.map((item, index) => ({ ...item, mealEntryId: id, position: storedItemCount + index })),
    ),
  );
  // A format without food names has meal totals, which are of no use as search suggestions.
  if (plan.format.columns.name) await recordLoggedFoods(database, meals);
  await insertRows(database, weightEntries, weights.map(addTimestamps));
  return countRecords({ meals, weights });
}
