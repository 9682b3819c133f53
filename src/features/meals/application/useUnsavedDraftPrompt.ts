import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';

import { confirmDiscard } from '@/shared/navigation/useDiscardGuard';

import type { DraftEditor } from './draftStore';
import { useRemoveUnreferencedPhotos } from './usePhotoCleanup';

/** Asks before the screen is removed while the draft is dirty, then discards the draft. */
export function useUnsavedDraftPrompt(editor: DraftEditor, isEnabled = true): void {
  const navigation = useNavigation();
  const removeUnreferencedPhotos = useRemoveUnreferencedPhotos();
  const isDirty = useStore(editor.store, (state) => state.isDirty);
  usePreventRemove(isEnabled && isDirty, async ({ data }) => {
    // A save closes the draft and leaves before this screen has rendered again.
    if (editor.store.getState().isDirty) {
      if (!(await confirmDiscard())) return;
      editor.closeDraft();
      removeUnreferencedPhotos();
    }
    navigation.dispatch(data.action);
  });
}
