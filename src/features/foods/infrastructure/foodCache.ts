import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { getFoodKey, getSearchWords } from '@/features/meals/domain/foodKey';
import { getTimestamp } from '@/shared/utils/dates';

import { toBarcodeKey } from '../domain/barcode';
import type { CatalogFood } from '../domain/catalogFood';

const STORAGE_KEY = 'foodCache';
/** Separate limits keep searches, of up to 25 foods each, from evicting scanned products. */
const MAX_ENTRY_COUNTS = { search: 12, barcode: 200 };
const MAX_RESULT_COUNT = 25;

const entriesSchema = z.array(
  z.object({ key: z.string(), payload: z.array(z.custom<CatalogFood>()), fetchedAt: z.string() }),
);
const cacheSchema = z.object({ search: entriesSchema, barcode: entriesSchema });
type FoodCache = z.infer<typeof cacheSchema>;

/** An absent or unreadable cache is empty. Entries are ordered newest first. */
async function readCache(): Promise<FoodCache> {
  try {
    return cacheSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? ''));
  } catch {
    return { search: [], barcode: [] };
  }
}

/** Never rejects: a failed write, as on a full disk, only loses an offline fallback. */
export async function cacheFoods(
  kind: keyof FoodCache,
  key: string,
  payload: CatalogFood[],
): Promise<void> {
  if (payload.length === 0) return;
  const cache = await readCache();
  cache[kind] = [
    { key, payload, fetchedAt: getTimestamp() },
    ...cache[kind].filter((entry) => entry.key !== key),
  ].slice(0, MAX_ENTRY_COUNTS[kind]);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(cache)).catch(() => undefined);
}

function listFoods({ barcode, search }: FoodCache): CatalogFood[] {
  return [...barcode, ...search].flatMap(({ payload }) => payload);
}

export async function findCachedProduct(barcode: string): Promise<CatalogFood | undefined> {
  const cache = await readCache();
  return (
    cache.barcode.find(({ key }) => key === barcode)?.payload[0] ??
    listFoods(cache).find((food) => toBarcodeKey(food.barcode ?? '') === barcode)
  );
}

/** The cached foods that have a word starting with each word of `text`. */
export async function searchCachedFoods(text: string): Promise<CatalogFood[]> {
  const words = getSearchWords(text);
  const matches = new Map<string, CatalogFood>();
  for (const food of listFoods(await readCache())) {
    const key = ` ${getFoodKey(food)}`;
    if (!matches.has(food.id) && words.every((word) => key.includes(` ${word}`)))
      matches.set(food.id, food);
  }
  return [...matches.values()].slice(0, MAX_RESULT_COUNT);
}
