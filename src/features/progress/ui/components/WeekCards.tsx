import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MacroTiles } from '@/features/meals/ui/components/MacroTiles';
import { useAppNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';
import { formatNumber } from '@/shared/utils/formatNumber';
import { useToday } from '@/shared/utils/useToday';

import { WeekChart } from './WeekChart';
import type { WeekAverages, WeekDay } from '../../domain/weekSummary';

interface TitledCardProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

function TitledCard({ title, detail, children }: TitledCardProps) {
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {detail ? <Text color="textMuted">{detail}</Text> : null}
      </View>
      {children}
    </Card>
  );
}

export function CaloriesCard({ days, averages }: { days: WeekDay[]; averages: WeekAverages }) {
  const { totals, targets, dates } = averages;
  const targetText = targets.kcal === null ? '' : ` of ${formatNumber(targets.kcal)}`;
  const detail = `${formatNumber(totals.kcal)}${targetText} kcal a day`;
  const chartDays = days.map((day) => ({
    date: day.date,
    value: day.totals?.kcal ?? null,
    target: day.targets.kcalTarget,
    isFaded: !dates.includes(day.date),
  }));
  const hasExcludedDay = chartDays.some((day) => day.isFaded && day.value !== null);
  return (
    <TitledCard title="Calories" detail={detail}>
      <WeekChart
        label={`Calories by day: ${detail}`}
        unit="kcal"
        color="primary"
        days={chartDays}
      />
      {hasExcludedDay && (
        <Text variant="caption" color="textMuted" className="pt-1">
          A day joins the average once it is over.
        </Text>
      )}
    </TitledCard>
  );
}

export function MacrosCard({ averages }: { averages: WeekAverages }) {
  return (
    <TitledCard title="Average macros">
      <MacroTiles grams={averages.totals} targetGrams={averages.targets} />
    </TitledCard>
  );
}

export function WaterChartCard({ days, totalMl }: { days: WeekDay[]; totalMl: number }) {
  const today = useToday();
  const detail = `${formatNumber(totalMl)} ml in total`;
  const chartDays = days.map(({ date, waterMl, targets }) => ({
    date,
    value: waterMl === 0 ? null : waterMl,
    target: targets.waterTargetMl,
    isFaded: date >= today,
  }));
  return (
    <TitledCard title="Water" detail={detail}>
      <WeekChart label={`Water by day: ${detail}`} unit="ml" color="cyan" days={chartDays} />
    </TitledCard>
  );
}

export function NoMealsCard({ days }: { days: WeekDay[] }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const date = days.findLast((day) => day.date <= today)?.date ?? today;
  return (
    <Card className="p-4">
      <StateView
        icon="chart-bar"
        title="No meals logged"
        message="Averages appear once a day has a meal."
      >
        <Button
          label="Log a meal"
          variant="secondary"
          onPress={() => navigation.navigate('Day', { date })}
        />
      </StateView>
    </Card>
  );
}
