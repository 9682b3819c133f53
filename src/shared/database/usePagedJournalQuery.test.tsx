import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createQueryClient } from '@/app/createQueryClient';
import { advanceTime } from '@dev/testing/renderApp';
import { createTestJournal } from '@dev/testing/sqlJsConnection';

import { JournalDatabaseContext } from './journalHooks';
import { usePagedJournalQuery } from './usePagedJournalQuery';

test('loadMore reads one more page until the rows end', async () => {
  const journal = await createTestJournal();
  jest.useFakeTimers();
  const queryClient = createQueryClient();
  const limits: number[] = [];
  const queryFn = async (_database: unknown, limit: number) => {
    limits.push(limit);
    return Array.from({ length: Math.min(limit, 150) });
  };
  const { result } = renderHook(
    () => usePagedJournalQuery({ queryKey: ['rows'], tables: [], queryFn }),
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>
          <JournalDatabaseContext value={journal}>{children}</JournalDatabaseContext>
        </QueryClientProvider>
      ),
    },
  );
  await advanceTime();

  for (let callCount = 0; callCount < 3; callCount++) {
    act(() => result.current.loadMore());
    await advanceTime();
  }

  expect(limits).toEqual([100, 200]);
  expect(result.current.query.data).toHaveLength(150);
});
