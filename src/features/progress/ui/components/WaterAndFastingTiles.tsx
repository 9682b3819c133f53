import { millisecondsInHour } from 'date-fns/constants';
import { View } from 'react-native';

import { formatDuration } from '@/features/fasting/domain/formatFast';
import type { Accent } from '@/shared/styles/colors';
import { Card } from '@/shared/ui/Card';
import { IconTile, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { TileRow } from '@/shared/ui/TileRow';
import { formatCount, formatNumber } from '@/shared/utils/formatNumber';

import type { WeekSummary } from '../../domain/weekSummary';

interface SummaryTileProps {
  icon: IconName;
  accent: Accent;
  value: string;
  detail: string;
}

function SummaryTile({ icon, accent, value, detail }: SummaryTileProps) {
  return (
    <Card className="grow gap-2 p-3.5">
      <IconTile name={icon} accent={accent} />
      <View accessible>
        <Text variant="heading">{value}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

function describeWater({ totalMl, targetMetDayCount }: WeekSummary['water']) {
  return targetMetDayCount === null
    ? { value: `${formatNumber(totalMl)} ml`, detail: 'Water, with no target set' }
    : { value: formatCount(targetMetDayCount, 'day'), detail: 'Water target met' };
}

function describeFasting({ durationMs, fastCount }: WeekSummary['fasting']) {
  if (fastCount === 0) return { value: '0 hours', detail: 'No fasts' };
  const hours = durationMs / millisecondsInHour;
  return {
    value: hours < 1 ? formatDuration(durationMs) : formatCount(Math.round(hours), 'hour'),
    detail: `Over ${formatCount(fastCount, 'fast')}`,
  };
}

export function WaterAndFastingTiles({ summary }: { summary: WeekSummary }) {
  return (
    <TileRow>
      <SummaryTile icon="water-outline" accent="cyan" {...describeWater(summary.water)} />
      <SummaryTile icon="timer-sand" accent="violet" {...describeFasting(summary.fasting)} />
    </TileRow>
  );
}
