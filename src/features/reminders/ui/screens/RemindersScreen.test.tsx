import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveFast } from '@/features/fasting/infrastructure/fastQueries';
import { updateSettings } from '@/features/preferences/infrastructure/settingsQueries';
import type { Database } from '@/shared/database/journalDatabase';
import { invalidateTables } from '@/shared/database/journalHooks';
import { settings } from '@/shared/database/schema';
import { createMemoryNotifications, type MemoryNotifications } from '@dev/memoryNotifications';
import { createTestFast } from '@dev/testing/createTestFast';
import { mockAppState, pickDateTime } from '@dev/testing/deviceEvents';
import { getPickerProps } from '@dev/testing/getPickerProps';
import {
  advanceTime,
  fillFields,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

import type { ReminderSettings } from '../../domain/reminderSettings';

let notifications: MemoryNotifications;

beforeEach(() => {
  notifications = createMemoryNotifications();
});

function renderWithReminders(
  reminders: Partial<ReminderSettings>,
  seedRecords?: (database: Database) => Promise<unknown>,
) {
  return renderApp({
    services: { notifications },
    async seedJournal(database) {
      await updateSettings(database, { reminders });
      await seedRecords?.(database);
    },
  });
}

async function openReminders(reminders: Partial<ReminderSettings> = {}) {
  await renderWithReminders(reminders);
  await pressControl('tab', 'Settings');
  await pressButton(/^Reminders/);
}

async function setSwitch(name: string, isEnabled: boolean) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', isEnabled);
  await advanceTime();
  await advanceTime();
}

function getNextTime(): Date | undefined {
  const [next] = notifications.schedule;
  return next && new Date(next.timestampMs);
}

describe('before permission is granted', () => {
  test('opening the screen does not ask for it', async () => {
    await openReminders();

    expect(notifications.permission).toBe('undetermined');
  });

  test('the first switch asks for it and schedules the reminder', async () => {
    await openReminders();

    await setSwitch('Water', true);

    expect(notifications.permission).toBe('granted');
    expect(getNextTime()).toEqual(new Date('2027-01-10T14:00'));
  });

  test('a refusal schedules nothing and offers the system settings', async () => {
    notifications.promptResult = 'denied';
    const openSystemSettings = jest.spyOn(notifications, 'openSystemSettings');
    await openReminders();

    await setSwitch('Water', true);
    await pressButton('Open phone settings');

    expect(notifications.schedule).toEqual([]);
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('granting it in the system settings schedules the reminders on resume', async () => {
    const setAppState = mockAppState();
    notifications.permission = 'denied';
    await openReminders({ isWaterEnabled: true });

    notifications.permission = 'granted';
    await setAppState('active');

    expect(getNextTime()).toEqual(new Date('2027-01-10T14:00'));
    expect(screen.queryByText('Notifications aren’t allowed')).toBeNull();
  });

  test('restored reminders offer the prompt', async () => {
    await openReminders({ isWaterEnabled: true });

    await pressButton('Allow notifications');

    expect(getNextTime()).toEqual(new Date('2027-01-10T14:00'));
  });
});

describe('with permission', () => {
  beforeEach(() => {
    notifications.permission = 'granted';
  });

  test('switching a reminder off cancels it', async () => {
    await openReminders({ isWaterEnabled: true });
    expect(notifications.schedule).toHaveLength(48);

    await setSwitch('Water', false);

    expect(notifications.schedule).toEqual([]);
  });

  test('changing a time moves its reminder', async () => {
    await openReminders({ isMealsEnabled: true });

    await pickDateTime('Lunch: 12:30', '2027-01-10T13:15');

    expect(getNextTime()).toEqual(new Date('2027-01-10T13:15'));
  });

  test('the time picker opens on the current date', async () => {
    await openReminders({ isWaterEnabled: true });

    await pressButton('Glass of water: 14:00');

    expect(getPickerProps().value).toEqual(new Date('2027-01-10T14:00'));
  });

  test('adding a time schedules it', async () => {
    await openReminders({ isWaterEnabled: true });

    await pickDateTime('Add a water time', '2027-01-10T12:45');

    expect(getNextTime()).toEqual(new Date('2027-01-10T12:45'));
  });

  test('removing a time cancels it', async () => {
    await openReminders({ isWaterEnabled: true });

    await pressButton('Remove glass of water at 14:00');

    expect(getNextTime()).toEqual(new Date('2027-01-10T17:00'));
  });

  test('resuming days later extends the schedule', async () => {
    const setAppState = mockAppState();
    await renderWithReminders({ isWaterEnabled: true });

    jest.setSystemTime(new Date('2027-02-20T09:00'));
    await setAppState('active');

    expect(getNextTime()).toEqual(new Date('2027-02-20T10:00'));
  });

  test('ending a fast early cancels its reminder', async () => {
    await renderWithReminders({ isFastEndEnabled: true }, (database) =>
      saveFast(database, createTestFast('2027-01-10T08:00', undefined, { targetHours: 12 })),
    );
    expect(getNextTime()).toEqual(new Date('2027-01-10T20:00'));

    await pressButton(/^Fasting: /);
    await pressButton('End fast');

    expect(notifications.schedule).toEqual([]);
  });

  test('a failure to schedule is reported', async () => {
    jest.spyOn(notifications, 'replaceSchedule').mockRejectedValueOnce(new Error('native failure'));

    await renderWithReminders({ isWaterEnabled: true });

    expect(screen.getByText(/^Your reminders couldn’t be updated/)).toBeOnTheScreen();
  });

  describe('after the settings row changes and every query is invalidated', () => {
    async function changeJournal(change: (database: Database) => Promise<unknown>) {
      const { journal } = await renderWithReminders({ isWaterEnabled: true });
      const queryClient: QueryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
      await journal.runTransaction(change);
      await act(() => invalidateTables(queryClient));
      await advanceTime();
    }

    test('restored settings replace the schedule', async () => {
      await changeJournal((database) =>
        updateSettings(database, { reminders: { isMealsEnabled: true } }),
      );

      expect(notifications.schedule[0]?.title).toBe('Had dinner?');
    });

    test('deleted settings empty the schedule', async () => {
      await changeJournal((database) => database.delete(settings));

      expect(notifications.schedule).toEqual([]);
    });
  });

  describe('pressing a reminder', () => {
    async function pressNextReminder() {
      await act(async () => notifications.pressNotification(notifications.schedule[0]?.id ?? ''));
      await advanceTime();
    }

    test('for a meal opens Add food on its slot', async () => {
      await renderWithReminders({ isMealsEnabled: true });

      await pressNextReminder();
      await pressControl('tab', 'Manual');
      await fillFields({ Calories: '300' });
      await pressButton('Review');

      expect(await screen.findByRole('button', { name: 'Save dinner' })).toBeOnTheScreen();
    });

    test('for water opens today, although another day was selected', async () => {
      await renderWithReminders({ isWaterEnabled: true });
      await pressControl('radio', 'Saturday 9 January');

      await pressNextReminder();

      expect(await screen.findByRole('radio', { name: 'Sunday 10 January' })).toBeChecked();
    });

    test('for a fast opens Fasting', async () => {
      await renderWithReminders({ isFastEndEnabled: true }, (database) =>
        saveFast(database, createTestFast('2027-01-10T08:00', undefined, { targetHours: 12 })),
      );

      await pressNextReminder();

      expect(await screen.findByRole('button', { name: 'End fast' })).toBeOnTheScreen();
    });

    test('that launched the app opens its screen', async () => {
      jest.spyOn(notifications, 'addPressListener').mockImplementationOnce((onPress) => {
        onPress(`fasting:${Date.now()}`);
        return () => undefined;
      });

      await renderWithReminders({ isFastEndEnabled: true });

      expect(await screen.findByRole('button', { name: 'Start fast' })).toBeOnTheScreen();
    });

    test('for a backup opens Backup & Restore', async () => {
      await renderWithReminders({ isBackupEnabled: true });

      await pressNextReminder();

      expect(await screen.findByRole('heading', { name: 'Backup & Restore' })).toBeOnTheScreen();
    });
  });
});
