import { useAppNavigation } from '@/shared/navigation/routes';
import { ListRow } from '@/shared/ui/ListRow';

import { useReminderSettings } from '../../application/useReminderSettings';
import { describeReminders } from '../../domain/reminderSettings';

export function RemindersRow() {
  const navigation = useAppNavigation();
  const { reminders, isBlocked } = useReminderSettings();
  return (
    <ListRow
      icon={isBlocked ? 'bell-off-outline' : 'bell-outline'}
      accent="orange"
      title="Reminders"
      subtitle={isBlocked ? 'Notifications aren’t allowed' : describeReminders(reminders)}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
