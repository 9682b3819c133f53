import { sql } from 'drizzle-orm';

import type { Database } from '@/shared/database/journalDatabase';
import { loggedFoods } from '@/shared/database/schema';
import { getTimestamp, parseLocalDate } from '@/shared/utils/dates';

import { QUICK_ADD_NAME, type FoodItem } from '../domain/foodItem';
import { getFoodKey } from '../domain/foodKey';
import type { Meal } from '../domain/meal';

/** Keeps a statement within SQLite's limit on parameters. */
const BATCH_ROW_COUNT = 500;

type LoggedMeal = Pick<Meal, 'date' | 'time' | 'items'>;

function findLatestUses(meals: LoggedMeal[]) {
  const uses = new Map<string, { key: string; item: FoodItem; date: string; order: string }>();
  for (const { date, time, items } of meals) {
    for (const item of items) {
      if (item.name === QUICK_ADD_NAME) continue;
      const key = getFoodKey(item);
      const order = date + time;
      if (order >= (uses.get(key)?.order ?? '')) uses.set(key, { key, item, date, order });
    }
  }
  return [...uses.values()];
}

/**
 * Stores each food's latest amount and values, and shows a hidden food again.
 * A meal dated before a food's last use does not replace it, so editing an old day changes nothing.
 */
export async function recordLoggedFoods(database: Database, meals: LoggedMeal[]): Promise<void> {
  const now = getTimestamp();
  const rows = findLatestUses(meals).map(({ key, item, date }) => {
    const endOfDay = parseLocalDate(date, '23:59:59.999').toISOString();
    const lastLoggedAt = endOfDay < now ? endOfDay : now;
    return { key, item, lastLoggedAt, isHidden: false, updatedAt: now };
  });
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    await database
      .insert(loggedFoods)
      .values(rows.slice(index, index + BATCH_ROW_COUNT))
      .onConflictDoUpdate({
        target: loggedFoods.key,
        set: {
          item: sql`excluded.item`,
          lastLoggedAt: sql`excluded.last_logged_at`,
          isHidden: false,
          updatedAt: now,
        },
        setWhere: sql`excluded.last_logged_at >= ${loggedFoods.lastLoggedAt}`,
      });
  }
}
