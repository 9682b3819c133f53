import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import type { FoodItem } from '@/features/meals/domain/foodItem';
import { useApiClient } from '@/shared/api/apiClient';
import { useJournalDatabase } from '@/shared/database/journalHooks';
import { useServices } from '@/shared/services/services';
import { triggerHaptic } from '@/shared/utils/haptics';

import { lookUpProduct, type LookupFailure } from '../infrastructure/productLookup';

export interface FailedLookup {
  barcode: string;
  reason: LookupFailure;
}

/** Runs one lookup, then ignores further codes until `resetLookup` or the screen's next focus. */
export function useBarcodeLookup(onFound: (item: FoodItem) => void) {
  const journal = useJournalDatabase();
  const client = useApiClient();
  const { network } = useServices();
  // A ref, because the camera can emit many events before the next render.
  const isLocked = useRef(false);
  const {
    mutate,
    reset,
    data,
    variables: barcode,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (key: string) =>
      lookUpProduct({ journal, client, isOnline: network.isOnline() }, key),
    meta: { errorToast: false },
  });

  const resetLookup = useCallback(() => {
    isLocked.current = false;
    reset();
  }, [reset]);
  useFocusEffect(resetLookup);

  const startLookup = (key: string) => {
    if (isLocked.current) return;
    isLocked.current = true;
    triggerHaptic();
    mutate(key, {
      onSuccess(result) {
        if (result.status === 'found') onFound(result.item);
      },
    });
  };

  const status = isError ? 'unavailable' : data?.status;
  const failure: FailedLookup | null =
    barcode && status && status !== 'found' ? { barcode, reason: status } : null;
  return { startLookup, resetLookup, isPending, failure };
}
