import { View } from 'react-native';

import { useBrowsedDate } from '@/shared/navigation/useBrowsedDate';
import { HeaderDateButton } from '@/shared/ui/HeaderDateButton';
import { HeroScreen } from '@/shared/ui/HeroScreen';
import { IconButton } from '@/shared/ui/IconButton';
import { QueryView } from '@/shared/ui/QueryView';
import { getWeekStart, shiftDate } from '@/shared/utils/dates';
import { useToday } from '@/shared/utils/useToday';

import { useWeekRecords } from '../../application/useWeekRecords';
import { formatWeekRange } from '../../domain/formatWeek';
import { summarizeWeek, type WeekSummary } from '../../domain/weekSummary';
import { HeaderFigures } from '../components/HeaderFigures';
import { WaterAndFastingTiles } from '../components/WaterAndFastingTiles';
import { CaloriesCard, MacrosCard, NoMealsCard, WaterChartCard } from '../components/WeekCards';

function WeekDetails({ summary }: { summary: WeekSummary }) {
  const { days, averages, water } = summary;
  return (
    <>
      {averages ? <CaloriesCard days={days} averages={averages} /> : <NoMealsCard days={days} />}
      {averages && <MacrosCard averages={averages} />}
      <WaterAndFastingTiles summary={summary} />
      {water.totalMl > 0 && <WaterChartCard days={days} totalMl={water.totalMl} />}
    </>
  );
}

export function ProgressScreen() {
  const today = useToday();
  const [date, setDate] = useBrowsedDate();
  const weekStart = getWeekStart(date);
  const records = useWeekRecords(weekStart);
  const summary = records.data && summarizeWeek(records.data, new Date());
  const weekRange = formatWeekRange(weekStart);
  const header = {
    title: 'Progress',
    subtitle: <HeaderDateButton label={weekRange} date={date} onSelect={setDate} />,
    actions: (
      <View className="flex-row gap-2">
        <IconButton
          icon="chevron-left"
          label="Previous week"
          tone="header"
          onPress={() => setDate(shiftDate(date, -7))}
        />
        <IconButton
          icon="chevron-right"
          label="Next week"
          tone="header"
          isDisabled={weekStart >= getWeekStart(today)}
          onPress={() => setDate(shiftDate(date, 7))}
        />
      </View>
    ),
    children: summary && <HeaderFigures summary={summary} />,
  };
  return (
    <HeroScreen header={header} summary={weekRange}>
      <QueryView query={records}>{() => summary && <WeekDetails summary={summary} />}</QueryView>
    </HeroScreen>
  );
}
