import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { showToast } from '@/shared/ui/Toast';
import { triggerHaptic } from '@/shared/utils/haptics';
import { resizePhoto } from '@/shared/utils/resizePhoto';

import { updateScanInput } from './scanInputStore';
import { UPLOAD_PHOTO_SIZES, type PhotoScanKind } from '../domain/scanInput';

/** A camera that has just started, or restarted after a resume, rejects a capture for a moment. */
const CAPTURE_RETRY = { retry: 8, retryDelay: 250 };

/** Makes a resized copy of a camera or library photo the input of `kind`. */
export function useSelectPhoto(kind: PhotoScanKind) {
  const resizeOriginal = (uri: string | undefined) =>
    uri ? resizePhoto(uri, UPLOAD_PHOTO_SIZES[kind]) : null;
  const createCallbacks = (errorMessage: string) => ({
    onSuccess(photoUri: string | null) {
      if (photoUri) updateScanInput(kind, { photoUri });
    },
    onError: () => showToast(errorMessage),
  });

  const capture = useMutation({
    mutationFn: async (camera: CameraView | null) =>
      resizeOriginal((await camera?.takePictureAsync())?.uri),
    meta: { errorToast: false },
    ...CAPTURE_RETRY,
  });
  // The system picker needs no permission.
  const pick = useMutation({
    mutationFn: async () =>
      resizeOriginal((await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri),
    meta: { errorToast: false },
  });

  return {
    isPending: capture.isPending || pick.isPending,
    takePhoto(camera: CameraView | null) {
      triggerHaptic();
      capture.mutate(camera, createCallbacks('Couldn’t take the photo. Please try again.'));
    },
    pickPhoto() {
      pick.mutate(undefined, createCallbacks('Couldn’t open that photo. Try another.'));
    },
  };
}
