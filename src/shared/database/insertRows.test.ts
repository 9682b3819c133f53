import { createTestJournal } from '@dev/testing/sqlJsConnection';

import { insertRows } from './insertRows';
import { loggedFoods, reflections, waterLogs } from './schema';

test.each([0, 1, 400, 401, 10_000])('inserts %i rows in order', async (rowCount) => {
  const journal = await createTestJournal();
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    id: `water-${index}`,
    date: '2027-01-10',
    ml: index,
    at: 'now',
    updatedAt: 'now',
  }));

  await journal.runTransaction((database) => insertRows(database, waterLogs, rows));

  expect(await journal.runQuery((database) => database.select().from(waterLogs))).toEqual(rows);
});

test('encodes JSON and boolean columns', async () => {
  const journal = await createTestJournal();
  const row = {
    key: 'a',
    item: { kcal: 1 },
    lastLoggedAt: 'now',
    isHidden: true,
    updatedAt: 'now',
  };

  await journal.runTransaction((database) => insertRows(database, loggedFoods, [row]));

  expect(await journal.runQuery((database) => database.select().from(loggedFoods))).toEqual([row]);
});

test('stores an omitted column as NULL', async () => {
  const journal = await createTestJournal();
  const row = { id: '1', date: '2027-01-10', text: 'Fine', updatedAt: 'now' };

  await journal.runTransaction((database) => insertRows(database, reflections, [row]));

  expect(await journal.runQuery((database) => database.select().from(reflections))).toEqual([
    { ...row, mood: null },
  ]);
});
