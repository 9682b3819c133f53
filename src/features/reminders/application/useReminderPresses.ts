import { useEffect, useEffectEvent } from 'react';

import { useMealFlow } from '@/features/meals/application/useMealFlow';
import { useAppNavigation } from '@/shared/navigation/routes';
import { useServices } from '@/shared/services/services';
import { getToday } from '@/shared/utils/dates';

import { parseReminderId } from '../domain/reminderSchedule';

/** Opens the screen that a pressed reminder is about. */
export function useReminderPresses(): void {
  const { notifications } = useServices();
  const navigation = useAppNavigation();
  const { openAddFood } = useMealFlow();

  const openReminder = useEffectEvent((id: string) => {
    const reminder = parseReminderId(id);
    if (!reminder) return;
    const { topic, date } = reminder;
    // The Today tab can be on another date, so water opens the day view on today's.
    if (topic === 'water') navigation.navigate('Day', { date: getToday() });
    else if (topic === 'fasting') navigation.navigate('Fasting');
    else if (topic === 'backup') navigation.navigate('Backup');
    else openAddFood({ date, slot: topic });
  });
  useEffect(() => notifications.addPressListener((id) => openReminder(id)), [notifications]);
}
