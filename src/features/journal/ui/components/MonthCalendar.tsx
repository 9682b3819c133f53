import { format } from 'date-fns/format';
import { Pressable, View } from 'react-native';

import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';
import { getWeekDates, parseLocalDate, type LocalDate } from '@/shared/utils/dates';
import { formatDate } from '@/shared/utils/formatDate';
import { formatNumber } from '@/shared/utils/formatNumber';
import { useToday } from '@/shared/utils/useToday';

import { getMonthWeeks } from '../../domain/calendarMonth';
import type { JournalDay } from '../../domain/journalDay';

/** Seven columns leave no room for larger text. The day cards repeat each figure at full size. */
const MAX_FONT_SCALE = 1.3;

interface DayCellProps {
  date: LocalDate;
  day?: JournalDay;
  isToday: boolean;
  onPress: () => void;
}

function DayCell({ date, day, isToday, onPress }: DayCellProps) {
  const kcal = day?.totals && formatNumber(day.totals.kcal);
  const status = kcal ? `${kcal} kcal` : day ? 'no meals' : 'nothing logged';
  const fillClassName = isToday ? 'bg-primary' : day ? 'bg-primaryTint' : 'bg-transparent';
  const color = isToday ? 'onPrimary' : day ? 'text' : 'textMuted';
  return (
    <Pressable
      role="button"
      aria-label={`${formatDate(date, 'medium')}, ${isToday ? 'today, ' : ''}${status}`}
      onPress={onPress}
      className="flex-1 active:opacity-60"
    >
      <View className={`m-0.5 min-h-11 grow items-center rounded-tile py-1 ${fillClassName}`}>
        <Text
          weight={day || isToday ? 'semibold' : 'regular'}
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {format(parseLocalDate(date), 'd')}
        </Text>
        <Text
          variant="tab"
          weight="regular"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {kcal ?? (day && '•')}
        </Text>
      </View>
    </Pressable>
  );
}

interface MonthCalendarProps {
  monthStart: LocalDate;
  days: JournalDay[];
  onSelect: (date: LocalDate) => void;
}

export function MonthCalendar({ monthStart, days, onSelect }: MonthCalendarProps) {
  const today = useToday();
  return (
    <Card className="px-2 pb-2 pt-3">
      <View aria-hidden className="flex-row pb-1">
        {getWeekDates(monthStart).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {format(parseLocalDate(date), 'EEEEE')}
          </Text>
        ))}
      </View>
      {getMonthWeeks(monthStart).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, dayIndex) =>
            date ? (
              <DayCell
                key={date}
                date={date}
                day={days.find((day) => day.date === date)}
                isToday={date === today}
                onPress={() => onSelect(date)}
              />
            ) : (
              <View key={dayIndex} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}
