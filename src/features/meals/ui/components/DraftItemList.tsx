import { memo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { DraftItemCard } from './DraftItemCard';
import type { DraftEditor } from '../../application/draftStore';
import { removeItemWithUndo } from '../../application/removeItemWithUndo';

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
