import { between, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { randomUUID } from 'expo-crypto';

import type { Database } from '@/shared/database/journalDatabase';
import { foodItems, mealEntries } from '@/shared/database/schema';
import { getTimestamp, type LocalDate } from '@/shared/utils/dates';

import { recordLoggedFoods } from './foodHistory';
import { foodItemSchema } from '../domain/foodItem';
import type { Meal } from '../domain/meal';
import type { Totals } from '../domain/nutrients';

async function readMeals(database: Database, condition: SQL): Promise<Meal[]> {
  const { id, date, time, slot, source, photoUri } = mealEntries;
  const rows = await database
    .select({ entry: { id, date, time, slot, source, photoUri }, item: foodItems })
    .from(mealEntries)
    .innerJoin(foodItems, eq(foodItems.mealEntryId, id))
    .where(condition)
    .orderBy(time, mealEntries.createdAt, foodItems.position);
  const meals = new Map<string, Meal>();
  for (const { entry, item } of rows) {
    const meal = meals.get(entry.id) ?? { ...entry, items: [] };
    meal.items.push(foodItemSchema.parse(item));
    meals.set(entry.id, meal);
  }
  return [...meals.values()];
}

export function readMealsOnDate(database: Database, date: LocalDate): Promise<Meal[]> {
  return readMeals(database, eq(mealEntries.date, date));
}

export interface DailyTotals extends Totals {
  date: LocalDate;
  mealCount: number;
}

/** One row for each date in the inclusive range that has a meal, in date order. */
export function readDailyTotals(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyTotals[]> {
  const sumColumn = (column: SQLiteColumn) => sql<number>`total(${column})`;
  return database
    .select({
      date: mealEntries.date,
      mealCount: sql<number>`count(distinct ${mealEntries.id})`,
      kcal: sumColumn(foodItems.kcal),
      proteinG: sumColumn(foodItems.proteinG),
      carbsG: sumColumn(foodItems.carbsG),
      fatG: sumColumn(foodItems.fatG),
    })
    .from(mealEntries)
    .innerJoin(foodItems, eq(foodItems.mealEntryId, mealEntries.id))
    .where(between(mealEntries.date, startDate, endDate))
    .groupBy(mealEntries.date)
    .orderBy(mealEntries.date);
}

/**
 * Inserts or replaces the meal by its id, so saving one draft twice stores one meal.
 * Also writes `loggedFoods`.
 */
export async function saveMeal(database: Database, { items, ...entry }: Meal): Promise<void> {
  const values = { ...entry, updatedAt: getTimestamp() };
  await database
    .insert(mealEntries)
    .values({ ...values, createdAt: values.updatedAt })
    .onConflictDoUpdate({ target: mealEntries.id, set: values });
  await database.delete(foodItems).where(eq(foodItems.mealEntryId, entry.id));
  await database.insert(foodItems).values(
    items.map((item, position) => ({
      ...item,
      id: randomUUID(),
      mealEntryId: entry.id,
      position,
    })),
  );
  await recordLoggedFoods(database, [{ ...entry, items }]);
}

export async function deleteMeal(database: Database, mealId: string): Promise<void> {
  await database.delete(mealEntries).where(eq(mealEntries.id, mealId));
}
