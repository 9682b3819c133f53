import { memo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { showToast } from '@/shared/ui/Toast';

import { DraftItemCard } from './DraftItemCard';
import type { DraftEditor } from '../../application/draftStore';
import type { DraftItem } from '../../domain/draftItem';

function removeItemWithUndo(editor: DraftEditor, item: DraftItem): void {
  const { id: draftId } = editor.store.getState().draft;
  editor.removeItem(item.key);
  showToast(`Removed ${item.name}`, {
    label: 'Undo',
    onPress() {
      const { draft, isDirty } = editor.store.getState();
      if (isDirty && draft.id === draftId) editor.updateDraft({ items: [...draft.items, item] });
    },
  });
}

interface DraftItemRowProps {
  editor: DraftEditor;
  itemKey: string;
  isOnlyItem: boolean;
}

/** Subscribes to one item, so that typing in it renders no other row. */
const DraftItemRow = memo(function DraftItemRow({
  editor,
  itemKey,
  isOnlyItem,
}: DraftItemRowProps) {
  const item = useStore(editor.store, ({ draft }) =>
    draft.items.find(({ key }) => key === itemKey),
  );
  if (!item) return null;
  return (
    <DraftItemCard
      item={item}
      isInitiallyExpanded={isOnlyItem}
      onChange={editor.updateItem}
      onRemove={() => removeItemWithUndo(editor, item)}
    />
  );
});

export function DraftItemList({ editor }: { editor: DraftEditor }) {
  const itemKeys = useStore(
    editor.store,
    useShallow(({ draft }) => draft.items.map(({ key }) => key)),
  );
  return itemKeys.map((key) => (
    <DraftItemRow key={key} editor={editor} itemKey={key} isOnlyItem={itemKeys.length === 1} />
  ));
}
