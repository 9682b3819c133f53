import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { removeItemWithUndo } from '@/features/meals/application/removeItemWithUndo';
import type { FoodItem } from '@/features/meals/domain/foodItem';
import { isSameFood } from '@/features/meals/domain/foodKey';
import type { MealSlot } from '@/features/meals/domain/meal';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { FixedBody, useContentBottomPadding } from '@/shared/ui/Screen';
import { TextField } from '@/shared/ui/TextField';
import { useTextSelection } from '@/shared/ui/useTextSelection';
import { formatNumber } from '@/shared/utils/formatNumber';
import { triggerHaptic } from '@/shared/utils/haptics';

import type { FoodActions } from './FoodSections';
import { SearchResults } from './SearchResults';
import { MAX_QUERY_LENGTH } from '../../application/useCatalogSearch';
import { parseQuickAdd } from '../../domain/quickAdd';
import type { FoodTabProps } from '../foodTabProps';

interface SearchTabProps extends FoodTabProps {
  /** Ranks the suggestions. */
  slot: MealSlot;
}

export function SearchTab({ editor, slot, footer, onDone, onEnterManually }: SearchTabProps) {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const { inputRef, selection, selectText, clearSelection } = useTextSelection();
  const scrollView = useRef<ScrollView>(null);
  const paddingBottom = useContentBottomPadding(Boolean(footer));
  const draftItems = useStore(editor.store, ({ draft }) => draft.items);
  const quickAddItem = parseQuickAdd(text);

  // Returning from Review leaves the field ready for the next food.
  useEffect(
    () => navigation.addListener('focus', () => selectText(text)),
    [navigation, selectText, text],
  );

  const changeText = (newText: string) => {
    clearSelection();
    setText(newText);
    scrollView.current?.scrollTo({ y: 0, animated: false });
  };
  const findDraftItem = (item: FoodItem) => draftItems.find((other) => isSameFood(other, item));
  const actions: FoodActions = {
    isAdded: (item) => findDraftItem(item) !== undefined,
    toggleFood(item) {
      const draftItem = findDraftItem(item);
      if (draftItem) return removeItemWithUndo(editor, draftItem);
      editor.addItems([item], 'search');
      triggerHaptic();
      if (text !== '') selectText(text);
    },
    chooseFood(item) {
      if (!findDraftItem(item)) editor.addItems([item], 'search');
      onDone();
    },
  };
  const addCalories = () => {
    if (!quickAddItem) return;
    editor.addItems([quickAddItem], 'manual');
    changeText('');
    onDone();
  };

  return (
    <FixedBody footer={footer}>
      <View className="px-4 pb-1 pt-3.5">
        <TextField
          ref={inputRef}
          label="Search foods"
          isLabelHidden
          placeholder="Search foods"
          appearance="raised"
          icon="magnify"
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          selection={selection}
          onChangeText={changeText}
          onPressIn={clearSelection}
          onSubmitEditing={addCalories}
          trailing={
            text !== '' && (
              <View className="-mr-2">
                <IconButton
                  icon="close-circle"
                  label="Clear search"
                  tone="plain"
                  onPress={() => {
                    changeText('');
                    inputRef.current?.focus();
                  }}
                />
              </View>
            )
          }
        />
      </View>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1, gap: 10, padding: 16, paddingTop: 8, paddingBottom }}
      >
        {quickAddItem && (
          <Button
            label={`Add ${formatNumber(quickAddItem.kcal, 1)} kcal`}
            variant="secondary"
            icon="lightning-bolt-outline"
            onPress={addCalories}
          />
        )}
        <SearchResults
          text={text}
          slot={slot}
          isQuickAdd={quickAddItem !== null}
          actions={actions}
          onEnterManually={() => onEnterManually()}
        />
      </ScrollView>
    </FixedBody>
  );
}
