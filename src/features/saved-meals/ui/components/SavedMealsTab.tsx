import { FlashList } from '@shopify/flash-list';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  createBlankSavedMealDraft,
  savedMealDraftEditor,
} from '@/features/meals/application/savedMealDraftStore';
import { useOpenReview } from '@/features/meals/application/useMealFlow';
import type { SavedMealDraft } from '@/features/meals/domain/savedMealDraft';
import { useAppNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { QueryView } from '@/shared/ui/QueryView';
import { FixedBody, ScrollBody } from '@/shared/ui/Screen';
import { StateView } from '@/shared/ui/StateView';

import { SavedMealCard } from './SavedMealCard';
import { SavedMealMenu } from './SavedMealMenu';
import { addSavedMealToDraft } from '../../application/addSavedMealToDraft';
import { useSavedMeals } from '../../application/useSavedMeals';
import { createSavedMealDraft, type SavedMeal } from '../../domain/savedMeal';

const MIN_TWO_COLUMN_WIDTH = 280;

export function SavedMealsTab() {
  const navigation = useAppNavigation();
  const openReview = useOpenReview();
  const savedMeals = useSavedMeals();
  const { width, fontScale } = useWindowDimensions();
  const [menuMeal, setMenuMeal] = useState<SavedMeal | null>(null);

  const openEditor = (draft: SavedMealDraft) => {
    savedMealDraftEditor.startDraft(draft);
    navigation.navigate('SavedMealEditor');
  };
  const logSavedMeal = (savedMeal: SavedMeal) => {
    addSavedMealToDraft(savedMeal);
    openReview();
  };
  const newButton = (
    <Button
      label="New saved meal"
      variant="secondary"
      icon="plus"
      onPress={() => openEditor(createBlankSavedMealDraft(randomUUID()))}
    />
  );

  return (
    <>
      {savedMeals.data?.length ? (
        <FixedBody footer={newButton}>
          <FlashList
            data={savedMeals.data}
            keyExtractor={({ id }) => id}
            numColumns={width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ padding: 11 }}
            renderItem={({ item }) => (
              <SavedMealCard
                savedMeal={item}
                onPress={() => logSavedMeal(item)}
                onOpenMenu={() => setMenuMeal(item)}
              />
            )}
          />
        </FixedBody>
      ) : (
        <ScrollBody footer={newButton}>
          <QueryView query={savedMeals}>
            {() => (
              <StateView
                icon="bookmark-outline"
                title="No saved meals yet"
                message="Keep a recipe or a regular meal here, or tick “Save as meal” when you log one."
              />
            )}
          </QueryView>
        </ScrollBody>
      )}
      {menuMeal && (
        <SavedMealMenu
          savedMeal={menuMeal}
          onEdit={() => openEditor(createSavedMealDraft(menuMeal))}
          onClose={() => setMenuMeal(null)}
        />
      )}
    </>
  );
}
