import { openJournalDatabase } from '@/shared/database/journalDatabase';
import { FIXTURE_TABLES } from '@dev/fixtures/fixtureJournal';
import { createContent, writeState } from '@dev/testing/backupStorage';
import { createMemoryPhotoStorage } from '@dev/testing/memoryPhotoStorage';
import { createSqlJsConnection } from '@dev/testing/sqlJsConnection';

import { eraseDatabase } from './deleteAllData';

async function createFilledJournal() {
  const connection = await createSqlJsConnection();
  const journal = await openJournalDatabase(connection);
  await writeState({ journal, photos: createMemoryPhotoStorage() }, createContent(FIXTURE_TABLES));
  return { connection, journal };
}

test('no deleted text remains in the bytes of the database file', async () => {
  const { connection, journal } = await createFilledJournal();

  await eraseDatabase(journal);

  const fileText = Buffer.from(connection.database.export()).toString('latin1');
  expect(fileText).toContain('CREATE TABLE reflections');
  expect(fileText).not.toMatch(/Porridge|slow morning|oat fibre|2027-01/);
});

test('no frame remains in the write-ahead log', async () => {
  const { connection, journal } = await createFilledJournal();
  const readFrameCount = async () =>
    (await connection.executeStatement('PRAGMA wal_checkpoint(PASSIVE)', []))[0]?.[1];
  expect(await readFrameCount()).toBeGreaterThan(0);

  await eraseDatabase(journal);

  expect(await readFrameCount()).toBe(0);
});
