import { createDraftStore } from './draftStore';
import { createItemDraft } from '../domain/itemDraft';
import type { SavedMealDraft } from '../domain/savedMealDraft';

export function createBlankSavedMealDraft(id: string): SavedMealDraft {
  return {
    ...createItemDraft({ id, photoUri: null, items: [] }),
    isExisting: false,
    name: '',
    servingsText: '1',
  };
}

/** Belongs to this feature because the photo cleanup must keep the photo of an unsaved draft. */
export const savedMealDraftEditor = createDraftStore(
  'savedMealDraft',
  createBlankSavedMealDraft(''),
);

export const useSavedMealDraftStore = savedMealDraftEditor.store;
