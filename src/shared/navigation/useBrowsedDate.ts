import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { TabRoutes } from './routes';
import type { LocalDate } from '../utils/dates';
import { useToday } from '../utils/useToday';

/** The date that a tab displays. It returns to today at midnight, or when the tab is pressed again. */
export function useBrowsedDate(): [LocalDate, (date: LocalDate) => void] {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const today = useToday();
  const [selection, setSelection] = useState<{ date: LocalDate; selectedOn: LocalDate }>();
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) setSelection(undefined);
      }),
    [navigation],
  );
  return [
    selection?.selectedOn === today ? selection.date : today,
    (date) => setSelection({ date, selectedOn: today }),
  ];
}
