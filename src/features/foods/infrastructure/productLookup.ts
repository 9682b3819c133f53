import type { FoodItem } from '@/features/meals/domain/foodItem';
import { readUserProduct } from '@/features/meals/infrastructure/userProductQueries';
import type { ApiClient } from '@/shared/api/apiClient';
import type { JournalDatabase } from '@/shared/database/journalDatabase';

import { fetchCatalogProduct } from './catalogApi';
import { cacheFoods, findCachedProduct } from './foodCache';
import { toServingItem, type CatalogFood } from '../domain/catalogFood';

/** `unavailable` is a timeout, a network failure or an error status. */
export type LookupFailure = 'noMatch' | 'offline' | 'unavailable';
type LookupResult = { status: 'found'; item: FoodItem } | { status: LookupFailure };

interface LookupSources {
  journal: JournalDatabase;
  client: ApiClient;
  isOnline: boolean;
}

/** Tries the user's own products, then the server, then the cache if the server cannot answer. */
export async function lookUpProduct(
  { journal, client, isOnline }: LookupSources,
  barcode: string,
): Promise<LookupResult> {
  const userProduct = await journal.runQuery((database) => readUserProduct(database, barcode));
  if (userProduct) return { status: 'found', item: userProduct };

  // The catalog can hold the code's UPC-E form, but a correction is stored under the scanned key.
  const toResult = (food: CatalogFood): LookupResult => ({
    status: 'found',
    item: { ...toServingItem(food), barcode },
  });
  const readCacheOrFail = async (status: LookupFailure) => {
    const food = await findCachedProduct(barcode);
    return food ? toResult(food) : { status };
  };

  if (!isOnline) return readCacheOrFail('offline');
  try {
    const food = await fetchCatalogProduct(client, barcode);
    if (!food) return { status: 'noMatch' };
    void cacheFoods('barcode', barcode, [food]);
    return toResult(food);
  } catch {
    return readCacheOrFail('unavailable');
  }
}
