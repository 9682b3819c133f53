import { createBlankDraftItem, createDraftItem, toFoodItem, type DraftItem } from './draftItem';
import type { FoodItem } from './foodItem';

/** What the draft of a meal and the draft of a saved meal have in common. */
export interface ItemDraft {
  id: string;
  photoUri: string | null;
  items: DraftItem[];
  /** The Manual tab's form, which is not one of `items` yet. */
  manualItem: DraftItem;
}

interface ItemRecord {
  id: string;
  photoUri: string | null;
  items: FoodItem[];
}

export function createItemDraft({ id, photoUri, items }: ItemRecord): ItemDraft {
  return {
    id,
    photoUri,
    items: items.map((item, index) => createDraftItem(String(index), item)),
    manualItem: createBlankDraftItem('manual'),
  };
}

/** The packaged products that the user entered or corrected. Throws unless every item is valid. */
export function getUserProducts({ items }: ItemDraft): FoodItem[] {
  return items.filter((item) => item.barcode !== null && item.hasUserValues).map(toFoodItem);
}
