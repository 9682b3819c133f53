import { closeDraft } from '@/features/meals/application/mealDraftStore';
import { useExitMealFlow } from '@/features/meals/application/useMealFlow';
import { useRemoveUnreferencedPhotos } from '@/features/meals/application/usePhotoCleanup';
import { showToast } from '@/shared/ui/Toast';
import { triggerHaptic } from '@/shared/utils/haptics';

/** Returns a function that closes the draft, confirms with `message` and leaves the flow. */
export function useFinishReview(): (message: string) => void {
  const exitMealFlow = useExitMealFlow();
  const removeUnreferencedPhotos = useRemoveUnreferencedPhotos();
  return (message) => {
    closeDraft();
    exitMealFlow();
    removeUnreferencedPhotos();
    triggerHaptic();
    showToast(message);
  };
}
