import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { WeightUnit } from '@/features/preferences/domain/settings';
import { HeroCard } from '@/shared/ui/Card';
import { ChipGroup } from '@/shared/ui/Chip';
import { Quantity } from '@/shared/ui/Quantity';
import { Text } from '@/shared/ui/Text';
import { formatDate } from '@/shared/utils/formatDate';
import { useToday } from '@/shared/utils/useToday';

import { CHART_HEIGHT, TrendChart } from './TrendChart';
import { useWeightChart } from '../../application/useWeights';
import {
  formatWeight,
  formatWeightChange,
  formatWeightValue,
  type WeightEntry,
} from '../../domain/weight';
import type { ChartRange, WeightChart } from '../../domain/weightChart';

const NARROW_SCREEN_WIDTH = 360;

const getRangeOptions = (isNarrow: boolean): { value: ChartRange; label: string }[] => [
  { value: 30, label: 'Month' },
  { value: 90, label: isNarrow ? '3 mo' : '3 months' },
  { value: 365, label: 'Year' },
  { value: null, label: 'All' },
];

function describeTrend({ trend, points }: WeightChart, unit: WeightUnit): string {
  if (!trend) return points.length > 0 ? 'A trend needs entries\non two days' : '';
  const change = formatWeightChange(trend.startKg, trend.endKg, unit);
  return `Trend ${formatWeight(trend.endKg, unit)}\n${change} since ${formatDate(trend.startDate, 'short')}`;
}

interface WeightChartCardProps {
  latestEntry: WeightEntry;
  unit: WeightUnit;
}

export function WeightChartCard({ latestEntry, unit }: WeightChartCardProps) {
  const today = useToday();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const [range, setRange] = useState<ChartRange>(30);
  // After travelling west, the latest entry can be dated tomorrow.
  const endDate = latestEntry.date > today ? latestEntry.date : today;
  const { data: chart, isError } = useWeightChart(range, endDate);
  return (
    <HeroCard className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Quantity variant="display" value={formatWeightValue(latestEntry.kg, unit)} unit={unit} />
        <Text variant="caption" color="textMuted" className="ml-auto text-right">
          {chart && describeTrend(chart, unit)}
        </Text>
      </View>
      {chart && chart.points.length > 0 ? (
        <TrendChart chart={chart} unit={unit} />
      ) : (
        <View
          className="justify-center rounded-tile bg-surfaceInset p-4"
          style={{ minHeight: CHART_HEIGHT }}
        >
          <Text color="textSecondary" className="text-center">
            {isError
              ? 'Couldn’t draw the chart. Choose another range to try again.'
              : chart && 'No entries in this range. Add one, or choose a longer range.'}
          </Text>
        </View>
      )}
      <ChipGroup
        label="Chart range"
        options={getRangeOptions(isNarrow)}
        value={range}
        onChange={setRange}
        isStretched
      />
    </HeroCard>
  );
}
