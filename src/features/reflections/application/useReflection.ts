import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import {
  invalidateTables,
  useJournalDatabase,
  useJournalQuery,
} from '@/shared/database/journalHooks';
import { reflections } from '@/shared/database/schema';
import { getSaveErrorMessage } from '@/shared/database/storageErrors';
import type { LocalDate } from '@/shared/utils/dates';

import type { Reflection } from '../domain/reflection';
import { readReflection, saveReflection } from '../infrastructure/reflectionQueries';

export function useReflection(date: LocalDate) {
  return useJournalQuery({
    queryKey: ['reflection', date],
    tables: [reflections],
    queryFn: (database) => readReflection(database, date),
  });
}

/**
 * Stores every change at once, so that no text is lost if the system kills the app.
 * Queries are invalidated on unmount, because refetching them on each keystroke would delay typing.
 */
export function useReflectionEditor(initialReflection: Reflection) {
  const journal = useJournalDatabase();
  const queryClient = useQueryClient();
  const [reflection, setReflection] = useState(initialReflection);
  const [saveError, setSaveError] = useState<string | null>(null);
  const latestReflection = useRef(initialReflection);
  const isSaveQueued = useRef(false);

  useEffect(() => () => void invalidateTables(queryClient, [reflections]), [queryClient]);

  const updateReflection = async (nextReflection: Reflection) => {
    setReflection(nextReflection);
    latestReflection.current = nextReflection;
    // A queued save writes the latest value, so fast typing builds no backlog on slow storage.
    if (isSaveQueued.current) return;
    isSaveQueued.current = true;
    try {
      await journal.runTransaction((database) => {
        isSaveQueued.current = false;
        return saveReflection(database, latestReflection.current);
      });
      setSaveError(null);
    } catch (error) {
      isSaveQueued.current = false;
      setSaveError(getSaveErrorMessage(error));
    }
  };
  return { reflection, saveError, updateReflection };
}
