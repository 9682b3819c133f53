import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import {
  addDraftItems,
  updateDraft,
  useMealDraftStore,
} from '@/features/meals/application/mealDraftStore';
import { useOpenReview } from '@/features/meals/application/useMealFlow';
import { useApiSession } from '@/features/subscription/application/useApiSession';
import { getFailureCode } from '@/shared/api/aiRequests';
import { useServices } from '@/shared/services/services';
import { useStorePhoto } from '@/shared/services/useStorePhoto';
import { showToast } from '@/shared/ui/Toast';
import { triggerHaptic } from '@/shared/utils/haptics';

import { updateScanInput, useScanInput } from './scanInputStore';
import { EMPTY_SCAN_INPUT, MEAL_SOURCE_BY_KIND, type ScanKind } from '../domain/scanInput';
import { toEstimatedItem, toLabelItem } from '../domain/scanItem';
import { requestScan } from '../infrastructure/scanApi';

export type Scan = ReturnType<typeof useScan>;

function hasMealPhoto(): boolean {
  const { draft } = useMealDraftStore.getState();
  return draft.photoUri !== null && draft.items.length > 0;
}

/**
 * Sends the input of `kind`, adds the result to the meal draft and opens Review. Unmounting aborts
 * the request. A label's item gets `barcode`.
 */
export function useScan(kind: ScanKind, barcode: string | null = null) {
  const input = useScanInput(kind);
  const session = useApiSession();
  const { files } = useServices();
  const storePhoto = useStorePhoto();
  const openReview = useOpenReview();
  const activeRequest = useRef<AbortController | null>(null);

  async function storeMealPhoto(): Promise<string | null> {
    if (kind !== 'meal' || !input.photoUri || hasMealPhoto()) return null;
    // The estimate has used quota, so a storage failure must not discard it.
    return storePhoto(input.photoUri).catch(() => {
      showToast('The photo couldn’t be kept with this meal.');
      return null;
    });
  }

  const mutation = useMutation({
    async mutationFn(signal: AbortSignal) {
      const photo = input.photoUri ? await files.openLocalFile(input.photoUri) : null;
      const response = await requestScan(session, { kind, text: input.text, photo }, signal);
      const items = response.items.map((item) =>
        kind === 'label' ? toLabelItem(item, input.text, barcode) : toEstimatedItem(item),
      );
      return { items, unmatchedTexts: response.unmatchedText, photoUri: await storeMealPhoto() };
    },
    meta: { errorToast: false },
  });

  useEffect(() => () => activeRequest.current?.abort(), []);

  function startScan(): void {
    if (activeRequest.current) return;
    activeRequest.current = new AbortController();
    Keyboard.dismiss();
    // Callbacks passed to `mutate` are skipped after `reset` and after unmount.
    mutation.mutate(activeRequest.current.signal, {
      onSuccess({ items, unmatchedTexts, photoUri }) {
        const { draft } = useMealDraftStore.getState();
        addDraftItems(items, MEAL_SOURCE_BY_KIND[kind]);
        updateDraft({
          unmatchedTexts: [...new Set([...draft.unmatchedTexts, ...unmatchedTexts])],
          photoUri: photoUri ?? draft.photoUri,
        });
        updateScanInput(kind, EMPTY_SCAN_INPUT);
        triggerHaptic();
        openReview();
      },
      onSettled() {
        activeRequest.current = null;
      },
    });
  }

  /** Cancels the request or dismisses its failure. The input is kept. */
  function resetScan(): void {
    activeRequest.current?.abort();
    activeRequest.current = null;
    mutation.reset();
  }

  return {
    kind,
    input,
    isPending: mutation.isPending,
    failureCode: mutation.isError ? getFailureCode(mutation.error) : null,
    startScan,
    resetScan,
  };
}
