import { createDecipheriv, pbkdf2Sync } from 'node:crypto';

import JSZip from 'jszip';

import { updateSettings } from '@/features/preferences/infrastructure/settingsQueries';
import { waterLogs } from '@/shared/database/schema';
import { FIXTURE_PHOTO_NAME, FIXTURE_TABLES, MEAL, SETTINGS } from '@dev/fixtures/fixtureJournal';
import {
  createContent,
  createPickedFile,
  createStorage,
  ignoreProgress,
} from '@dev/testing/backupStorage';

import { createBackup, readBackupContent, type CreatedBackup } from './createBackup';
import { openBackup, readBackupFile } from './openBackup';
import { decryptArchive, parseBackupFile } from '../domain/backupCipher';
import { getBackupErrorCode } from '../domain/backupError';

const COMPOSED_PASSPHRASE = 'cr\u00e8me br\u00fbl\u00e9e';
const DECOMPOSED_PASSPHRASE = 'cre\u0300me bru\u0302le\u0301e';
const CONTENT = createContent(FIXTURE_TABLES, { [FIXTURE_PHOTO_NAME]: [1, 2, 3] });

/** Follows docs/backup-format.md with Node's crypto and none of the app's code. */
function decryptWithNode(bytes: Uint8Array, passphrase: string) {
  const file = Buffer.from(bytes);
  const header = file.subarray(0, file.indexOf('\n'));
  const { salt, iv } = JSON.parse(header.toString());
  const key = pbkdf2Sync(passphrase, Buffer.from(salt, 'base64'), 210_000, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(iv, 'base64'));
  decipher.setAAD(header).setAuthTag(file.subarray(-16));
  const ciphertext = file.subarray(header.length + 1, -16);
  const archive = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  return { key: Uint8Array.from(key), archive: Uint8Array.from(archive) };
}

describe('a created backup', () => {
  let backup: CreatedBackup;
  let decrypted: ReturnType<typeof decryptWithNode>;

  beforeAll(async () => {
    const storage = await createStorage(CONTENT);
    await storage.journal.runTransaction((database) =>
      updateSettings(database, { aiEnabled: true }),
    );
    const options = { passphrase: DECOMPOSED_PASSPHRASE, includePhotos: true };
    backup = await createBackup(storage, options, ignoreProgress);
    decrypted = decryptWithNode(backup.file.bytes, COMPOSED_PASSPHRASE);
  });

  const getDecryptionErrorCode = (bytes: Uint8Array) => {
    try {
      decryptArchive(parseBackupFile(bytes), decrypted.key);
      return 'none';
    } catch (error) {
      return getBackupErrorCode(error);
    }
  };

  test('starts with a header line that has a 16-byte salt and a 12-byte IV', () => {
    expect(Buffer.from(backup.file.bytes).toString('latin1')).toMatch(
      /^\{"format":1,"salt":"[\w+/]{22}==","iv":"[\w+/]{16}"\}\n/,
    );
  });

  test('decrypts with Node’s crypto to a manifest, every table and the photos', async () => {
    const zip = await JSZip.loadAsync(decrypted.archive);

    expect(Object.keys(zip.files)).toEqual([
      'manifest.json',
      'settings.json',
      'target_versions.json',
      'meal_entries.json',
      'food_items.json',
      'saved_meals.json',
      'logged_foods.json',
      'user_products.json',
      'water_logs.json',
      'fasts.json',
      'weight_entries.json',
      'reflections.json',
      'ask_messages.json',
      'photos/fixture-photo.jpg',
    ]);
    expect(JSON.parse((await zip.file('meal_entries.json')?.async('string')) ?? '')).toEqual([
      MEAL,
    ]);
  });

  test('omits the AI switch', async () => {
    const zip = await JSZip.loadAsync(decrypted.archive);

    expect(JSON.parse((await zip.file('settings.json')?.async('string')) ?? '')).toEqual([
      SETTINGS,
    ]);
  });

  test('opens with the passphrase in another Unicode normalization form', async () => {
    const file = await readBackupFile(createPickedFile(backup.file.bytes));

    const content = await openBackup(file, COMPOSED_PASSPHRASE, ignoreProgress);

    expect(content).toEqual({ ...CONTENT, createdAt: backup.createdAt });
  });

  test('cannot be decrypted after a flip of any header byte or of sampled later bytes', () => {
    const { length } = backup.file.bytes;
    const indexes = [...Array(100).keys(), length >> 1, length - 17, length - 16, length - 1];

    const codes = indexes.map((flippedIndex) =>
      getDecryptionErrorCode(
        backup.file.bytes.map((byte, index) => (index === flippedIndex ? byte ^ 0xff : byte)),
      ),
    );

    expect(new Set(codes)).toEqual(new Set(['undecryptable']));
  });

  test.each([20, 70, 71, 80, 500, -1])('cannot be decrypted when truncated at %i', (endIndex) => {
    expect(getDecryptionErrorCode(backup.file.bytes.slice(0, endIndex))).toBe('undecryptable');
  });

  test('cannot be decrypted after a change to the header that keeps its values', () => {
    const bytes = Uint8Array.from([...Buffer.from(' '), ...backup.file.bytes]);

    expect(getDecryptionErrorCode(bytes)).toBe('undecryptable');
  });
});

test.each([
  ['%PDF-1.7\n%âãÏÓ\n1 0 obj', 'notBackup'],
  ['', 'notBackup'],
  ['{"format":"pdf"}\n', 'notBackup'],
  ['{"format":2,"kdf":"argon2"}\nabc', 'newerVersion'],
])('a file with the content %j is refused as %s', async (text, expectedCode) => {
  await expect(readBackupFile(createPickedFile(Buffer.from(text)))).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('refuses a file of more than 100 MB without reading it', async () => {
  const readBytes = jest.fn();

  const reading = readBackupFile({ name: 'video.mp4', size: 100_000_001, readBytes });

  await expect(reading).rejects.toMatchObject({ code: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('refuses to back up more than 100 MB of photos', async () => {
  const names = ['a.jpg', 'b.jpg', 'c.jpg'];
  const mealEntries = names.map((name) => ({ ...MEAL, id: name, photoUri: name }));
  const bytes = new Uint8Array(34_000_000);
  const photos = new Map(names.map((name) => [name, bytes]));
  const storage = await createStorage({ ...createContent({ mealEntries }), photos });

  await expect(readBackupContent(storage, true, ignoreProgress)).rejects.toMatchObject({
    code: 'tooLarge',
  });
});

test('refuses to back up a row that restore would refuse', async () => {
  const storage = await createStorage(CONTENT);
  await storage.journal.runTransaction(async (database) => {
    await database.update(waterLogs).set({ ml: -1 });
  });

  await expect(readBackupContent(storage, true, ignoreProgress)).rejects.toMatchObject({
    code: 'invalidContent',
  });
});

test.each([
  [true, [FIXTURE_PHOTO_NAME]],
  [false, []],
])('with includePhotos %s, reads the photos %j', async (includePhotos, expectedNames) => {
  const storage = await createStorage(CONTENT);
  await storage.photos.writePhoto('unreferenced.jpg', Uint8Array.of(1));

  const { photos } = await readBackupContent(storage, includePhotos, ignoreProgress);

  expect([...photos.keys()]).toEqual(expectedNames);
});

test('backs up a meal whose photo file is missing', async () => {
  const storage = await createStorage(createContent({ mealEntries: [MEAL] }));

  const { tables, photos } = await readBackupContent(storage, true, ignoreProgress);

  expect(tables.mealEntries).toEqual([MEAL]);
  expect(photos.size).toBe(0);
});
