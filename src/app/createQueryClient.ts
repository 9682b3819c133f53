import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getSaveErrorMessage } from '@/shared/database/storageErrors';
import { showToast } from '@/shared/ui/Toast';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The default network mode would pause reads and writes of the local database while offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (mutation.meta?.errorToast !== false) showToast(getSaveErrorMessage(error));
      },
    }),
  });
}
