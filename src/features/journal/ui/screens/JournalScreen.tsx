import { useWindowDimensions, View } from 'react-native';

import { useAppNavigation } from '@/shared/navigation/routes';
import { useBrowsedDate } from '@/shared/navigation/useBrowsedDate';
import { Card } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { HeaderDateButton } from '@/shared/ui/HeaderDateButton';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { QueryView } from '@/shared/ui/QueryView';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import type { LocalDate } from '@/shared/utils/dates';

import { useJournalMonth } from '../../application/useJournalMonth';
import { formatMonth, getMonthStart, shiftMonth } from '../../domain/calendarMonth';
import { DayCard } from '../components/DayCard';
import { MonthCalendar } from '../components/MonthCalendar';

function JournalHeader({
  date,
  onSelect,
}: {
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
}) {
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const label = formatMonth(date, width / fontScale < 360 ? 'short' : 'long');
  return (
    <Header
      title="Journal"
      subtitle={<HeaderDateButton label={label} date={date} onSelect={onSelect} />}
      actions={
        <View className="flex-row gap-2">
          <IconButton
            icon="magnify"
            label="Search the journal"
            tone="header"
            onPress={() => navigation.navigate('JournalSearch')}
          />
          <IconButton
            icon="chevron-left"
            label="Previous month"
            tone="header"
            onPress={() => onSelect(shiftMonth(date, -1))}
          />
          <IconButton
            icon="chevron-right"
            label="Next month"
            tone="header"
            onPress={() => onSelect(shiftMonth(date, 1))}
          />
        </View>
      }
    />
  );
}

export function JournalScreen() {
  const navigation = useAppNavigation();
  const [browsedDate, setBrowsedDate] = useBrowsedDate();
  const month = useJournalMonth(getMonthStart(browsedDate));
  const openDay = (date: LocalDate) => navigation.navigate('Day', { date });
  return (
    <Screen>
      <JournalHeader date={browsedDate} onSelect={setBrowsedDate} />
      {/* The key resets the scroll position when the month changes. */}
      <ScrollBody key={month.data?.monthStart}>
        <QueryView query={month}>
          {({ monthStart, days }) => (
            <>
              <MonthCalendar monthStart={monthStart} days={days} onSelect={openDay} />
              {days.map((day) => (
                <DayCard key={day.date} day={day} onPress={() => openDay(day.date)} />
              ))}
              {days.length === 0 && (
                <Card className="px-4">
                  <ListRow
                    icon="book-open-outline"
                    title={`Nothing logged in ${formatMonth(monthStart)}`}
                    subtitle="Tap any day to add a meal or a note."
                  />
                </Card>
              )}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
