import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { Card } from './Card';
import { SkeletonRows } from './SkeletonRows';
import { StateView } from './StateView';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeletonRowCount?: number;
  children: (data: Data) => ReactNode;
}

/** Renders a journal query's loading and error states, then its data. */
export function QueryView<Data>({ query, skeletonRowCount, children }: QueryViewProps<Data>) {
  if (query.isPending) return <SkeletonRows rowCount={skeletonRowCount} />;
  if (!query.isError) return children(query.data);
  return (
    <Card className="p-4">
      <StateView
        icon="alert-circle-outline"
        accent="yellow"
        title="Couldn’t load this"
        message="Nothing in your journal has changed."
      >
        <Button label="Retry" variant="secondary" onPress={query.refetch} />
      </StateView>
    </Card>
  );
}
