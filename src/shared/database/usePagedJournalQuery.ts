import type { Table } from 'drizzle-orm';
import { useState } from 'react';

import type { Database } from './journalDatabase';
import { useJournalQuery } from './journalHooks';

const PAGE_SIZE = 100;

interface PagedQueryOptions<Row> {
  queryKey: unknown[];
  tables: Table[];
  queryFn: (database: Database, limit: number) => Promise<Row[]>;
}

/** Reads the first rows of a list, and a page more after each `loadMore`. */
export function usePagedJournalQuery<Row>({ queryKey, tables, queryFn }: PagedQueryOptions<Row>) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useJournalQuery({
    queryKey: [...queryKey, limit],
    tables,
    queryFn: (database) => queryFn(database, limit),
  });
  const loadMore = () => {
    if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
  };
  return { query, loadMore };
}
