import type { ScreenProps } from '@/shared/navigation/routes';
import { Header } from '@/shared/ui/Header';
import { QueryView } from '@/shared/ui/QueryView';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { SkeletonRows } from '@/shared/ui/SkeletonRows';
import { formatDate } from '@/shared/utils/formatDate';

import { useReflection } from '../../application/useReflection';
import { ReflectionEditor } from '../components/ReflectionEditor';

export function ReflectionScreen({ route }: ScreenProps<'Reflection'>) {
  const { date } = route.params;
  const query = useReflection(date);
  // An editor initialized from stale cached data would overwrite the stored text.
  const isCurrent = query.isSuccess && !query.isFetching;
  return (
    <Screen>
      <Header title="Reflection" subtitle={formatDate(date, 'long')} hasBackButton />
      {isCurrent ? (
        <ReflectionEditor key={date} initialReflection={query.data} />
      ) : (
        <ScrollBody>
          <QueryView query={query}>{() => <SkeletonRows />}</QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}
