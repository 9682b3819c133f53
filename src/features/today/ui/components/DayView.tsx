import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FastingTile } from '@/features/fasting/ui/components/FastingTile';
import { MEAL_SLOTS } from '@/features/meals/domain/meal';
import { ReflectionCard } from '@/features/reflections/ui/components/ReflectionCard';
import { WaterCard } from '@/features/water/ui/components/WaterCard';
import { WeightTile } from '@/features/weight/ui/components/WeightTile';
import { HeaderDateButton } from '@/shared/ui/HeaderDateButton';
import { HeroScreen } from '@/shared/ui/HeroScreen';
import { QueryView } from '@/shared/ui/QueryView';
import { parseLocalDate } from '@/shared/utils/dates';
import { formatDate, getRelativeDayName } from '@/shared/utils/formatDate';

import { SlotCard } from './SlotCard';
import { SummaryCard } from './SummaryCard';
import { WeekStrip, type DateSelectionProps } from './WeekStrip';
import { useDay } from '../../application/useDay';
import { formatEnergyBalance, getEnergyBalance } from '../../domain/energyBalance';

interface DayViewProps extends DateSelectionProps {
  hasBackButton?: boolean;
  actions?: ReactNode;
}

export function DayView({ date, onSelect, hasBackButton, actions }: DayViewProps) {
  const day = useDay(date);
  const { width, fontScale } = useWindowDimensions();
  const relativeDayName = getRelativeDayName(date);
  // The title shows the weekday unless the day has a relative name.
  const dateLabel = formatDate(date, relativeDayName ? 'long' : 'medium');
  const header = {
    title: relativeDayName ?? format(parseLocalDate(date), 'EEEE'),
    subtitle: <HeaderDateButton label={dateLabel} date={date} onSelect={onSelect} />,
    hasBackButton,
    actions,
    children: <WeekStrip date={date} onSelect={onSelect} />,
  };
  const summary =
    day.data &&
    formatEnergyBalance(getEnergyBalance(day.data.totals.kcal, day.data.targets.kcalTarget));
  return (
    <HeroScreen header={header} summary={summary}>
      <QueryView query={day}>
        {({ meals, previousMeals, targets, totals }) => (
          <>
            <SummaryCard totals={totals} targets={targets} />
            <WaterCard date={date} targetMl={targets.waterTargetMl} />
            <View className={`gap-2.5 ${width / fontScale < 300 ? 'flex-col' : 'flex-row'}`}>
              <FastingTile date={date} />
              <WeightTile date={date} />
            </View>
            {MEAL_SLOTS.map((slot) => (
              <SlotCard
                key={slot}
                date={date}
                slot={slot}
                meals={meals.filter((meal) => meal.slot === slot)}
                previousMeals={previousMeals.filter((meal) => meal.slot === slot)}
              />
            ))}
            <ReflectionCard date={date} />
          </>
        )}
      </QueryView>
    </HeroScreen>
  );
}
