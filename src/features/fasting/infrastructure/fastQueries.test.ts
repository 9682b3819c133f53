import type { JournalDatabase } from '@/shared/database/journalDatabase';
import { fasts } from '@/shared/database/schema';
import { createTestFast } from '@dev/testing/createTestFast';
import { createTestJournal } from '@dev/testing/sqlJsConnection';

import { readFastsInRange, saveFast } from './fastQueries';
import { getDateRange, type Fast } from '../domain/fast';

let journal: JournalDatabase;

beforeEach(async () => {
  jest.useRealTimers();
  journal = await createTestJournal();
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00') });
});

/** Bypasses the rules, as a merged backup does. */
const insertFasts = (...rows: Fast[]) =>
  journal.runTransaction((database) =>
    database.insert(fasts).values(rows.map((row) => ({ ...row, updatedAt: row.startAt }))),
  );
const submitFast = (fast: Fast) => journal.runTransaction((database) => saveFast(database, fast));
const countFasts = () => journal.runQuery((database) => database.$count(fasts));

test('refuses a second active fast', async () => {
  await submitFast(createTestFast('2027-01-10T08:00'));

  const refusal = await submitFast(createTestFast('2027-01-10T12:00'));

  expect(refusal).toBe('A fast is already running. End it before you start another.');
  expect(await countFasts()).toBe(1);
});

test('the database itself rejects a second active fast', async () => {
  await insertFasts(createTestFast('2027-01-10T08:00'));

  await expect(insertFasts(createTestFast('2027-01-10T09:00'))).rejects.toMatchObject({
    cause: { message: 'UNIQUE constraint failed: fasts.state' },
  });
});

test.each([
  ['2027-01-10T12:01', undefined, 'The start can’t be in the future.'],
  ['2027-01-10T08:00', '2027-01-10T12:01', 'The end can’t be in the future.'],
  ['2027-01-10T08:00', '2027-01-10T08:00', 'The end must be after the start.'],
])('refuses a fast from %s to %s', async (start, end, expectedRefusal) => {
  expect(await submitFast(createTestFast(start, end))).toBe(expectedRefusal);
});

test('refuses an earlier start inside a completed fast, naming it', async () => {
  await insertFasts(createTestFast('2027-01-09T20:00', '2027-01-10T10:00'));

  expect(await submitFast(createTestFast('2027-01-10T09:59'))).toBe(
    'This overlaps your fast from 9 Jan, 20:00 to 10 Jan, 10:00.',
  );
});

test('refuses an end inside the active fast, naming it', async () => {
  await insertFasts(createTestFast('2027-01-09T20:00'));

  expect(await submitFast(createTestFast('2027-01-09T08:00', '2027-01-09T21:00'))).toBe(
    'This overlaps your current fast, which started on 9 Jan, 20:00.',
  );
});

test('accepts a start in the minute in which the previous fast ended', async () => {
  await insertFasts(createTestFast('2027-01-09T20:00', '2027-01-10T10:00:45'));

  expect(await submitFast(createTestFast('2027-01-10T10:00'))).toBeNull();
});

test('accepts an overlap with a cancelled fast', async () => {
  await insertFasts(createTestFast('2027-01-09T20:00', '2027-01-10T10:00', { state: 'cancelled' }));

  expect(await submitFast(createTestFast('2027-01-10T08:00'))).toBeNull();
});

test('ends a fast that already overlaps a merged one', async () => {
  const activeFast = createTestFast('2027-01-10T08:00');
  await insertFasts(activeFast, createTestFast('2027-01-09T20:00', '2027-01-10T10:00'));

  const endAt = new Date().toISOString();

  expect(await submitFast({ ...activeFast, endAt, state: 'completed' })).toBeNull();
});

test('a range has the completed and active fasts that overlap it', async () => {
  await insertFasts(
    createTestFast('2027-01-08T10:00', '2027-01-09T00:00', { id: 'before' }),
    createTestFast('2027-01-08T20:00', '2027-01-09T10:00', { id: 'completed' }),
    createTestFast('2027-01-09T11:00', '2027-01-09T12:00', { id: 'cancelled', state: 'cancelled' }),
    createTestFast('2027-01-09T20:00', undefined, { id: 'active' }),
  );

  const rows = await journal.runQuery((database) =>
    readFastsInRange(database, getDateRange('2027-01-09', '2027-01-09')),
  );

  expect(rows.map(({ id }) => id)).toEqual(['completed', 'active']);
});
