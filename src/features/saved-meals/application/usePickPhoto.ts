import { useMutation } from '@tanstack/react-query';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { savedMealDraftEditor } from '@/features/meals/application/savedMealDraftStore';
import { getSaveErrorMessage, isDiskFullError } from '@/shared/database/storageErrors';
import { useStorePhoto } from '@/shared/services/useStorePhoto';
import { showToast } from '@/shared/ui/Toast';

/** Opens the system photo picker, which needs no permission, and attaches the choice to the draft. */
export function usePickPhoto() {
  const storePhoto = useStorePhoto();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      return assets?.[0] ? storePhoto(assets[0].uri) : null;
    },
    onError: (error) =>
      showToast(
        isDiskFullError(error)
          ? getSaveErrorMessage(error)
          : 'Couldn’t open that photo. Try another.',
      ),
    meta: { errorToast: false },
  });
  // A callback passed to `mutate` is skipped after unmount, so a closed draft stays closed.
  const pickPhoto = () =>
    mutate(undefined, {
      onSuccess(photoUri) {
        if (photoUri) savedMealDraftEditor.updateDraft({ photoUri });
      },
    });
  return { pickPhoto, isPending };
}
