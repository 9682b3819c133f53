import { format } from 'date-fns/format';
import { Pressable, View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { getWeekDates, parseLocalDate, type LocalDate } from '@/shared/utils/dates';
import { formatDate } from '@/shared/utils/formatDate';
import { useToday } from '@/shared/utils/useToday';

export interface DateSelectionProps {
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekStrip({ date: selectedDate, onSelect }: DateSelectionProps) {
  const today = useToday();
  return (
    <View role="radiogroup" aria-label="Day" className="-mx-1 flex-row">
      {getWeekDates(selectedDate).map((date) => {
        const isSelected = date === selectedDate;
        const color = isSelected ? 'onPrimary' : 'onHeader';
        return (
          <Pressable
            key={date}
            role="radio"
            aria-label={formatDate(date, 'long')}
            aria-checked={isSelected}
            onPress={() => onSelect(date)}
            className="flex-1 px-[3px] active:opacity-60"
          >
            <View
              className={`items-center rounded-2xl border-[1.5px] py-1 ${isSelected ? 'bg-headerSelected' : 'bg-headerOverlay'} ${date === today && !isSelected ? 'border-onHeader' : 'border-transparent'}`}
            >
              <Text variant="tab" color={color} maxFontSizeMultiplier={1.4}>
                {format(parseLocalDate(date), 'EEEEE')}
              </Text>
              <Text variant="label" weight="semibold" color={color} maxFontSizeMultiplier={1.4}>
                {format(parseLocalDate(date), 'd')}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
