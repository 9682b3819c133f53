import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { updateDraft, useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { registerStoreReset } from '@/shared/utils/storeReset';

import { EMPTY_SCAN_INPUT, type ScanInput, type ScanKind } from '../domain/scanInput';

type ScanInputs = Record<ScanKind, ScanInput>;

const EMPTY_INPUTS: ScanInputs = {
  describe: EMPTY_SCAN_INPUT,
  meal: EMPTY_SCAN_INPUT,
  label: EMPTY_SCAN_INPUT,
};

/** Lives as long as the meal draft has unsaved changes, because Add Food unmounts hidden tabs. */
const useScanInputStore = create<ScanInputs>()(
  persist(() => EMPTY_INPUTS, {
    name: 'scanInputs',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // The system can delete a cached photo while the app is not running.
    partialize: ({ describe }) => ({ describe }),
  }),
);

registerStoreReset(useScanInputStore);

useMealDraftStore.subscribe((state, previousState) => {
  if (previousState.isDirty && !state.isDirty) useScanInputStore.setState(EMPTY_INPUTS);
});

export function useScanInput(kind: ScanKind): ScanInput {
  return useScanInputStore((inputs) => inputs[kind]);
}

/** Also marks the meal draft as changed, so that closing Add Food asks first. */
export function updateScanInput(kind: ScanKind, changes: Partial<ScanInput>): void {
  if (!useMealDraftStore.getState().isDirty) updateDraft({});
  useScanInputStore.setState((inputs) => ({ [kind]: { ...inputs[kind], ...changes } }));
}
