import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import { createContext, use } from 'react';

import type { Database, JournalDatabase } from './journalDatabase';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables?: Table[] };
    /** `errorToast: false` when the caller displays the error itself. */
    mutationMeta: { errorToast?: boolean };
  }
}

export const JournalDatabaseContext = createContext<JournalDatabase | null>(null);

export function useJournalDatabase(): JournalDatabase {
  const journal = use(JournalDatabaseContext);
  if (!journal) throw new Error('useJournalDatabase requires a JournalDatabaseContext provider');
  return journal;
}

/** Refetches the queries that read any of `tables`, or every journal query without `tables`. */
export function invalidateTables(queryClient: QueryClient, tables?: Table[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) =>
      query.meta?.tables?.some((table) => tables?.includes(table) ?? true) ?? false,
  });
}

interface JournalQueryOptions<Data> {
  queryKey: unknown[];
  /** The tables that `queryFn` reads. A mutation of any of them refetches the query. */
  tables: Table[];
  queryFn: (database: Database) => Promise<Data>;
  enabled?: boolean;
}

/** Keeps the previous key's data while a new key loads, so switching dates does not flicker. */
export function useJournalQuery<Data>({ tables, queryFn, ...options }: JournalQueryOptions<Data>) {
  const journal = useJournalDatabase();
  return useQuery({
    ...options,
    queryFn: () => journal.runQuery(queryFn),
    meta: { tables },
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}

interface JournalMutationOptions<Input, Result> {
  /** The tables that `mutationFn` writes. */
  tables: Table[];
  mutationFn: (database: Database, input: Input) => Promise<Result>;
  errorToast?: boolean;
}

/** Runs `mutationFn` in one transaction. A failure rolls it back and shows a toast. */
export function useJournalMutation<Input = void, Result = void>({
  tables,
  mutationFn,
  errorToast,
}: JournalMutationOptions<Input, Result>) {
  const journal = useJournalDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => journal.runTransaction((database) => mutationFn(database, input)),
    onSuccess: () => invalidateTables(queryClient, tables),
    meta: { errorToast },
  });
}
