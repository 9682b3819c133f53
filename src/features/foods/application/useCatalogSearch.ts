import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { FoodItem } from '@/features/meals/domain/foodItem';
import { useApiClient } from '@/shared/api/apiClient';
import { useIsOnline } from '@/shared/services/useIsOnline';
import { useDebouncedValue } from '@/shared/utils/useDebouncedValue';

import { toServingItem, type CatalogFood } from '../domain/catalogFood';
import { searchCatalog } from '../infrastructure/catalogApi';
import { cacheFoods, searchCachedFoods } from '../infrastructure/foodCache';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
const DEBOUNCE_MS = 150;
const STALE_TIME_MS = 60 * 60 * 1000;

export interface CatalogSearch {
  /** `idle` while the text is too short. */
  status: 'idle' | 'loading' | 'success' | 'offline' | 'error';
  /** The previous results while loading, and cached foods while offline or after an error. */
  items: FoodItem[];
  retry: () => void;
}

const toServingItems = (foods: CatalogFood[]) => foods.map(toServingItem);
const isLongEnough = (text: string) => [...text].length >= MIN_QUERY_LENGTH;

/** Each text has its own query key, so a late response never replaces a newer one. */
export function useCatalogSearch(text: string): CatalogSearch {
  const client = useApiClient();
  const isOnline = useIsOnline();
  const currentText = text.trim().toLowerCase();
  const queryText = useDebouncedValue(currentText, DEBOUNCE_MS);
  const search = useQuery({
    queryKey: ['catalogSearch', 'server', queryText],
    async queryFn({ signal }) {
      const foods = await searchCatalog(client, queryText, signal);
      void cacheFoods('search', queryText, foods);
      return foods;
    },
    select: toServingItems,
    enabled: isOnline && isLongEnough(queryText),
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
  const hasFailed = search.isError && isLongEnough(currentText);
  const cacheSearch = useQuery({
    queryKey: ['catalogSearch', 'cache', queryText],
    queryFn: () => searchCachedFoods(queryText),
    select: toServingItems,
    enabled: !isOnline || hasFailed,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const retry = () => void search.refetch();
  if (!isOnline) return { status: 'offline', items: cacheSearch.data ?? [], retry };
  if (hasFailed) return { status: 'error', items: cacheSearch.data ?? [], retry };
  if (!isLongEnough(currentText)) return { status: 'idle', items: [], retry };
  const isCurrent = queryText === currentText && search.isSuccess && !search.isPlaceholderData;
  return { status: isCurrent ? 'success' : 'loading', items: search.data ?? [], retry };
}
