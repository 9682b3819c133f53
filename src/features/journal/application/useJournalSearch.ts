import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useJournalQuery } from '@/shared/database/journalHooks';
import { mealEntries, reflections } from '@/shared/database/schema';
import { useDebouncedValue } from '@/shared/utils/useDebouncedValue';

import { SEARCH_PAGE_SIZE, type SearchScope } from '../domain/searchResult';
import { searchJournal } from '../infrastructure/searchQueries';

const DEBOUNCE_DELAY_MS = 150;

export function useJournalSearch(typedText: string, scope: SearchScope) {
  const text = useDebouncedValue(typedText.trim(), DEBOUNCE_DELAY_MS);
  const searchKey = `${scope}:${text}`;
  const [paging, setPaging] = useState({ searchKey, limit: SEARCH_PAGE_SIZE });
  const limit = paging.searchKey === searchKey ? paging.limit : SEARCH_PAGE_SIZE;
  const query = useJournalQuery({
    queryKey: ['journalSearch', searchKey, limit],
    tables: [mealEntries, reflections],
    queryFn: async (database) => ({
      searchKey,
      ...(await searchJournal(database, { text, scope, limit })),
    }),
    enabled: useIsFocused(),
  });
  const loadNextPage = () => {
    const isPageFull = !query.isPlaceholderData && query.data?.results.length === limit;
    if (isPageFull) setPaging({ searchKey, limit: limit + SEARCH_PAGE_SIZE });
  };
  return { query, loadNextPage };
}
