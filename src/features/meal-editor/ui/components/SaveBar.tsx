import { useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { getNutrients } from '@/features/meals/domain/draftItem';
import { SLOT_LABELS } from '@/features/meals/domain/meal';
import { sumNutrients } from '@/features/meals/domain/nutrients';
import { TotalsBar } from '@/features/meals/ui/components/TotalsBar';
import { Button } from '@/shared/ui/Button';
import { showToast } from '@/shared/ui/Toast';
import { getToday } from '@/shared/utils/dates';
import { formatDate } from '@/shared/utils/formatDate';
import { formatGrams, formatNumber } from '@/shared/utils/formatNumber';

import { useFinishReview } from '../../application/useFinishReview';
import { useSaveMeal } from '../../application/useMealMutations';
import { parseReviewedMeal } from '../../domain/reviewedMeal';

export function SaveBar() {
  const draft = useMealDraftStore((state) => state.draft);
  const saveMeal = useSaveMeal();
  const finishReview = useFinishReview();
  const { kcal, proteinG, carbsG, fatG } = sumNutrients(draft.items.map(getNutrients));

  const saveDraft = () => {
    const reviewedMeal = parseReviewedMeal(draft);
    if (!reviewedMeal) return showToast('Check the marked fields, then save.');
    const dateSuffix = draft.date === getToday() ? '' : ` to ${formatDate(draft.date, 'medium')}`;
    saveMeal.mutate(reviewedMeal, {
      onSuccess: () => finishReview(`${SLOT_LABELS[draft.slot]} saved${dateSuffix}`),
    });
  };

  return (
    <TotalsBar
      title={`${formatNumber(kcal)} kcal`}
      detail={`P ${formatGrams(proteinG)} · C ${formatGrams(carbsG)} · F ${formatGrams(fatG)}`}
    >
      <Button
        label={`Save ${draft.slot}`}
        isDisabled={draft.items.length === 0}
        isLoading={saveMeal.isPending}
        onPress={saveDraft}
      />
    </TotalsBar>
  );
}
