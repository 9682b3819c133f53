import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { ScheduledNotification } from '@/shared/services/notifications';

import { createDeviceNotifications } from './deviceNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const NOW_MS = Date.parse('2027-01-10T12:00Z');
const notifeeMock = jest.mocked(notifee);

function createNotification(id: string, timestampMs = NOW_MS + 60_000): ScheduledNotification {
  return { id, channel: 'water', title: 'Title', body: 'Body', timestampMs };
}

const createEvent = (id: string, type = EventType.PRESS): Event => ({
  type,
  detail: { notification: { id } },
});
const getCreatedIds = () => notifeeMock.createTriggerNotification.mock.calls.map(([{ id }]) => id);
const emitForegroundEvent = (event: Event) =>
  notifeeMock.onForegroundEvent.mock.lastCall?.[0](event);
const emitBackgroundEvent = (event: Event) =>
  notifeeMock.onBackgroundEvent.mock.lastCall?.[0](event);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.clearAllMocks();
  notifeeMock.getInitialNotification.mockResolvedValue(null);
});

describe('replaceSchedule', () => {
  // The mock accepts any argument, so the arguments also go through notifee's own validators.
  test('creates an inexact one-shot trigger', async () => {
    await createDeviceNotifications().replaceSchedule([createNotification('a')]);

    const triggers = notifeeMock.createTriggerNotification.mock.calls.map(([, trigger]) =>
      validateTrigger(trigger),
    );
    expect(triggers).toEqual([
      {
        type: TriggerType.TIMESTAMP,
        timestamp: NOW_MS + 60_000,
        repeatFrequency: -1,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ]);
  });

  test('creates a notification that is valid on this platform', async () => {
    await createDeviceNotifications().replaceSchedule([createNotification('a')]);

    const [notification] = notifeeMock.createTriggerNotification.mock.calls.map(([content]) =>
      validateNotification(content),
    );
    const platformFields = Platform.select({
      ios: { ios: { sound: 'default' } },
      default: {
        android: {
          channelId: 'water',
          smallIcon: 'notification_icon',
          pressAction: { id: 'default', launchActivity: 'default' },
        },
      },
    });
    expect(notification).toMatchObject({
      id: 'a',
      title: 'Title',
      body: 'Body',
      ...platformFields,
    });
  });

  test('creates a valid channel for each kind of reminder', async () => {
    await createDeviceNotifications().replaceSchedule([createNotification('a')]);

    const channels = notifeeMock.createChannels.mock.lastCall?.[0].map(validateAndroidChannel);
    expect(channels?.map(({ id }) => id)).toEqual(['meals', 'water', 'fasting', 'backup']);
  });

  test('cancels only the triggers that are no longer scheduled', async () => {
    notifeeMock.getTriggerNotificationIds.mockResolvedValueOnce(['kept', 'stale']);

    await createDeviceNotifications().replaceSchedule([createNotification('kept')]);

    expect(notifeeMock.cancelTriggerNotifications.mock.calls).toEqual([[['stale']]]);
  });

  test('omits a notification whose time has passed', async () => {
    await createDeviceNotifications().replaceSchedule([
      createNotification('past', NOW_MS),
      createNotification('future'),
    ]);

    expect(getCreatedIds()).toEqual(['future']);
  });

  test('runs again after a failure', async () => {
    const notifications = createDeviceNotifications();
    notifeeMock.getTriggerNotificationIds.mockRejectedValueOnce(new Error('native failure'));
    await expect(notifications.replaceSchedule([createNotification('a')])).rejects.toThrow(
      'native failure',
    );

    await notifications.replaceSchedule([createNotification('b')]);

    expect(getCreatedIds()).toEqual(['b']);
  });
});

test('cancelAll waits for a schedule that is being written', async () => {
  const notifications = createDeviceNotifications();
  let createdIdsAtCancel: unknown;
  notifeeMock.cancelAllNotifications.mockImplementationOnce(async () => {
    createdIdsAtCancel = getCreatedIds();
  });

  void notifications.replaceSchedule([createNotification('a'), createNotification('b')]);
  await notifications.cancelAll();

  expect(createdIdsAtCancel).toEqual(['a', 'b']);
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
] as const)('maps the status %s to %s', async (statusName, expectedPermission) => {
  const settings = await notifee.getNotificationSettings();
  notifeeMock.getNotificationSettings.mockResolvedValueOnce({
    ...settings,
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await createDeviceNotifications().getPermission()).toBe(expectedPermission);
});

test('opens the settings through the function that works on this platform', async () => {
  await createDeviceNotifications().openSystemSettings();

  expect(
    Platform.OS === 'ios' ? openSettings : notifee.openNotificationSettings,
  ).toHaveBeenCalledTimes(1);
});

describe('a press listener', () => {
  const onPress = jest.fn();

  test('receives presses and no other event', () => {
    createDeviceNotifications().addPressListener(onPress);

    emitForegroundEvent(createEvent('delivered', EventType.DELIVERED));
    emitForegroundEvent(createEvent('pressed'));

    expect(onPress.mock.calls).toEqual([['pressed']]);
  });

  test('receives a press from before it was added', async () => {
    const notifications = createDeviceNotifications();
    await emitBackgroundEvent(createEvent('a'));

    notifications.addPressListener(onPress);

    expect(onPress.mock.calls).toEqual([['a']]);
  });

  test('receives the press that launched the app once', async () => {
    notifeeMock.getInitialNotification.mockResolvedValue({
      notification: { id: 'a' },
      pressAction: { id: 'default' },
    });
    createDeviceNotifications().addPressListener(onPress);
    await jest.advanceTimersByTimeAsync(0);
    expect(onPress.mock.calls).toEqual([['a']]);

    emitForegroundEvent(createEvent('a'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('receives nothing after it is removed', () => {
    const removeListener = createDeviceNotifications().addPressListener(onPress);

    removeListener();
    emitForegroundEvent(createEvent('a'));

    expect(onPress).not.toHaveBeenCalled();
  });
});
