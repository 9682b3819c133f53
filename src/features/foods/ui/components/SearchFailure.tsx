import { View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { StateView } from '@/shared/ui/StateView';

import type { CatalogSearch } from '../../application/useCatalogSearch';

const FAILURES = {
  offline: {
    icon: 'wifi-off',
    accent: 'blue',
    title: 'Search needs a connection',
    message: 'Your recent foods and manual entry still work.',
  },
  error: {
    icon: 'cloud-alert-outline',
    accent: 'yellow',
    title: 'Search isn’t answering',
    message: 'Try again in a moment.',
  },
} as const;

interface SearchFailureProps {
  status: keyof typeof FAILURES;
  /** True when foods are listed below, which leaves room for a banner only. */
  isCompact: boolean;
  onRetry: CatalogSearch['retry'];
  onEnterManually: () => void;
}

export function SearchFailure({ status, isCompact, onRetry, onEnterManually }: SearchFailureProps) {
  const { message, ...heading } = FAILURES[status];
  if (isCompact) {
    return (
      <Card className="px-3">
        <ListRow {...heading} subtitle={message} />
        <View className="-mt-2 flex-row flex-wrap justify-end">
          {status === 'error' && <Button label="Retry" variant="text" onPress={onRetry} />}
          <Button label="Enter manually" variant="text" onPress={onEnterManually} />
        </View>
      </Card>
    );
  }
  return (
    <StateView {...heading} message={message}>
      {status === 'error' && <Button label="Retry" onPress={onRetry} />}
      <Button label="Enter manually" variant="secondary" onPress={onEnterManually} />
    </StateView>
  );
}
