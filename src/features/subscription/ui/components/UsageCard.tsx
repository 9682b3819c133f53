import { View } from 'react-native';

import { Card } from '@/shared/ui/Card';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';

import { useUsage } from '../../application/useAccess';
import { getRemainingCount, type MeteredFeature } from '../../domain/usage';
import { formatLimitReached, formatRemainingUsage } from '../accessText';

function UsageMeter({ feature }: { feature: MeteredFeature }) {
  const usage = useUsage(feature);
  const remainingCount = getRemainingCount(usage);
  const label = formatRemainingUsage(feature, usage);
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <ProgressBar label={label} fraction={remainingCount / usage.limit} color="violet" />
      {remainingCount === 0 && usage.resetsOn && (
        <Text variant="caption" color="violetText">
          {formatLimitReached(usage.resetsOn)}
        </Text>
      )}
    </View>
  );
}

export function UsageCard() {
  return (
    <Card className="gap-4 p-4">
      <UsageMeter feature="scans" />
      <UsageMeter feature="asks" />
      <Text variant="caption" color="textMuted">
        Each one comes back 7 days after you use it. Failed attempts don’t count.
      </Text>
    </Card>
  );
}
