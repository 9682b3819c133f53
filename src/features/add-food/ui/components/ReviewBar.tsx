import { useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { useOpenReview } from '@/features/meals/application/useMealFlow';
import { getNutrients } from '@/features/meals/domain/draftItem';
import { sumNutrients } from '@/features/meals/domain/nutrients';
import { TotalsBar } from '@/features/meals/ui/components/TotalsBar';
import { Button } from '@/shared/ui/Button';
import { formatCount, formatNumber } from '@/shared/utils/formatNumber';

export function ReviewBar() {
  const items = useMealDraftStore(({ draft }) => draft.items);
  const openReview = useOpenReview();
  const { kcal } = sumNutrients(items.map(getNutrients));
  return (
    <TotalsBar title={formatCount(items.length, 'food')} detail={`${formatNumber(kcal)} kcal`}>
      <Button label="Review" onPress={openReview} />
    </TotalsBar>
  );
}
