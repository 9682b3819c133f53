import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { showToast } from '@/shared/ui/Toast';
import { triggerHaptic } from '@/shared/utils/haptics';
import { resizePhoto } from '@/shared/utils/resizePhoto';

import { updateScanInput } from './scanInputStore';
import { UPLOAD_PHOTO_SIZES, type PhotoScanKind } from '../domain/scanInput';

/** Resolves to the URI of the original, or to undefined when the user cancels. */
type PhotoSource = () => Promise<string | undefined>;

/** Makes a resized copy of a camera or library photo the input of `kind`. */
export function useSelectPhoto(kind: PhotoScanKind) {
  const { mutate, isPending } = useMutation({
    async mutationFn(getOriginalUri: PhotoSource) {
      const originalUri = await getOriginalUri();
      return originalUri ? resizePhoto(originalUri, UPLOAD_PHOTO_SIZES[kind]) : null;
    },
    meta: { errorToast: false },
  });

  const selectPhoto = (source: PhotoSource, errorMessage: string) =>
    mutate(source, {
      onSuccess(photoUri) {
        if (photoUri) updateScanInput(kind, { photoUri });
      },
      onError: () => showToast(errorMessage),
    });

  return {
    isPending,
    takePhoto(camera: CameraView | null) {
      triggerHaptic();
      selectPhoto(
        async () => (await camera?.takePictureAsync())?.uri,
        'Couldn’t take the photo. Please try again.',
      );
    },
    /** The system picker needs no permission. */
    pickPhoto() {
      selectPhoto(
        async () => (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri,
        'Couldn’t open that photo. Try another.',
      );
    },
  };
}
