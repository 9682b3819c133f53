import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/shared/api/apiClient';
import { useIsOnline } from '@/shared/services/useIsOnline';
import { useDebouncedValue } from '@/shared/utils/useDebouncedValue';

import { searchCatalog } from '../infrastructure/catalogApi';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
const DEBOUNCE_MS = 150;
const STALE_TIME_MS = 60 * 60 * 1000;

/** Each text has its own query key, so a late response never replaces a newer one. */
export function useCatalogSearch(text: string) {
  const client = useApiClient();
  const isOnline = useIsOnline();
  const queryText = useDebouncedValue(text.trim().toLowerCase(), DEBOUNCE_MS);
  return useQuery({
    queryKey: ['catalogSearch', queryText],
    queryFn: ({ signal }) => searchCatalog(client, queryText, signal),
    enabled: isOnline && queryText.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
}
