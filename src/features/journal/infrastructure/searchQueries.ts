import { and, count, desc, inArray, sql, type SQL } from 'drizzle-orm';

import { REFLECTION_COLUMNS } from '@/features/reflections/infrastructure/reflectionQueries';
import type { Database } from '@/shared/database/journalDatabase';
import { foodItems, mealEntries, reflections } from '@/shared/database/schema';
import { sumBy } from '@/shared/utils/collections';

import type {
  MealResult,
  ReflectionResult,
  SearchResult,
  SearchScope,
} from '../domain/searchResult';
import { parseSearchTerms, type SearchTerm } from '../domain/searchTerms';

/** Above this many matching items, reading meals newest first reaches the limit sooner. */
const MAX_CANDIDATE_ITEM_COUNT = 3000;
const REFLECTION_BATCH_SIZE = 500;

/**
 * For each term, the distinct foods that match it, as a JSON array of `[name, brand]`, rarest term
 * first. Matching runs in JavaScript because SQLite folds neither accents nor non-ASCII case.
 */
async function findFoodsByTerm(database: Database, terms: SearchTerm[]) {
  const { name, brand } = foodItems;
  const foods = await database
    .select({ name, brand, itemCount: count() })
    .from(foodItems)
    .groupBy(name, brand);
  return terms
    .map((term) => foods.filter((food) => term.test(`${food.name} ${food.brand ?? ''}`)))
    .map((matches) => ({
      foodsJson: JSON.stringify(matches.map((food) => [food.name, food.brand])),
      itemCount: sumBy(matches, (food) => food.itemCount),
    }))
    .sort((first, second) => first.itemCount - second.itemCount);
}

/** Looks up the meals through the index on food names. */
function selectMealsByFoods(foodsJson: string): SQL {
  const { mealEntryId, name, brand } = foodItems;
  return sql`${mealEntries.id} in (
    select ${mealEntryId} from json_each(${foodsJson}) cross join ${foodItems}
    where ${name} = value ->> 0 and ${brand} is value ->> 1)`;
}

/** Checks the items of each candidate meal. The unary plus excludes the index on food names. */
function filterMealsByFoods(foodsJson: string): SQL {
  const { mealEntryId, name, brand } = foodItems;
  return sql`exists (
    select 1 from ${foodItems} where ${mealEntryId} = ${mealEntries.id}
    and (+${name}, ifnull(${brand}, '')) in (
      select value ->> 0, ifnull(value ->> 1, '') from json_each(${foodsJson})))`;
}

async function searchMeals(
  database: Database,
  terms: SearchTerm[],
  limit: number,
): Promise<MealResult[]> {
  const { mealEntryId, name, brand, kcal } = foodItems;
  const { id, date, time, slot } = mealEntries;
  const conditions = (await findFoodsByTerm(database, terms)).map(
    ({ foodsJson, itemCount }, index) =>
      index === 0 && itemCount <= MAX_CANDIDATE_ITEM_COUNT
        ? selectMealsByFoods(foodsJson)
        : filterMealsByFoods(foodsJson),
  );
  const meals = await database
    .select({ id, date, slot })
    .from(mealEntries)
    .where(and(...conditions))
    .orderBy(desc(date), desc(time))
    .limit(limit);

  const results = new Map<string, MealResult>(
    meals.map((meal) => [meal.id, { kind: 'meal', ...meal, items: [] }]),
  );
  const items = await database
    .select({ mealEntryId, name, brand, kcal })
    .from(foodItems)
    .where(inArray(mealEntryId, [...results.keys()]))
    .orderBy(mealEntryId, foodItems.position);
  for (const item of items) results.get(item.mealEntryId)?.items.push(item);
  return [...results.values()];
}

async function searchReflections(
  database: Database,
  terms: SearchTerm[],
  limit: number,
): Promise<ReflectionResult[]> {
  const results: ReflectionResult[] = [];
  for (let offset = 0; results.length < limit; offset += REFLECTION_BATCH_SIZE) {
    const rows = await database
      .select({ id: reflections.id, ...REFLECTION_COLUMNS })
      .from(reflections)
      .orderBy(desc(reflections.date))
      .limit(REFLECTION_BATCH_SIZE)
      .offset(offset);
    for (const row of rows) {
      const isMatch = terms.every((term) => term.test(row.text) || term.test(row.mood ?? ''));
      if (isMatch) results.push({ kind: 'reflection', ...row });
    }
    if (rows.length < REFLECTION_BATCH_SIZE) break;
  }
  return results;
}

export interface SearchRequest {
  text: string;
  scope: SearchScope;
  limit: number;
}

/** The newest meals and reflections that contain every word of `text`, ignoring case and accents. */
export async function searchJournal(database: Database, { text, scope, limit }: SearchRequest) {
  const terms = parseSearchTerms(text);
  const results: SearchResult[] = [];
  if (terms.length > 0) {
    if (scope !== 'meals') results.push(...(await searchReflections(database, terms, limit)));
    if (scope !== 'reflections') results.push(...(await searchMeals(database, terms, limit)));
  }
  results.sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
  return { terms, results: results.slice(0, limit) };
}
