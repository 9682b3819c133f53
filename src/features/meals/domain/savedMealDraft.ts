import type { ItemDraft } from './itemDraft';

export interface SavedMealDraft extends ItemDraft {
  /** True when `id` is that of a stored saved meal. */
  isExisting: boolean;
  name: string;
  /** The number of servings that `items` make, as typed. */
  servingsText: string;
}
