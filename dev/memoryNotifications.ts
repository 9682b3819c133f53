import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/shared/services/notifications';

export interface MemoryNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission;
  schedule: ScheduledNotification[];
  pressNotification(id: string): void;
}

/** Records the schedule and displays nothing. */
export function createMemoryNotifications(): MemoryNotifications {
  const pressListeners = new Set<(id: string) => void>();
  const notifications: MemoryNotifications = {
    permission: 'undetermined',
    promptResult: 'granted',
    schedule: [],
    pressNotification: (id) => pressListeners.forEach((onPress) => onPress(id)),

    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined')
        notifications.permission = notifications.promptResult;
      return notifications.permission;
    },
    openSystemSettings: async () => undefined,
    async replaceSchedule(schedule) {
      notifications.schedule = schedule;
    },
    cancelAll: () => notifications.replaceSchedule([]),
    addPressListener(onPress) {
      pressListeners.add(onPress);
      return () => pressListeners.delete(onPress);
    },
  };
  return notifications;
}
