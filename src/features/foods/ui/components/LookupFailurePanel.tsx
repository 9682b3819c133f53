import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { CameraBody } from '@/shared/ui/CameraLayout';
import { IconTile } from '@/shared/ui/Icon';
import { useContentBottomPadding } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

import { Viewfinder } from './Viewfinder';
import type { FailedLookup } from '../../application/useBarcodeLookup';
import { formatBarcode } from '../../domain/barcode';

const FAILURES = {
  noMatch: {
    icon: 'barcode-off',
    accent: 'yellow',
    title: 'No match',
    message: 'Add this product once and it will be found the next time you scan it.',
  },
  offline: {
    icon: 'wifi-off',
    accent: 'blue',
    title: 'Needs a connection',
    message: 'This product isn’t on your phone yet. Connect and retry, or enter it by hand.',
  },
  unavailable: {
    icon: 'cloud-alert-outline',
    accent: 'yellow',
    title: 'Couldn’t look it up',
    message: 'Check your connection and retry, or enter the product by hand.',
  },
} as const;

/** Below this window height the panel needs the whole tab. */
const MIN_DECORATED_HEIGHT = 720;

interface LookupFailurePanelProps {
  failure: FailedLookup;
  onRetry: () => void;
  onEnterManually: () => void;
  onScanLabel?: () => void;
  onScanAgain: () => void;
}

export function LookupFailurePanel({
  failure,
  onRetry,
  onEnterManually,
  onScanLabel,
  onScanAgain,
}: LookupFailurePanelProps) {
  const { icon, accent, title, message } = FAILURES[failure.reason];
  const { height, fontScale } = useWindowDimensions();
  const paddingBottom = useContentBottomPadding() - 8;
  const isDecorated = height / fontScale >= MIN_DECORATED_HEIGHT;
  const isNoMatch = failure.reason === 'noMatch';
  return (
    <CameraBody>
      {isDecorated && <Viewfinder />}
      <View className="mt-auto shrink overflow-hidden rounded-t-sheet bg-surface">
        <ScrollView bounces={false} contentContainerStyle={{ gap: 8, padding: 20, paddingBottom }}>
          <View accessible role="alert" className="items-center gap-1 pb-2">
            {isDecorated && <IconTile name={icon} accent={accent} />}
            <Text variant="title" className="text-center">
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatBarcode(failure.barcode)}
            </Text>
            <Text color="textSecondary" className="text-center">
              {message}
            </Text>
          </View>
          {!isNoMatch && <Button label="Retry" onPress={onRetry} />}
          <Button
            label="Enter manually"
            variant={isNoMatch ? 'primary' : 'secondary'}
            onPress={onEnterManually}
          />
          {isNoMatch && onScanLabel && (
            <Button
              label="Scan the label"
              variant="secondary"
              icon="creation-outline"
              onPress={onScanLabel}
            />
          )}
          <Button label="Scan again" variant="text" onPress={onScanAgain} />
        </ScrollView>
      </View>
    </CameraBody>
  );
}
