import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { FIXTURE_PASSPHRASE } from '@dev/fixtures/fixtureJournal';
import { createMemoryNotifications } from '@dev/memoryNotifications';
import { createPickedFile } from '@dev/testing/backupStorage';
import { createTestMeal } from '@dev/testing/createTestMeal';
import {
  advanceTime,
  fillFields,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

import { countPhoneRecords } from '../../infrastructure/tableQueries';

const BACKUP_BYTES = readFileSync('dev/fixtures/backup-format-1.platenote');
/** The day of the fixture's meal of 412.5 kcal. */
const NOW = '2027-01-09T22:00';

async function pickFromOnboarding(bytes: Uint8Array) {
  const app = await renderApp({ now: NOW, isOnboarded: false });
  app.services.files.pickFile = async () => createPickedFile(bytes);
  await pressButton('I am 13 or over');
  await pressButton('Restore from a backup');
  await pressButton('Choose a file');
  return app;
}

async function enterPassphrase(passphrase: string): Promise<void> {
  await fillFields({ Passphrase: passphrase });
  await pressButton('Open backup');
  await advanceTime(1000);
}

/** The phone has one meal of 300 kcal on the same day. */
async function previewFromSettings(notifications = createMemoryNotifications()) {
  const app = await renderApp({
    now: NOW,
    services: { notifications },
    seedJournal: (database) => saveMeal(database, createTestMeal({}, { date: '2027-01-09' })),
  });
  app.services.files.pickFile = async () => createPickedFile(BACKUP_BYTES);
  await pressControl('tab', 'Settings');
  await pressButton(/^Backup & Restore/);
  await pressButton(/^Restore from a backup/);
  await pressButton('Choose a file');
  await enterPassphrase(FIXTURE_PASSPHRASE);
  return app;
}

test('a new phone is not asked whether to merge, and ends on Today with the old targets', async () => {
  await pickFromOnboarding(BACKUP_BYTES);
  await enterPassphrase(FIXTURE_PASSPHRASE);
  expect(screen.getByLabelText('Meals: 1 in the backup')).toBeOnTheScreen();
  expect(screen.queryByText('Merge with this phone')).toBeNull();

  await pressButton('Restore');

  expect(await screen.findByText('413 of 2,100 kcal')).toBeOnTheScreen();
});

test('a wrong passphrase says "Could not decrypt"', async () => {
  await pickFromOnboarding(BACKUP_BYTES);

  await enterPassphrase('another passphrase');

  expect(screen.getByText('Could not decrypt')).toBeOnTheScreen();
});

test.each([
  ['%PDF-1.7\n', 'Not a Platenote backup'],
  ['{"format":2,"salt":"","iv":""}\n', 'Update Platenote to restore this'],
])('a file that starts with %j says %j without asking for a passphrase', async (text, title) => {
  await pickFromOnboarding(Buffer.from(text));

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Passphrase')).toBeNull();
});

test('a merge shows the meals of both sides on Today', async () => {
  await previewFromSettings();
  expect(screen.getByLabelText('Fasts: 2 in the backup, 0 on this phone')).toBeOnTheScreen();

  await pressButton('Merge with this phone');

  expect(await screen.findByText('713 of 2,100 kcal')).toBeOnTheScreen();
});

test('a failed replace says so, and succeeds on a retry without the passphrase', async () => {
  const { services } = await previewFromSettings();
  jest.spyOn(services.photos, 'writePhoto').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Replace this phone’s journal');
  await pressButton('Replace');
  expect(screen.getByText(/^Your journal is as it was\. .*out of storage/)).toBeOnTheScreen();

  await pressButton('Replace');

  expect(await screen.findByText('413 of 2,100 kcal')).toBeOnTheScreen();
});

test('a replace schedules the backup’s reminders', async () => {
  const notifications = createMemoryNotifications();
  notifications.permission = 'granted';
  await previewFromSettings(notifications);
  expect(notifications.schedule).toEqual([]);

  await pressButton('Replace this phone’s journal');
  await pressButton('Replace');
  await advanceTime(1000);

  expect(notifications.schedule[0]).toMatchObject({
    channel: 'water',
    timestampMs: new Date('2027-01-10T10:00').getTime(),
  });
});

test('declining the replace keeps the journal and returns to the counts', async () => {
  const { journal } = await previewFromSettings();
  await pressButton('Replace this phone’s journal');

  await pressButton('Keep my journal');

  expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  expect(await journal.runQuery(countPhoneRecords)).toMatchObject({ mealEntries: 1, fasts: 0 });
});
