import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useJournalDatabase } from '@/shared/database/journalHooks';
import { useServices } from '@/shared/services/services';

import { useMealDraftStore } from './mealDraftStore';
import { useSavedMealDraftStore } from './savedMealDraftStore';
import { removeUnreferencedPhotos } from '../infrastructure/photoCleanup';

/** A failure is not displayed, because the next start repeats the cleanup. */
export function useRemoveUnreferencedPhotos(): () => void {
  const journal = useJournalDatabase();
  const { photos } = useServices();
  return useMutation({
    mutationFn: () =>
      journal.runQuery((database) => {
        const draftPhotoNames = [useMealDraftStore.getState(), useSavedMealDraftStore.getState()]
          .filter(({ isDirty }) => isDirty)
          .map(({ draft }) => draft.photoUri);
        return removeUnreferencedPhotos(database, photos, ...draftPhotoNames);
      }),
    meta: { errorToast: false },
  }).mutate;
}

export function useRemoveUnreferencedPhotosAtStart(): void {
  const removePhotos = useRemoveUnreferencedPhotos();
  useEffect(() => removePhotos(), [removePhotos]);
}
