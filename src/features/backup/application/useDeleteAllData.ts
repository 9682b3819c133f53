import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useApiSession } from '@/features/subscription/application/useApiSession';
import { invalidateTables, useJournalDatabase } from '@/shared/database/journalHooks';
import { useServices } from '@/shared/services/services';
import { showToast } from '@/shared/ui/Toast';
import { resetRegisteredStores } from '@/shared/utils/storeReset';

import { deleteAllData } from '../infrastructure/deleteAllData';

const MUTATION_NAME = 'deleteAllData';

/** A request in flight, such as an Ask answer, would otherwise be stored after the deletion. */
function waitForOtherMutations(queryClient: QueryClient): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfIdle = () => {
      const pendingCount = queryClient.isMutating({
        predicate: ({ options }) => options.mutationKey?.[0] !== MUTATION_NAME,
      });
      if (pendingCount > 0) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = queryClient.getMutationCache().subscribe(resolveIfIdle);
    resolveIfIdle();
  });
}

/** On success the settings are the defaults, so the navigator returns to onboarding. */
export function useDeleteAllData() {
  const journal = useJournalDatabase();
  const services = useServices();
  const { accessStore } = useApiSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [MUTATION_NAME],
    async mutationFn() {
      await waitForOtherMutations(queryClient);
      // A persisted store writes on every change, so the resets precede the removal of its key.
      resetRegisteredStores();
      accessStore.setState(accessStore.getInitialState(), true);
      await deleteAllData(journal, services);
    },
    async onSuccess() {
      await invalidateTables(queryClient);
      queryClient.removeQueries({ type: 'inactive' });
      queryClient.getMutationCache().clear();
      showToast('All data deleted');
    },
    meta: { errorToast: false },
  });
}
