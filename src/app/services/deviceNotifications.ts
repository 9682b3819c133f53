import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type {
  NotificationChannel,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/shared/services/notifications';
import { lightColors } from '@/shared/styles/colors';
import { createTaskQueue } from '@/shared/utils/taskQueue';

const CHANNEL_NAMES: Record<NotificationChannel, string> = {
  meals: 'Meal reminders',
  water: 'Water reminders',
  fasting: 'End of a fast',
  backup: 'Backup reminder',
};

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function createTrigger({ channel, timestampMs, ...content }: ScheduledNotification) {
  return notifee.createTriggerNotification(
    {
      ...content,
      android: {
        channelId: channel,
        // Installed by plugins/withNotificationIcon.js.
        smallIcon: 'notification_icon',
        color: lightColors.primaryStrong,
        // Without a press action, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default', threadId: channel },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: timestampMs,
      // An exact alarm is dropped without SCHEDULE_EXACT_ALARM, which Android 14 denies by default.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function replaceSchedule(schedule: ScheduledNotification[]): Promise<void> {
  const scheduledIds = new Set(schedule.map(({ id }) => id));
  const staleIds = (await notifee.getTriggerNotificationIds()).filter(
    (id) => !scheduledIds.has(id),
  );
  if (staleIds.length > 0) await notifee.cancelTriggerNotifications(staleIds);
  if (schedule.length === 0) return;

  await notifee.createChannels(
    Object.entries(CHANNEL_NAMES).map(([id, name]) => ({ id, name, sound: 'default' })),
  );
  // A pending id is created again, which replaces it: an Android force stop clears its alarm, and
  // an iOS trigger holds the wall-clock time of the zone in which it was created.
  for (const notification of schedule) {
    // notifee throws on a past timestamp.
    if (notification.timestampMs > Date.now()) await createTrigger(notification);
  }
}

/** Holds a press until the app has a listener, which is after the journal has opened. */
function createPressDispatcher(): Notifications['addPressListener'] {
  const listeners = new Set<(id: string) => void>();
  let lastPressedId: string | undefined;
  let undeliveredId: string | undefined;

  const dispatchPress = (id: string | undefined) => {
    // A press that launches the app arrives both as an event and as the initial notification.
    if (id === undefined || id === lastPressedId) return;
    lastPressedId = id;
    undeliveredId = listeners.size === 0 ? id : undefined;
    listeners.forEach((onPress) => onPress(id));
  };
  const handleEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) dispatchPress(detail.notification?.id);
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (onPress) => {
    listeners.add(onPress);
    if (undeliveredId !== undefined) onPress(undeliveredId);
    undeliveredId = undefined;
    notifee.getInitialNotification().then(
      (initial) => dispatchPress(initial?.notification.id),
      (error: unknown) => console.warn('notifee.getInitialNotification failed', error),
    );
    return () => listeners.delete(onPress);
  };
}

/** Call it outside React: Android delivers background events without mounting the app. */
export function createDeviceNotifications(): Notifications {
  // Writes run one at a time, so that a slower, earlier schedule cannot overwrite a later one.
  const enqueueWrite = createTaskQueue();
  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    // notifee's function does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : openSettings(),
    replaceSchedule: (schedule) => enqueueWrite(() => replaceSchedule(schedule)),
    cancelAll: () => enqueueWrite(() => notifee.cancelAllNotifications()),
    addPressListener: createPressDispatcher(),
  };
}
