import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { z } from 'zod';

import { getTargetTime, type Fast } from '@/features/fasting/domain/fast';
import { getSlotForTime, MEAL_SLOTS, type MealSlot } from '@/features/meals/domain/meal';
import type { ScheduledNotification } from '@/shared/services/notifications';
import {
  parseLocalDate,
  shiftDate,
  toLocalDate,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '@/shared/utils/dates';

import type { ReminderSettings } from './reminderSettings';

/** Android holds at most 50 pending triggers and iOS 64. */
const MAX_PENDING_COUNT = 48;
const BACKUP_REMINDER_COUNT = 3;
const BACKUP_REMINDER_TIME = '18:00';

const topicSchema = z.enum([...MEAL_SLOTS, 'water', 'fasting', 'backup']);
type ReminderTopic = z.infer<typeof topicSchema>;

type NotificationContent = Omit<ScheduledNotification, 'id' | 'timestampMs'>;

const createMealContent = (title: string): NotificationContent => ({
  channel: 'meals',
  title,
  body: 'Add it to your journal when you have a moment.',
});

/** Fixed texts: a notification is readable on the lock screen, so it has no personal figures. */
const CONTENT_BY_TOPIC: Record<ReminderTopic, NotificationContent> = {
  breakfast: createMealContent('Had breakfast?'),
  lunch: createMealContent('Had lunch?'),
  dinner: createMealContent('Had dinner?'),
  snack: createMealContent('Had a snack?'),
  water: { channel: 'water', title: 'Time for some water?', body: 'Tap to add a glass.' },
  fasting: {
    channel: 'fasting',
    title: 'Your fast has reached its target',
    body: 'Tap to end it in Platenote.',
  },
  backup: {
    channel: 'backup',
    title: 'Back up your journal',
    body: 'It is only on this phone. A backup keeps it safe if the phone is lost.',
  },
};

export interface ReminderInputs {
  settings: ReminderSettings;
  activeFast: Pick<Fast, 'startAt' | 'targetHours'> | null;
  /** The last backup or, without one, the start of the journal. */
  backupReferenceAt: Timestamp | null;
  /** The slots that already have a meal today. */
  loggedSlots: MealSlot[];
}

function createNotification(topic: ReminderTopic, time: Date): ScheduledNotification {
  return {
    ...CONTENT_BY_TOPIC[topic],
    id: `${topic}:${time.getTime()}`,
    timestampMs: time.getTime(),
  };
}

/** Null for an id that `buildReminderSchedule` did not create. */
export function parseReminderId(id: string): { topic: ReminderTopic; date: LocalDate } | null {
  const [, topicText, timestampText] = /^(\w+):(\d{1,13})$/.exec(id) ?? [];
  const { data: topic } = topicSchema.safeParse(topicText);
  return topic ? { topic, date: toLocalDate(new Date(Number(timestampText))) } : null;
}

/** The next monthly anniversaries of `referenceAt`. */
function getBackupReminderTimes(referenceAt: Timestamp, now: Date): Date[] {
  const reference = parseLocalDate(toLocalDate(new Date(referenceAt)), BACKUP_REMINDER_TIME);
  const firstMonth = Math.max(1, differenceInCalendarMonths(now, reference));
  return Array.from({ length: BACKUP_REMINDER_COUNT + 1 }, (_, index) =>
    addMonths(reference, firstMonth + index),
  )
    .filter((time) => time > now)
    .slice(0, BACKUP_REMINDER_COUNT);
}

function getDailyReminders(
  settings: ReminderSettings,
): { topic: ReminderTopic; time: LocalTime }[] {
  const mealTimes = settings.isMealsEnabled ? settings.mealTimes : [];
  const waterTimes = settings.isWaterEnabled ? settings.waterTimes : [];
  return [
    ...mealTimes.map((time) => ({ topic: getSlotForTime(time), time })),
    ...waterTimes.map((time) => ({ topic: 'water' as const, time })),
  ];
}

/** The whole days of daily reminders that always fit in one schedule; null without any. */
export function getScheduledDayCount(settings: ReminderSettings): number | null {
  const dailyCount = getDailyReminders(settings).length;
  const reservedCount =
    Number(settings.isFastEndEnabled) + (settings.isBackupEnabled ? BACKUP_REMINDER_COUNT : 0);
  return dailyCount === 0 ? null : Math.floor((MAX_PENDING_COUNT - reservedCount) / dailyCount);
}

/** One dated notification for each occurrence: a repeating trigger drifts at a clock change. */
function buildDailyNotifications(
  { settings, loggedSlots }: ReminderInputs,
  now: Date,
  count: number,
): ScheduledNotification[] {
  const reminders = getDailyReminders(settings);
  if (reminders.length === 0) return [];
  const today = toLocalDate(now);
  // A second snack is ordinary, so only a main meal that is already logged skips its reminder.
  const isLogged = (topic: ReminderTopic) =>
    loggedSlots.some((slot) => slot === topic && slot !== 'snack');

  const notifications: ScheduledNotification[] = [];
  for (let date = today; notifications.length < count; date = shiftDate(date, 1)) {
    for (const { topic, time } of reminders) {
      const instant = parseLocalDate(date, time);
      if (instant > now && !(date === today && isLogged(topic)))
        notifications.push(createNotification(topic, instant));
    }
  }
  return sortByTime(notifications).slice(0, count);
}

function sortByTime(notifications: ScheduledNotification[]): ScheduledNotification[] {
  return [...notifications].sort((first, second) => first.timestampMs - second.timestampMs);
}

/** Every notification that should be pending at `now`, earliest first. */
export function buildReminderSchedule(inputs: ReminderInputs, now: Date): ScheduledNotification[] {
  const { settings, activeFast, backupReferenceAt } = inputs;
  const reserved: ScheduledNotification[] = [];

  const targetTime = activeFast && getTargetTime(activeFast);
  if (settings.isFastEndEnabled && targetTime && targetTime > now)
    reserved.push(createNotification('fasting', targetTime));
  if (settings.isBackupEnabled && backupReferenceAt) {
    for (const time of getBackupReminderTimes(backupReferenceAt, now))
      reserved.push(createNotification('backup', time));
  }

  const daily = buildDailyNotifications(inputs, now, MAX_PENDING_COUNT - reserved.length);
  return sortByTime([...reserved, ...daily]);
}
