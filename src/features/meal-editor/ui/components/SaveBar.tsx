import { useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { getNutrients, isDraftItemValid } from '@/features/meals/domain/draftItem';
import { SLOT_LABELS } from '@/features/meals/domain/meal';
import { toMeal } from '@/features/meals/domain/mealDraft';
import { sumNutrients } from '@/features/meals/domain/nutrients';
import { TotalsBar } from '@/features/meals/ui/components/TotalsBar';
import { Button } from '@/shared/ui/Button';
import { showToast } from '@/shared/ui/Toast';
import { formatGrams, formatNumber } from '@/shared/utils/formatNumber';

import { useFinishReview } from '../../application/useFinishReview';
import { useSaveMeal } from '../../application/useMealMutations';

export function SaveBar() {
  const draft = useMealDraftStore((state) => state.draft);
  const saveMeal = useSaveMeal();
  const finishReview = useFinishReview();
  const { kcal, proteinG, carbsG, fatG } = sumNutrients(draft.items.map(getNutrients));

  const saveDraft = () => {
    if (!draft.items.every(isDraftItemValid))
      return showToast('Check the marked fields, then save.');
    saveMeal.mutate(toMeal(draft), {
      onSuccess: () => finishReview(`${SLOT_LABELS[draft.slot]} saved`),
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
