import { Button } from '@/shared/ui/Button';
import { requestConfirmation } from '@/shared/ui/ConfirmDialog';

import { useFinishReview } from '../../application/useFinishReview';
import { useDeleteMeal } from '../../application/useMealMutations';

export function DeleteMealButton({ mealId }: { mealId: string }) {
  const deleteMeal = useDeleteMeal();
  const finishReview = useFinishReview();

  const confirmDelete = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this meal?',
      message: 'It will be removed from your journal.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMeal.mutate(mealId, { onSuccess: () => finishReview('Meal deleted') });
  };

  return (
    <Button
      label="Delete meal"
      variant="dangerText"
      icon="trash-can-outline"
      onPress={confirmDelete}
    />
  );
}
