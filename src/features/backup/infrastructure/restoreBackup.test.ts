import fc from 'fast-check';

import { getFastedMs } from '@/features/fasting/domain/fast';
import {
  readSettings,
  updateSettings,
} from '@/features/preferences/infrastructure/settingsQueries';
import { openJournalDatabase } from '@/shared/database/journalDatabase';
import {
  ACTIVE_FAST,
  COMPLETED_FAST,
  FIXTURE_PHOTO_NAME,
  FIXTURE_TABLES,
  FOOD_ITEM,
  MEAL,
  PORRIDGE,
  REFLECTION,
  SETTINGS,
  TARGET_VERSION,
  USER_PRODUCT,
  WATER_LOG,
} from '@dev/fixtures/fixtureJournal';
import {
  createContent,
  createStorage,
  ignoreProgress,
  readState,
  writeState,
} from '@dev/testing/backupStorage';
import { journalArbitrary } from '@dev/testing/journalArbitrary';
import { createMemoryPhotoStorage } from '@dev/testing/memoryPhotoStorage';
import { createSqlJsConnection } from '@dev/testing/sqlJsConnection';

import { readArchive, writeArchive } from './backupArchive';
import { readBackupContent, type JournalStorage } from './createBackup';
import { restoreBackup } from './restoreBackup';
import type { JournalTables } from '../domain/journalTables';

const EARLIER = '2027-01-09T10:00:00.000Z';
const LATER = '2027-01-10T08:00:00.000Z';
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 40 };

/** A backup without the encryption, which has its own tests and is slow by design. */
async function exportContent(storage: JournalStorage, includePhotos = true) {
  const content = await readBackupContent(storage, includePhotos, ignoreProgress);
  return readArchive(await writeArchive(content, ignoreProgress), ignoreProgress);
}

async function mergeJournals(phone: Partial<JournalTables>, backup: Partial<JournalTables>) {
  const storage = await createStorage(createContent(phone));
  await restoreBackup(storage, createContent(backup), 'merge');
  return (await readState(storage)).tables;
}

describe('properties', () => {
  test('backup then replace reproduces any journal over any other, photos included', async () => {
    await fc.assert(
      fc.asyncProperty(journalArbitrary, journalArbitrary, async (source, previous) => {
        const content = await exportContent(await createStorage(source));
        // A photo's name is a UUID, so equal names on two phones mean equal bytes.
        const photos = new Map(
          [...previous.photos].map(([name, bytes]) => [name, source.photos.get(name) ?? bytes]),
        );
        const storage = await createStorage({ ...previous, photos });

        await restoreBackup(storage, content, 'replace');

        expect(await readState(storage)).toEqual(source);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('merging twice equals merging once', async () => {
    await fc.assert(
      fc.asyncProperty(journalArbitrary, journalArbitrary, async (source, phone) => {
        const content = await exportContent(await createStorage(source));
        const storage = await createStorage(phone);
        await restoreBackup(storage, content, 'merge');
        const mergedOnce = await readState(storage);

        await restoreBackup(storage, content, 'merge');

        expect(await readState(storage)).toEqual(mergedOnce);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('merging a journal’s own backup changes nothing', async () => {
    await fc.assert(
      fc.asyncProperty(journalArbitrary, fc.boolean(), async (phone, includePhotos) => {
        const storage = await createStorage(phone);

        await restoreBackup(storage, await exportContent(storage, includePhotos), 'merge');

        expect(await readState(storage)).toEqual(phone);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('merge', () => {
  test.each([
    ['a newer record of the backup wins', LATER, 500],
    ['an older record of the backup loses', EARLIER, 330],
    ['on equal times the phone’s record stays', WATER_LOG.updatedAt, 330],
  ])('%s', async (_name, updatedAt, expectedMl) => {
    const { waterLogs } = await mergeJournals(
      { waterLogs: [WATER_LOG] },
      { waterLogs: [{ ...WATER_LOG, ml: 500, updatedAt }] },
    );

    expect(waterLogs.map(({ ml }) => ml)).toEqual([expectedMl]);
  });

  test('brings back a record deleted since the backup, and keeps one added since', async () => {
    const { waterLogs } = await mergeJournals(
      { waterLogs: [{ ...WATER_LOG, id: 'added' }] },
      { waterLogs: [{ ...WATER_LOG, id: 'deleted' }] },
    );

    expect(waterLogs.map(({ id }) => id)).toEqual(['added', 'deleted']);
  });

  test.each([
    ['a newer meal brings only its own items', LATER, ['Toast']],
    ['an older meal brings none of its items', EARLIER, ['Tea', 'Egg']],
  ])('%s', async (_name, updatedAt, expectedNames) => {
    const createItems = (names: string[]) =>
      names.map((name, position) => ({ ...FOOD_ITEM, id: name, name, position }));

    const { foodItems } = await mergeJournals(
      { mealEntries: [MEAL], foodItems: createItems(['Tea', 'Egg']) },
      { mealEntries: [{ ...MEAL, updatedAt }], foodItems: createItems(['Toast']) },
    );

    expect(foodItems.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('keeps the phone’s settings', async () => {
    const { settings } = await mergeJournals({}, { settings: [{ ...SETTINGS, glassMl: 100 }] });

    expect(settings[0]?.glassMl).toBe(330);
  });

  test('matches target versions by date', async () => {
    const { targetVersions } = await mergeJournals(
      { targetVersions: [TARGET_VERSION] },
      { targetVersions: [{ ...TARGET_VERSION, kcalTarget: 1800, updatedAt: LATER }] },
    );

    expect(targetVersions.map(({ kcalTarget }) => kcalTarget)).toEqual([1800]);
  });

  test('matches the user’s products by barcode', async () => {
    const { userProducts } = await mergeJournals(
      { userProducts: [USER_PRODUCT] },
      { userProducts: [{ ...USER_PRODUCT, item: { ...PORRIDGE, kcal: 99 }, updatedAt: LATER }] },
    );

    expect(userProducts.map(({ item }) => item.kcal)).toEqual([99]);
  });

  test.each([
    ['Slept well.', 'Long walk.', 'Long walk.\n\nSlept well.'],
    ['Slept well. Long walk.', 'Long walk.', 'Slept well. Long walk.'],
    ['Slept well.', 'Slept well. Long walk.', 'Slept well. Long walk.'],
  ])('reflections %j and %j of one date become %j', async (phoneText, backupText, expectedText) => {
    const { reflections } = await mergeJournals(
      { reflections: [{ ...REFLECTION, text: phoneText }] },
      { reflections: [{ ...REFLECTION, id: 'other', text: backupText, updatedAt: EARLIER }] },
    );

    expect(reflections).toEqual([{ ...REFLECTION, text: expectedText }]);
  });

  test('a joined reflection of more than 5,000 characters still backs up and restores', async () => {
    const phone = await createStorage(
      createContent({ reflections: [{ ...REFLECTION, text: 'a'.repeat(5000) }] }),
    );
    const reflections = [{ ...REFLECTION, id: 'other', text: 'b'.repeat(5000) }];
    await restoreBackup(phone, createContent({ reflections }), 'merge');
    const newPhone = await createStorage();

    await restoreBackup(newPhone, await exportContent(phone), 'replace');

    expect((await readState(newPhone)).tables.reflections[0]?.text).toHaveLength(10_002);
  });

  test('keeps overlapping completed fasts, and their overlap counts once', async () => {
    const overlappingFast = {
      ...COMPLETED_FAST,
      id: 'other',
      startAt: '2027-01-09T06:00:00.000Z',
      endAt: '2027-01-09T10:00:00.000Z',
    };

    const { fasts } = await mergeJournals(
      { fasts: [COMPLETED_FAST] },
      { fasts: [overlappingFast] },
    );

    expect(fasts).toHaveLength(2);
    expect(getFastedMs(fasts, { startMs: 0, endMs: Infinity }, new Date()) / 3_600_000).toBe(15);
  });

  test.each([
    [LATER, { 'fast-2': 'cancelled', other: 'active' }],
    [EARLIER, { 'fast-2': 'active', other: 'cancelled' }],
  ])('of two active fasts the later start stays active (backup: %s)', async (startAt, expected) => {
    const { fasts } = await mergeJournals(
      { fasts: [ACTIVE_FAST] },
      { fasts: [{ ...ACTIVE_FAST, id: 'other', startAt }] },
    );

    expect(Object.fromEntries(fasts.map(({ id, state }) => [id, state]))).toEqual(expected);
  });
});

describe('replace', () => {
  test('takes the backup’s settings and time, and keeps the phone’s AI switch', async () => {
    const storage = await createStorage();
    await storage.journal.runTransaction((database) =>
      updateSettings(database, { aiEnabled: true }),
    );

    await restoreBackup(storage, createContent(), 'replace');

    expect(await storage.journal.runQuery(readSettings)).toMatchObject({
      glassMl: 330,
      weightUnit: 'lb',
      aiEnabled: true,
      lastBackupAt: '2027-01-10T09:00:00.000Z',
    });
  });

  test('without photos in the backup, keeps only the photos that restored records refer to', async () => {
    const mealEntries = [MEAL, { ...MEAL, id: 'removed', photoUri: 'removed.jpg' }];
    const storage = await createStorage(
      createContent({ mealEntries }, { [FIXTURE_PHOTO_NAME]: [1], 'removed.jpg': [2] }),
    );

    await restoreBackup(storage, createContent({ mealEntries: [MEAL] }), 'replace');

    const { tables, photos } = await readState(storage);
    expect(tables.mealEntries).toEqual([MEAL]);
    expect([...photos]).toEqual([[FIXTURE_PHOTO_NAME, Uint8Array.of(1)]]);
  });

  test('clears a reference to a photo that is in neither the backup nor the phone', async () => {
    const storage = await createStorage();

    await restoreBackup(storage, createContent({ mealEntries: [MEAL] }), 'replace');

    expect((await readState(storage)).tables.mealEntries[0]?.photoUri).toBeNull();
  });

  test('keeps the photo of an unsaved draft', async () => {
    const storage = await createStorage(createContent({}, { 'draft.jpg': [1] }));

    await restoreBackup(storage, createContent(), 'replace');

    expect(await storage.photos.listPhotos()).toEqual(['draft.jpg']);
  });

  test('overwrites a partial photo that an interrupted restore left', async () => {
    const storage = await createStorage(createContent({}, { [FIXTURE_PHOTO_NAME]: [1] }));
    const content = createContent({ mealEntries: [MEAL] }, { [FIXTURE_PHOTO_NAME]: [1, 2, 3] });

    await restoreBackup(storage, content, 'replace');

    expect(await storage.photos.readPhoto(FIXTURE_PHOTO_NAME)).toEqual(Uint8Array.of(1, 2, 3));
  });
});

describe('failure injection', () => {
  const PREVIOUS = createContent(
    {
      settings: [{ ...SETTINGS, glassMl: 200 }],
      mealEntries: [{ ...MEAL, photoUri: 'previous.jpg', updatedAt: EARLIER }],
      foodItems: [{ ...FOOD_ITEM, name: 'Previous' }],
      fasts: [{ ...ACTIVE_FAST, id: 'previous', startAt: EARLIER }],
      reflections: [{ ...REFLECTION, id: 'previous', text: 'Previous' }],
    },
    { 'previous.jpg': [9] },
  );
  const BACKUP = createContent(FIXTURE_TABLES, { [FIXTURE_PHOTO_NAME]: [1, 2, 3] });

  /** Fails the operation at `failureIndex` among all SQL statements and photo writes. */
  async function restoreWithFailure(mode: 'merge' | 'replace', failureIndex: number) {
    const connection = await createSqlJsConnection();
    const photos = createMemoryPhotoStorage();
    const storage = { journal: await openJournalDatabase(connection), photos };
    await writeState(storage, PREVIOUS);
    const operations: string[] = [];
    const recordOperation = (operation: string) => {
      if (operations.push(operation) === failureIndex + 1) throw new Error('injected failure');
    };
    const journal = await openJournalDatabase({
      async executeScript(sql) {
        if (!sql.startsWith('PRAGMA')) recordOperation(sql);
        await connection.executeScript(sql);
      },
      async executeStatement(sql, parameters) {
        if (!sql.startsWith('PRAGMA')) recordOperation(sql);
        return connection.executeStatement(sql, parameters);
      },
    });
    const writePhoto: typeof photos.writePhoto = async (name, bytes) => {
      await photos.writePhoto(name, bytes.slice(0, 1));
      recordOperation('writePhoto');
      await photos.writePhoto(name, bytes);
    };

    const isRestored = await restoreBackup(
      { journal, photos: { ...photos, writePhoto } },
      BACKUP,
      mode,
    ).then(
      () => true,
      () => false,
    );
    return { isRestored, operations, state: await readState(storage) };
  }

  test.each(['replace', 'merge'] as const)(
    'a failure at any step of %s, up to its commit, leaves the previous journal and photos',
    async (mode) => {
      const { operations } = await restoreWithFailure(mode, Infinity);
      expect(operations.slice(0, operations.indexOf('COMMIT'))).toContain('writePhoto');

      for (let index = 0; index <= operations.indexOf('COMMIT'); index++) {
        const { isRestored, state } = await restoreWithFailure(mode, index);

        expect(isRestored).toBe(false);
        expect(state).toEqual({ tables: PREVIOUS.tables, photos: PREVIOUS.photos });
      }
    },
  );

  test('a failure of the photo cleanup after the commit does not fail the restore', async () => {
    const { operations } = await restoreWithFailure('replace', Infinity);

    const result = await restoreWithFailure('replace', operations.indexOf('COMMIT') + 1);

    expect(result.isRestored).toBe(true);
    expect(result.state.tables).toEqual(FIXTURE_TABLES);
  });
});
