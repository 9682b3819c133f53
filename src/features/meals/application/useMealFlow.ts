import { useNavigationState, usePreventRemove, useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { useAppNavigation } from '@/shared/navigation/routes';
import { confirmDiscard } from '@/shared/navigation/useDiscardGuard';

import { closeDraft, startDraft, useMealDraftStore } from './mealDraftStore';
import type { Meal } from '../domain/meal';
import { createDraftFromMeal, createMealDraft, type MealTarget } from '../domain/mealDraft';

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
    openMealEditor(meal: Meal) {
      startDraft(createDraftFromMeal(meal));
      navigation.navigate('Review');
    },
  };
}

/** Returns a function that opens Review, or returns to it if it is already on the stack. */
export function useOpenReview(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Review', undefined, { pop: true });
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
  const isDirty = useMealDraftStore((state) => state.isDirty);
  const navigation = useAppNavigation();
  usePreventRemove(isFirstScreen && isDirty, async ({ data }) => {
    // A save closes the draft and leaves before this screen has rendered again.
    if (useMealDraftStore.getState().isDirty && !(await confirmDiscard())) return;
    closeDraft();
    navigation.dispatch(data.action);
  });
}
