import { useNavigationState, useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '@/shared/navigation/routes';

import { mealDraftEditor, startDraft, useMealDraftStore } from './mealDraftStore';
import { useUnsavedDraftPrompt } from './useUnsavedDraftPrompt';
import type { Meal } from '../domain/meal';
import {
  createDraftFromMeal,
  createMealDraft,
  createRepeatedDraft,
  type MealTarget,
} from '../domain/mealDraft';

/** Add Food and Review edit one draft, and either can be the first screen of the flow. */
const isFlowRoute = ({ name }: { name: string }) => name === 'AddFood' || name === 'Review';

/** Entry points of the flow, for screens outside it. */
export function useMealFlow() {
  const navigation = useAppNavigation();
  return {
    /** An unsaved draft is continued, never replaced. */
    openAddFood(target: MealTarget) {
      if (!useMealDraftStore.getState().isDirty)
        startDraft(createMealDraft(randomUUID(), target, new Date()));
      navigation.navigate('AddFood', undefined, { pop: true });
    },
    /** Opens Review with a copy of the foods of `meals`. */
    openRepeatedMeal(target: MealTarget, meals: Meal[]) {
      startDraft(createRepeatedDraft(randomUUID(), target, meals, new Date()));
      navigation.navigate('Review');
    },
    openMealEditor(meal: Meal) {
      startDraft(createDraftFromMeal(meal));
      navigation.navigate('Review');
    },
  };
}

/** Returns a function that opens Review, or returns to it if it is already on the stack. */
export function useOpenReview(): () => void {
  const navigation = useAppNavigation();
  return () => {
    Keyboard.dismiss();
    navigation.navigate('Review', undefined, { pop: true });
  };
}

/** Returns a function that opens Add Food on Search, or on Barcode while the user is scanning. */
export function useAddAnotherFood(): () => void {
  const navigation = useAppNavigation();
  return () => {
    const params = navigation.getState().routes.find(({ name }) => name === 'AddFood')?.params;
    const isScanning = params !== undefined && 'tab' in params && params.tab === 'barcode';
    navigation.navigate('AddFood', { tab: isScanning ? 'barcode' : 'search' }, { pop: true });
  };
}

/** Returns a function that removes every screen of the flow. */
export function useExitMealFlow(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.pop(navigation.getState().routes.filter(isFlowRoute).length);
}

/** Asks before the flow's first screen is removed while the draft has unsaved changes. */
export function useDraftDiscardGuard(): void {
  const route = useRoute();
  const isFirstScreen = useNavigationState(
    (state) => state.routes.find(isFlowRoute)?.key === route.key,
  );
  useUnsavedDraftPrompt(mealDraftEditor, isFirstScreen);
}
