import { and, desc, eq, exists, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { REFLECTION_COLUMNS } from '@/features/reflections/infrastructure/reflectionQueries';
import type { Database } from '@/shared/database/journalDatabase';
import { foodItems, mealEntries, reflections } from '@/shared/database/schema';

import type {
  MealResult,
  ReflectionResult,
  SearchResult,
  SearchScope,
} from '../domain/searchResult';
import { parseSearchTerms, type SearchTerm } from '../domain/searchTerms';

/** LIKE folds only ASCII case, so values with other characters use the slower GLOB pattern. */
function matchTerm(column: SQLiteColumn, { foldedText, pattern }: SearchTerm): SQL {
  return sql`(${column} like ${`%${foldedText}%`}
    or (length(${column}) < octet_length(${column}) and ${column} glob ${`*${pattern}*`}))`;
}

async function searchMeals(
  database: Database,
  terms: SearchTerm[],
  limit: number,
): Promise<MealResult[]> {
  const { id, date, time, slot } = mealEntries;
  const { mealEntryId, name, brand, kcal } = foodItems;
  // The first term selects candidates in one table scan. The others check only those candidates.
  const conditions = terms.map((term, index) => {
    const isMatch = or(matchTerm(name, term), matchTerm(brand, term));
    const mealIds = database.select({ mealEntryId }).from(foodItems);
    return index === 0
      ? inArray(id, mealIds.where(isMatch))
      : exists(mealIds.where(and(eq(mealEntryId, id), isMatch)));
  });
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
  const { id, date, text, mood } = reflections;
  const rows = await database
    .select({ id, ...REFLECTION_COLUMNS })
    .from(reflections)
    .where(and(...terms.map((term) => or(matchTerm(text, term), matchTerm(mood, term)))))
    .orderBy(desc(date))
    .limit(limit);
  return rows.map((row) => ({ kind: 'reflection', ...row }));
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
