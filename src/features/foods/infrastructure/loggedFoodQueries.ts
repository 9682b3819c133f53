import { and, between, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { foodItemSchema, type FoodItem } from '@/features/meals/domain/foodItem';
import { getFoodKey, getSearchWords } from '@/features/meals/domain/foodKey';
import type { MealSlot } from '@/features/meals/domain/meal';
import type { Database } from '@/shared/database/journalDatabase';
import { foodItems, loggedFoods, mealEntries } from '@/shared/database/schema';
import { getTimestamp, shiftDate, type LocalDate } from '@/shared/utils/dates';

const MAX_SUGGESTION_COUNT = 20;
const MAX_MATCH_COUNT = 8;
/** Bounds the ranking query, so that its cost does not grow with the journal. */
const RANKING_DAY_COUNT = 60;
/** A use this many days ago weighs half as much as one today. */
const HALF_WEIGHT_AGE_DAYS = 7;

/** The visible foods that meet `condition`, most recently logged first. */
function readLoggedFoods(database: Database, rowLimit: number, condition?: SQL) {
  return database
    .select({ key: loggedFoods.key, item: loggedFoods.item })
    .from(loggedFoods)
    .where(and(eq(loggedFoods.isHidden, false), condition))
    .orderBy(desc(loggedFoods.lastLoggedAt))
    .limit(rowLimit);
}

async function readRankedKeys(database: Database, slot: MealSlot, today: LocalDate) {
  const ageDays = sql`julianday(${today}) - julianday(${mealEntries.date})`;
  const rows = await database
    .select({ name: foodItems.name, brand: foodItems.brand })
    .from(mealEntries)
    .innerJoin(foodItems, eq(foodItems.mealEntryId, mealEntries.id))
    .where(
      and(
        between(mealEntries.date, shiftDate(today, -RANKING_DAY_COUNT), today),
        eq(mealEntries.slot, slot),
      ),
    )
    .groupBy(foodItems.name, foodItems.brand)
    .orderBy(desc(sql`total(1.0 / (${HALF_WEIGHT_AGE_DAYS} + ${ageDays}))`))
    .limit(MAX_SUGGESTION_COUNT);
  return rows.map(getFoodKey);
}

/** The foods of `slot` ranked by frequency and recency, followed by the other recent foods. */
export async function readRecentFoods(
  database: Database,
  slot: MealSlot,
  today: LocalDate,
): Promise<FoodItem[]> {
  const rankedKeys = await readRankedKeys(database, slot, today);
  const rankedRows = await readLoggedFoods(
    database,
    MAX_SUGGESTION_COUNT,
    inArray(loggedFoods.key, rankedKeys),
  );
  rankedRows.sort(
    (first, second) => rankedKeys.indexOf(first.key) - rankedKeys.indexOf(second.key),
  );
  const recentRows = await readLoggedFoods(database, MAX_SUGGESTION_COUNT);
  return [...rankedRows, ...recentRows.filter(({ key }) => !rankedKeys.includes(key))]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ item }) => foodItemSchema.parse(item));
}

/** The logged foods that have a word starting with each word of `text`. */
export async function searchLoggedFoods(database: Database, text: string): Promise<FoodItem[]> {
  const words = getSearchWords(text);
  if (words.length === 0) return [];
  const conditions = words.map((word) => sql`instr(' ' || ${loggedFoods.key}, ${` ${word}`}) > 0`);
  const rows = await readLoggedFoods(database, MAX_MATCH_COUNT, and(...conditions));
  return rows.map(({ item }) => foodItemSchema.parse(item));
}

export async function setFoodHidden(
  database: Database,
  { item, isHidden }: { item: FoodItem; isHidden: boolean },
): Promise<void> {
  await database
    .update(loggedFoods)
    .set({ isHidden, updatedAt: getTimestamp() })
    .where(eq(loggedFoods.key, getFoodKey(item)));
}
