import { showToast } from '@/shared/ui/Toast';

import type { DraftEditor } from './draftStore';
import type { DraftItem } from '../domain/draftItem';

/** Undo restores the item at its index, unless the draft has been saved or discarded since. */
export function removeItemWithUndo(editor: DraftEditor, item: DraftItem): void {
  const { id: draftId, items } = editor.store.getState().draft;
  const index = items.findIndex(({ key }) => key === item.key);
  editor.removeItem(item.key);
  showToast(`Removed ${item.name}`, {
    label: 'Undo',
    onPress() {
      const { draft, isDirty } = editor.store.getState();
      if (!isDirty || draft.id !== draftId) return;
      editor.updateDraft({
        items: [...draft.items.slice(0, index), item, ...draft.items.slice(index)],
      });
    },
  });
}
