import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { addDraftItems, useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import * as schema from '@/shared/database/schema';
import { FIXTURE_PHOTO_NAME, FIXTURE_TABLES, PORRIDGE } from '@dev/fixtures/fixtureJournal';
import { createMemoryNotifications } from '@dev/memoryNotifications';
import {
  advanceTime,
  fillFields,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';
import { createTestBilling } from '@dev/testing/testBilling';

import { replaceRecords } from '../../infrastructure/tableQueries';

async function openDeleteData() {
  const notifications = createMemoryNotifications();
  const billing = createTestBilling();
  const app = await renderApp({
    services: { notifications, billing },
    seedJournal: (database) => replaceRecords(database, FIXTURE_TABLES),
  });
  await pressControl('tab', 'Settings');
  await pressButton('Delete all data');
  return { ...app, notifications, billing };
}

async function confirmDeletion(): Promise<void> {
  await fillFields({ 'Type DELETE to confirm': 'delete ' });
  await pressButton('Delete everything');
}

test('the button is disabled until the keyword is typed', async () => {
  await openDeleteData();

  await fillFields({ 'Type DELETE to confirm': 'DELET' });

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('erases every kind of stored data and returns to onboarding', async () => {
  const { journal, services, notifications } = await openDeleteData();
  const clearTemporaryFiles = jest.spyOn(services.files, 'clearTemporaryFiles');
  await services.photos.writePhoto(FIXTURE_PHOTO_NAME, Uint8Array.of(1));
  await services.tokenStorage.writeToken('token');
  await AsyncStorage.setItem('foodCache', '{}');
  notifications.schedule = [{ id: '1', channel: 'water', title: '', body: '', timestampMs: 1 }];
  act(() => addDraftItems([PORRIDGE], 'manual'));

  await confirmDeletion();
  await advanceTime(60_000);

  expect(screen.getByText('Welcome to Platenote')).toBeOnTheScreen();
  const rowCounts = await journal.runQuery((database) =>
    Promise.all(Object.values(schema).map((table) => database.$count(table))),
  );
  expect(new Set(rowCounts)).toEqual(new Set([0]));
  expect(await services.photos.listPhotos()).toEqual([]);
  expect(await services.tokenStorage.readToken()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(notifications.schedule).toEqual([]);
  expect(clearTemporaryFiles).toHaveBeenCalledTimes(1);
  expect(useMealDraftStore.getState().draft.items).toEqual([]);
});

test('waits for a request in flight, so that its result is not stored afterwards', async () => {
  const { billing } = await openDeleteData();
  billing.getEntitlement = () =>
    new Promise((resolve) => setTimeout(resolve, 5000, { state: 'pending' }));
  billing.setEntitlement({ state: 'pending' });
  await advanceTime();

  await confirmDeletion();
  await advanceTime(10_000);

  expect(screen.getByText('Welcome to Platenote')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a failure is shown, and a retry completes the deletion', async () => {
  const { services } = await openDeleteData();
  jest.spyOn(services.files, 'clearTemporaryFiles').mockRejectedValueOnce(new Error('EIO'));
  await confirmDeletion();
  expect(screen.getByText('Not everything was deleted')).toBeOnTheScreen();

  await pressButton('Delete everything');

  expect(await screen.findByText('Welcome to Platenote')).toBeOnTheScreen();
});
