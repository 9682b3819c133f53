import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { registerStoreReset } from '@/shared/utils/storeReset';

import { createDraftItem, type DraftItem } from '../domain/draftItem';
import type { FoodItem } from '../domain/foodItem';
import type { ItemDraft } from '../domain/itemDraft';
import type { MealSource } from '../domain/meal';

interface DraftState<Draft> {
  /** Stays in memory after a save, so that a closing screen can still render it. */
  draft: Draft;
  /** True while the draft has unsaved changes. Only a dirty draft is persisted. */
  isDirty: boolean;
}

/** Lets the search, barcode, manual and item components work on either kind of draft. */
export interface DraftEditor {
  store: Pick<StoreApi<DraftState<ItemDraft>>, 'getState' | 'getInitialState' | 'subscribe'>;
  closeDraft(): void;
  updateDraft(changes: Partial<ItemDraft>): void;
  /** Returns the keys of the new items. */
  addItems(items: FoodItem[], source: MealSource): string[];
  updateItem(item: DraftItem): void;
  removeItem(key: string): void;
}

const USER_VALUE_SOURCES: MealSource[] = ['manual', 'label_ai'];

export function createDraftStore<Draft extends ItemDraft>(storageKey: string, initialDraft: Draft) {
  const store = create<DraftState<Draft>>()(
    persist((): DraftState<Draft> => ({ draft: initialDraft, isDirty: false }), {
      name: storageKey,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: (state) => (state.isDirty ? state : {}),
      skipHydration: true,
    }),
  );
  registerStoreReset(store);
  const getItems = () => store.getState().draft.items;
  const updateDraft = (changes: Partial<Draft> | Partial<ItemDraft>) => {
    store.setState(({ draft }) => ({ draft: { ...draft, ...changes }, isDirty: true }));
  };
  return {
    store,
    updateDraft,
    startDraft(draft: Draft) {
      store.setState({ draft, isDirty: false });
    },
    closeDraft() {
      store.setState({ isDirty: false });
    },
    addItems(items: FoodItem[], source: MealSource) {
      const hasUserValues = USER_VALUE_SOURCES.includes(source);
      const newItems = items.map((item) => ({
        ...createDraftItem(randomUUID(), item),
        hasUserValues,
      }));
      updateDraft({ items: [...getItems(), ...newItems] });
      return newItems.map(({ key }) => key);
    },
    updateItem(updatedItem: DraftItem) {
      updateDraft({
        items: getItems().map((item) => (item.key === updatedItem.key ? updatedItem : item)),
      });
    },
    removeItem(key: string) {
      updateDraft({ items: getItems().filter((item) => item.key !== key) });
    },
  };
}
