import { useRemoveUnreferencedPhotos } from '@/features/meals/application/usePhotoCleanup';
import { Button } from '@/shared/ui/Button';
import { requestConfirmation } from '@/shared/ui/ConfirmDialog';
import { Sheet } from '@/shared/ui/Sheet';
import { showToast } from '@/shared/ui/Toast';

import { useDeleteSavedMeal } from '../../application/useSavedMeals';
import type { SavedMeal } from '../../domain/savedMeal';

interface SavedMealMenuProps {
  savedMeal: SavedMeal;
  onEdit: () => void;
  onClose: () => void;
}

export function SavedMealMenu({ savedMeal, onEdit, onClose }: SavedMealMenuProps) {
  const deleteSavedMeal = useDeleteSavedMeal();
  const removeUnreferencedPhotos = useRemoveUnreferencedPhotos();

  const confirmDelete = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this saved meal?',
      message: 'Days on which you logged it stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteSavedMeal.mutate(savedMeal.id, {
      onSuccess() {
        removeUnreferencedPhotos();
        onClose();
        showToast('Saved meal deleted');
      },
    });
  };

  return (
    <Sheet
      title={savedMeal.name}
      subtitle={savedMeal.items.map(({ name }) => name).join(' · ')}
      onClose={onClose}
    >
      <Button
        label="Edit"
        variant="secondary"
        icon="pencil-outline"
        onPress={() => {
          onClose();
          onEdit();
        }}
      />
      <Button
        label="Delete saved meal"
        variant="dangerText"
        icon="trash-can-outline"
        onPress={confirmDelete}
      />
    </Sheet>
  );
}
