import { fireEvent, screen } from '@testing-library/react-native';

import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { readSettings } from '@/features/preferences/infrastructure/settingsQueries';
import type { FileExchange } from '@/shared/services/files';
import { createTestMeal } from '@dev/testing/createTestMeal';
import {
  advanceTime,
  fillFields,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

const PASSPHRASES = { Passphrase: 'plum otter', 'Repeat passphrase': 'plum otter' };

async function openCreateBackup() {
  const app = await renderApp({
    seedJournal: (database) => saveMeal(database, createTestMeal({}, { photoUri: 'lunch.jpg' })),
  });
  await app.services.photos.writePhoto('lunch.jpg', new Uint8Array(50_000));
  const shareFile = jest.spyOn<FileExchange, 'shareFile'>(app.services.files, 'shareFile');
  await pressControl('tab', 'Settings');
  await pressButton(/^Backup & Restore/);
  await pressButton('Create backup');
  return { ...app, shareFile };
}

async function submitForm(): Promise<void> {
  await fillFields(PASSPHRASES);
  await pressButton('Encrypt and share');
  await advanceTime(1000);
}

test('refuses a passphrase of seven characters and one that is repeated differently', async () => {
  const { shareFile } = await openCreateBackup();
  await fillFields({ Passphrase: '1234567', 'Repeat passphrase': '1234568' });

  await pressButton('Encrypt and share');

  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(screen.getByText('The two passphrases don’t match')).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

test('shares the file, and records the backup only once the user says that it is saved', async () => {
  const { journal, shareFile } = await openCreateBackup();

  await submitForm();

  expect(shareFile.mock.calls.map(([file]) => file.name)).toEqual([
    'platenote-2027-01-10.platenote',
  ]);
  expect(shareFile.mock.calls[0]?.[0].bytes.length).toBeGreaterThan(50_000);
  expect((await journal.runQuery(readSettings)).lastBackupAt).toBeNull();
  await pressButton('Yes, it’s saved');
  expect(await screen.findByText('No meals logged since')).toBeOnTheScreen();
  expect(screen.getByText('Last backup today')).toBeOnTheScreen();
});

test('the switch leaves photos out', async () => {
  const { shareFile } = await openCreateBackup();
  fireEvent(screen.getByLabelText('Include photos'), 'valueChange', false);

  await submitForm();

  expect(shareFile.mock.calls[0]?.[0].bytes.length).toBeLessThan(5000);
});

test('Cancel shares nothing and keeps the form', async () => {
  const { shareFile } = await openCreateBackup();
  await fillFields(PASSPHRASES);
  fireEvent.press(screen.getByRole('button', { name: 'Encrypt and share' }));
  await advanceTime(10);

  await pressButton('Cancel');
  await advanceTime(1000);

  expect(shareFile).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue('plum otter');
});

test('a full phone is named as the cause, and the file can be shared again', async () => {
  const { shareFile } = await openCreateBackup();
  shareFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await submitForm();
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Yes, it’s saved' })).toBeDisabled();

  await pressButton('Share it again');

  expect(screen.getByRole('button', { name: 'Yes, it’s saved' })).toBeEnabled();
});
