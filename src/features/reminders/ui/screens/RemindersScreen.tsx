import { getSlotForTime, SLOT_LABELS } from '@/features/meals/domain/meal';
import { ListCard } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { SwitchRow } from '@/shared/ui/ListRow';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../application/useNotificationPermission';
import { useReminderSettings } from '../../application/useReminderSettings';
import { getScheduledDayCount } from '../../domain/reminderSchedule';
import type { ReminderSettings } from '../../domain/reminderSettings';
import { PermissionCard } from '../components/PermissionCard';
import { ReminderTimes } from '../components/ReminderTimes';

type SwitchName = Extract<keyof ReminderSettings, `is${string}`>;

export function RemindersScreen() {
  const { reminders, updateReminders, isBlocked } = useReminderSettings();
  const permission = useNotificationPermission().data;
  const requestPermission = useRequestNotificationPermission();
  const scheduledDayCount = getScheduledDayCount(reminders);

  const getSwitchProps = (name: SwitchName) => ({
    value: reminders[name],
    onChange(isEnabled: boolean) {
      updateReminders({ [name]: isEnabled });
      if (isEnabled && permission !== 'granted') requestPermission.mutate();
    },
  });

  return (
    <Screen>
      <Header title="Reminders" subtitle="They never show your figures" hasBackButton />
      <ScrollBody>
        {isBlocked && !requestPermission.isPending && (
          <PermissionCard onRequestPermission={requestPermission.mutate} />
        )}
        <ListCard>
          <SwitchRow
            icon="silverware-fork-knife"
            accent="orange"
            title="Meals"
            subtitle="Skipped if already logged"
            {...getSwitchProps('isMealsEnabled')}
          />
          {reminders.isMealsEnabled && (
            <ReminderTimes
              times={reminders.mealTimes}
              getLabel={(time) => SLOT_LABELS[getSlotForTime(time)]}
              addLabel="Add a meal time"
              onChange={(mealTimes) => updateReminders({ mealTimes })}
            />
          )}
        </ListCard>
        <ListCard>
          <SwitchRow
            icon="water-outline"
            accent="cyan"
            title="Water"
            subtitle="At the times you choose"
            {...getSwitchProps('isWaterEnabled')}
          />
          {reminders.isWaterEnabled && (
            <ReminderTimes
              times={reminders.waterTimes}
              getLabel={() => 'Glass of water'}
              addLabel="Add a water time"
              onChange={(waterTimes) => updateReminders({ waterTimes })}
            />
          )}
        </ListCard>
        <ListCard>
          <SwitchRow
            icon="timer-sand"
            accent="violet"
            title="Fast end"
            subtitle="When a fast reaches its target"
            {...getSwitchProps('isFastEndEnabled')}
          />
          <SwitchRow
            icon="shield-lock-outline"
            title="Monthly backup"
            subtitle="A month after your last one"
            {...getSwitchProps('isBackupEnabled')}
          />
        </ListCard>
        {scheduledDayCount !== null && (
          <Text variant="caption" color="textMuted" className="px-1.5">
            {`Daily reminders pause if you don’t open Platenote for about ${scheduledDayCount} days. To save battery, your phone may deliver one a little late.`}
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
