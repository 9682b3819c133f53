import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { Card } from '@/shared/ui/Card';
import { ChipGroup } from '@/shared/ui/Chip';
import { Header } from '@/shared/ui/Header';
import { QueryView } from '@/shared/ui/QueryView';
import { FixedBody, Screen, useContentBottomPadding } from '@/shared/ui/Screen';
import { StateView } from '@/shared/ui/StateView';
import { TextField } from '@/shared/ui/TextField';

import { useJournalSearch } from '../../application/useJournalSearch';
import type { SearchScope } from '../../domain/searchResult';
import { MAX_SEARCH_LENGTH } from '../../domain/searchTerms';
import { SearchResultCard } from '../components/SearchResultCard';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'meals', label: 'Meals' },
  { value: 'reflections', label: 'Reflections' },
] as const;

function EmptyResults({ hasTerms }: { hasTerms: boolean }) {
  return hasTerms ? (
    <StateView icon="text-search" title="No matches" message="Try fewer or shorter words." />
  ) : (
    <StateView
      icon="book-search-outline"
      title="Look back"
      message="Type a food, a brand, a mood or a word from a reflection."
    />
  );
}

function SearchResults({ text, scope }: { text: string; scope: SearchScope }) {
  const { query, loadNextPage } = useJournalSearch(text, scope);
  const paddingBottom = useContentBottomPadding();
  const { searchKey, results = [], terms = [] } = query.data ?? {};
  return (
    <FlashList
      key={searchKey}
      data={results}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => <SearchResultCard result={item} terms={terms} />}
      ListEmptyComponent={
        <QueryView query={query}>{() => <EmptyResults hasTerms={terms.length > 0} />}</QueryView>
      }
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom }}
    />
  );
}

export function JournalSearchScreen() {
  const [text, setText] = useState('');
  const [scope, setScope] = useState<SearchScope>('all');
  return (
    <Screen>
      <Header title="Search" hasBackButton>
        <TextField
          label="Search meals and reflections"
          isLabelHidden
          placeholder="Meals and reflections"
          appearance="raised"
          icon="magnify"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </Header>
      <FixedBody>
        <Card className="mx-4 mb-1.5 mt-3 px-2 py-1">
          <ChipGroup
            label="Search in"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
            isStretched
          />
        </Card>
        <SearchResults text={text} scope={scope} />
      </FixedBody>
    </Screen>
  );
}
