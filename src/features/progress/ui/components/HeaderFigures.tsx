import { View } from 'react-native';

import { useSettings } from '@/features/preferences/application/useSettings';
import {
  formatWeight,
  formatWeightChange,
  formatWeightValue,
} from '@/features/weight/domain/weight';
import { Text } from '@/shared/ui/Text';
import { TileRow } from '@/shared/ui/TileRow';
import { formatNumber } from '@/shared/utils/formatNumber';
import { useToday } from '@/shared/utils/useToday';

import { formatAveragedDays } from '../../domain/formatWeek';
import type { WeekSummary } from '../../domain/weekSummary';

function HeaderFigure({ title, value, detail }: { title: string; value?: string; detail: string }) {
  return (
    <View accessible className="grow rounded-card bg-headerOverlay px-3.5 py-2.5">
      <Text variant="caption" color="onHeader">
        {title}
      </Text>
      <Text variant="title" color="onHeader" numberOfLines={1} adjustsFontSizeToFit>
        {value ?? '–'}
      </Text>
      <Text variant="caption" color="onHeader">
        {detail}
      </Text>
    </View>
  );
}

export function HeaderFigures({ summary: { averages, weightChange } }: { summary: WeekSummary }) {
  const { weightUnit } = useSettings();
  const today = useToday();
  const averageFigure = averages && {
    value: formatNumber(averages.totals.kcal),
    detail: `kcal ${formatAveragedDays(averages.dates, today)}`,
  };
  const weightFigure = weightChange && {
    value: formatWeightChange(weightChange.startKg, weightChange.endKg, weightUnit),
    detail: `${formatWeightValue(weightChange.startKg, weightUnit)} to ${formatWeight(weightChange.endKg, weightUnit)}`,
  };
  return (
    <TileRow>
      <HeaderFigure title="Daily average" detail="Needs a meal" {...averageFigure} />
      <HeaderFigure title="Weight change" detail="Needs 2 entries" {...weightFigure} />
    </TileRow>
  );
}
