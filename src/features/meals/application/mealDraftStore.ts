import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getToday } from '@/shared/utils/dates';

import { createDraftItem, type DraftItem } from '../domain/draftItem';
import type { FoodItem } from '../domain/foodItem';
import type { MealSource } from '../domain/meal';
import { createMealDraft, type MealDraft } from '../domain/mealDraft';

interface MealDraftState {
  /** Stays in memory after a save, so that a closing screen can still render it. */
  draft: MealDraft;
  /** True while the draft has unsaved changes. Only a dirty draft is persisted. */
  isDirty: boolean;
}

export const useMealDraftStore = create<MealDraftState>()(
  persist(
    (): MealDraftState => ({
      draft: createMealDraft('', { date: getToday() }, new Date()),
      isDirty: false,
    }),
    {
      name: 'mealDraft',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: (state) => (state.isDirty ? state : {}),
      skipHydration: true,
    },
  ),
);

export async function restoreMealDraft(): Promise<void> {
  await useMealDraftStore.persist.rehydrate();
}

export function startDraft(draft: MealDraft): void {
  useMealDraftStore.setState({ draft, isDirty: false });
}

export function closeDraft(): void {
  useMealDraftStore.setState({ isDirty: false });
}

export function updateDraft(changes: Partial<MealDraft>): void {
  useMealDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...changes }, isDirty: true }));
}

/** The first items of a draft determine the meal's `source`. */
export function addDraftItems(items: FoodItem[], source: MealSource): void {
  const { draft } = useMealDraftStore.getState();
  updateDraft({
    items: [...draft.items, ...items.map((item) => createDraftItem(randomUUID(), item))],
    source: draft.items.length === 0 ? source : draft.source,
  });
}

export function updateDraftItem(updatedItem: DraftItem): void {
  const { items } = useMealDraftStore.getState().draft;
  updateDraft({ items: items.map((item) => (item.key === updatedItem.key ? updatedItem : item)) });
}

export function removeDraftItem(key: string): void {
  const { items } = useMealDraftStore.getState().draft;
  updateDraft({ items: items.filter((item) => item.key !== key) });
}
