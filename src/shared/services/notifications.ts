export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Android lists each channel in the system settings, where the user can silence it. */
export type NotificationChannel = 'meals' | 'water' | 'fasting' | 'backup';

export interface ScheduledNotification {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  timestampMs: number;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Makes `schedule` the complete set of pending notifications. */
  replaceSchedule(schedule: ScheduledNotification[]): Promise<void>;
  /** Removes every pending and every displayed notification. */
  cancelAll(): Promise<void>;
  /**
   * Reports the id of each pressed notification, including one that launched the app.
   * Returns the unsubscribe function.
   */
  addPressListener(onPress: (id: string) => void): () => void;
}
