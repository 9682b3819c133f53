import { getTableColumns } from 'drizzle-orm';
import JSZip from 'jszip';

import * as schema from '@/shared/database/schema';
import {
  ACTIVE_FAST,
  FIXTURE_PHOTO_NAME,
  FIXTURE_TABLES,
  FOOD_ITEM,
  MEAL,
  REFLECTION,
  WATER_LOG,
} from '@dev/fixtures/fixtureJournal';
import { createContent, ignoreProgress } from '@dev/testing/backupStorage';

import { readArchive, writeArchive } from './backupArchive';
import { BackupError } from '../domain/backupError';
import { RECORD_TABLE_NAMES, TABLE_NAMES } from '../domain/journalTables';
import { createContentCounter } from '../domain/sizeLimits';

const CONTENT = createContent(FIXTURE_TABLES, { [FIXTURE_PHOTO_NAME]: [1, 2, 3] });

/** Reads a valid archive after `editZip` has changed it. */
async function readEditedArchive(editZip: (zip: JSZip) => void) {
  const zip = await JSZip.loadAsync(await writeArchive(CONTENT, ignoreProgress));
  editZip(zip);
  return readArchive(await zip.generateAsync({ type: 'uint8array' }), ignoreProgress);
}

test('the backup covers every table of the schema', () => {
  expect([...TABLE_NAMES].sort()).toEqual(Object.keys(schema).sort());
});

test.each(RECORD_TABLE_NAMES)('the backup covers every column of %s', async (name) => {
  const { tables } = await readEditedArchive(() => undefined);

  expect(Object.keys(tables[name][0] ?? {}).sort()).toEqual(
    Object.keys(getTableColumns(schema[name])).sort(),
  );
});

test('reads an archive that another tool wrote with a directory entry', async () => {
  expect(await readEditedArchive((zip) => zip.folder('photos'))).toEqual(CONTENT);
});

test.each(['../x', 'photos/../settings.json', 'photos/../../x.jpg', '/x', 'photos/a/b.jpg'])(
  'refuses a zip entry named %s',
  async (name) => {
    const reading = readEditedArchive((zip) => zip.file(name, '[]', { createFolders: false }));

    await expect(reading).rejects.toMatchObject({
      code: 'invalidContent',
      message: `unexpected zip entry "${name}"`,
    });
  },
);

test('refuses an entry that inflates to more than 64 MB', async () => {
  const reading = readEditedArchive((zip) =>
    zip.file('fasts.json', new Uint8Array(64_000_001), {
      compression: 'DEFLATE',
      compressionOptions: { level: 1 },
    }),
  );

  await expect(reading).rejects.toMatchObject({
    code: 'tooLarge',
    message: 'entry fasts.json exceeds the limit of 64000000 bytes',
  });
});

test('refuses to write an entry that reading would refuse', async () => {
  const photos = new Map([[FIXTURE_PHOTO_NAME, new Uint8Array(64_000_001)]]);

  await expect(writeArchive({ ...CONTENT, photos }, ignoreProgress)).rejects.toMatchObject({
    code: 'tooLarge',
  });
});

test('refuses entries that together exceed 160 MB', () => {
  const countEntryBytes = createContentCounter();
  for (const name of ['a', 'b', 'c', 'd']) countEntryBytes(name, 40_000_000);

  expect(() => countEntryBytes('e', 1)).toThrow('the archive content exceeds the limit');
});

test.each([
  ['water_logs.json', [{ ...WATER_LOG, ml: 0 }], 'waterLogs.0.ml'],
  ['water_logs.json', [{ ...WATER_LOG, date: '2027-02-30' }], 'waterLogs.0.date'],
  ['water_logs.json', [WATER_LOG, WATER_LOG], 'waterLogs has a duplicate id'],
  ['water_logs.json', {}, 'waterLogs: Invalid input'],
  ['food_items.json', [{ ...FOOD_ITEM, kcal: '300' }], 'foodItems.0.kcal'],
  ['food_items.json', [{ ...FOOD_ITEM, mealEntryId: 'other' }], 'not in mealEntries'],
  ['meal_entries.json', [{ ...MEAL, photoUri: '../journal.db' }], 'mealEntries.0.photoUri'],
  ['fasts.json', [ACTIVE_FAST, { ...ACTIVE_FAST, id: 'other' }], 'more than one active'],
  ['reflections.json', [REFLECTION, { ...REFLECTION, id: 'other' }], 'duplicate date'],
  ['settings.json', [], 'settings must have exactly one row'],
])('refuses invalid rows in %s (case %#)', async (entryName, rows, expectedMessage) => {
  const reading = readEditedArchive((zip) => zip.file(entryName, JSON.stringify(rows)));

  await expect(reading).rejects.toMatchObject({
    code: 'invalidContent',
    message: expect.stringContaining(expectedMessage),
  });
});

test('refuses an archive that lacks a table', async () => {
  await expect(readEditedArchive((zip) => zip.remove('fasts.json'))).rejects.toMatchObject({
    code: 'invalidContent',
    message: 'zip entry fasts.json is missing',
  });
});

test('refuses a table that is not JSON', async () => {
  await expect(readEditedArchive((zip) => zip.file('fasts.json', '[{'))).rejects.toMatchObject({
    code: 'invalidContent',
  });
});

test('reports a newer schema version before the tables that it does not know', async () => {
  const reading = readEditedArchive((zip) =>
    zip.file('manifest.json', '{"schemaVersion":999}').file('workouts.json', '[]'),
  );

  await expect(reading).rejects.toMatchObject({ code: 'newerVersion' });
});

test('stops compressing when the progress report rejects', async () => {
  const writing = writeArchive(CONTENT, async ({ fraction = 0 }) => {
    if (fraction > 0.5) throw new BackupError('cancelled', 'the task was aborted');
  });

  await expect(writing).rejects.toMatchObject({ code: 'cancelled' });
});
