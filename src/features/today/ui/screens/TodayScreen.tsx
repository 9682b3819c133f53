import { AskButton } from '@/features/ask/ui/components/AskButton';
import { HeaderButton } from '@/shared/ui/HeaderButton';
import { useToday } from '@/shared/utils/useToday';

import { selectDate, useSelectedDate } from '../../application/selectedDate';
import { DayView } from '../components/DayView';

export function TodayScreen() {
  const today = useToday();
  const date = useSelectedDate();
  const action =
    date === today ? (
      <AskButton />
    ) : (
      <HeaderButton label="Today" icon="calendar-today" onPress={() => selectDate(today)} />
    );
  return <DayView date={date} onSelect={selectDate} actions={action} />;
}
