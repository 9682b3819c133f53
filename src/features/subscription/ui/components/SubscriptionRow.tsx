import { useAppNavigation } from '@/shared/navigation/routes';
import { ListRow } from '@/shared/ui/ListRow';

import { useAccess } from '../../application/useAccess';
import { formatAccessSummary } from '../accessText';

export function SubscriptionRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="star-four-points-outline"
      accent="yellow"
      title="Subscription"
      subtitle={formatAccessSummary(useAccess())}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
