import { eq, sql } from 'drizzle-orm';

import { foodItemSchema } from '@/features/meals/domain/foodItem';
import type { Database } from '@/shared/database/journalDatabase';
import { savedMeals } from '@/shared/database/schema';
import { getTimestamp } from '@/shared/utils/dates';

import type { SavedMeal } from '../domain/savedMeal';

const itemsSchema = foodItemSchema.array();

/** In alphabetical order. */
export async function readSavedMeals(database: Database): Promise<SavedMeal[]> {
  const { id, name, photoUri, servingCount, items } = savedMeals;
  const rows = await database
    .select({ id, name, photoUri, servingCount, items })
    .from(savedMeals)
    .orderBy(sql`${name} collate nocase`, savedMeals.createdAt);
  return rows.map((row) => ({ ...row, items: itemsSchema.parse(row.items) }));
}

/** Inserts or replaces the saved meal by its id. */
export async function upsertSavedMeal(database: Database, savedMeal: SavedMeal): Promise<void> {
  const values = { ...savedMeal, updatedAt: getTimestamp() };
  await database
    .insert(savedMeals)
    .values({ ...values, createdAt: values.updatedAt })
    .onConflictDoUpdate({ target: savedMeals.id, set: values });
}

export async function deleteSavedMeal(database: Database, savedMealId: string): Promise<void> {
  await database.delete(savedMeals).where(eq(savedMeals.id, savedMealId));
}
