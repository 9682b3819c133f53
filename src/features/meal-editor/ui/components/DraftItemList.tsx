import { useShallow } from 'zustand/react/shallow';

import {
  removeDraftItem,
  updateDraft,
  updateDraftItem,
  useMealDraftStore,
} from '@/features/meals/application/mealDraftStore';
import type { DraftItem } from '@/features/meals/domain/draftItem';
import { DraftItemCard } from '@/features/meals/ui/components/DraftItemCard';
import { showToast } from '@/shared/ui/Toast';

function removeItemWithUndo(item: DraftItem): void {
  const { id: draftId } = useMealDraftStore.getState().draft;
  removeDraftItem(item.key);
  showToast(`Removed ${item.name}`, {
    label: 'Undo',
    onPress() {
      const { draft, isDirty } = useMealDraftStore.getState();
      if (isDirty && draft.id === draftId) updateDraft({ items: [...draft.items, item] });
    },
  });
}

/** Subscribes to one item, so that typing in it renders no other row. */
function DraftItemRow({ itemKey, isOnlyItem }: { itemKey: string; isOnlyItem: boolean }) {
  const item = useMealDraftStore(({ draft }) => draft.items.find(({ key }) => key === itemKey));
  if (!item) return null;
  return (
    <DraftItemCard
      item={item}
      isInitiallyExpanded={isOnlyItem}
      onChange={updateDraftItem}
      onRemove={() => removeItemWithUndo(item)}
    />
  );
}

export function DraftItemList() {
  const itemKeys = useMealDraftStore(useShallow(({ draft }) => draft.items.map(({ key }) => key)));
  return itemKeys.map((key) => (
    <DraftItemRow key={key} itemKey={key} isOnlyItem={itemKeys.length === 1} />
  ));
}
