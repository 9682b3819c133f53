import { isFromOpenFoodFacts } from '@/features/meals/domain/externalId';
import { isSameFood } from '@/features/meals/domain/foodKey';
import type { MealSlot } from '@/features/meals/domain/meal';
import { OpenFoodFactsCredit } from '@/features/meals/ui/components/SourceCredit';
import { Button } from '@/shared/ui/Button';
import { SkeletonRows } from '@/shared/ui/SkeletonRows';
import { StateView } from '@/shared/ui/StateView';

import { CatalogSection, LoggedFoodSection, type FoodActions } from './FoodSections';
import { SearchFailure } from './SearchFailure';
import { useCatalogSearch } from '../../application/useCatalogSearch';
import { useLoggedFoodSearch, useRecentFoods } from '../../application/useLoggedFoods';

interface SearchResultsProps {
  text: string;
  slot: MealSlot;
  /** True while the text is a number of calories, for which no result is needed. */
  isQuickAdd: boolean;
  actions: FoodActions;
  onEnterManually: () => void;
}

export function SearchResults({
  text,
  slot,
  isQuickAdd,
  actions,
  onEnterManually,
}: SearchResultsProps) {
  const recentFoods = useRecentFoods(slot);
  const matches = useLoggedFoodSearch(text).data ?? [];
  const { status, items, retry } = useCatalogSearch(text);

  const hasFailed = status === 'offline' || status === 'error';
  const showsRecentFoods = matches.length === 0 && (hasFailed || status === 'idle') && !isQuickAdd;
  const ownItems = showsRecentFoods ? (recentFoods.data ?? []) : matches;
  const catalogItems = items.filter((item) => !ownItems.some((own) => isSameFood(own, item)));
  const isEmpty = ownItems.length + catalogItems.length === 0;

  if (isEmpty && (isQuickAdd || recentFoods.isPending)) return null;
  if (isEmpty && status === 'idle') {
    return (
      <StateView
        icon="magnify"
        title="What did you have?"
        message="Type a food, a brand or just the calories."
      />
    );
  }
  if (isEmpty && status === 'success') {
    return (
      <StateView
        icon="magnify"
        title="No foods found"
        message="Try fewer words, or enter it by hand."
      >
        <Button label="Enter manually" variant="secondary" onPress={onEnterManually} />
      </StateView>
    );
  }

  const loggedFoodSection = (
    <LoggedFoodSection
      title={showsRecentFoods ? 'Recent foods' : 'You logged before'}
      items={ownItems}
      actions={actions}
    />
  );
  // Cached foods that match the text rank above recent foods that do not.
  const isLoggedSectionLast = showsRecentFoods && text.trim() !== '';
  return (
    <>
      {hasFailed && !isQuickAdd && (
        <SearchFailure
          status={status}
          isCompact={!isEmpty}
          onRetry={retry}
          onEnterManually={onEnterManually}
        />
      )}
      {!isLoggedSectionLast && loggedFoodSection}
      <CatalogSection
        title={hasFailed ? 'From earlier searches' : 'All foods'}
        items={catalogItems}
        actions={actions}
      />
      {isLoggedSectionLast && loggedFoodSection}
      {status === 'loading' && catalogItems.length === 0 && <SkeletonRows />}
      {[...ownItems, ...catalogItems].some(isFromOpenFoodFacts) && <OpenFoodFactsCredit />}
      {status === 'success' && (
        <Button label="Not listed? Enter it manually" variant="text" onPress={onEnterManually} />
      )}
    </>
  );
}
