import { useEffect } from 'react';

import type { DraftEditor } from '@/features/meals/application/draftStore';
import { useAppNavigation, type AddFoodParams } from '@/shared/navigation/routes';

/**
 * An unmatched barcode belongs to one food. This clears the route's `barcode` when a food is added
 * to the draft, or when a tab other than Manual and Label is selected.
 */
export function useClearStaleBarcode(editor: DraftEditor, { tab, barcode }: AddFoodParams): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (barcode === undefined) return;
    const clearBarcode = () => navigation.setParams({ barcode: undefined });
    if (tab !== 'manual' && tab !== 'label') return clearBarcode();
    return editor.store.subscribe((state, previousState) => {
      if (state.draft.items.length > previousState.draft.items.length) clearBarcode();
    });
  }, [barcode, editor, navigation, tab]);
}
