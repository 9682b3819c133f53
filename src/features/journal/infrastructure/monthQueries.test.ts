import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { saveReflection } from '@/features/reflections/infrastructure/reflectionQueries';
import { addWater } from '@/features/water/infrastructure/waterQueries';
import type { Database } from '@/shared/database/journalDatabase';
import { fasts } from '@/shared/database/schema';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { createTestJournal } from '@dev/testing/sqlJsConnection';

import { readJournalMonth } from './monthQueries';

async function readJanuary(seedJournal: (database: Database) => Promise<unknown>) {
  const journal = await createTestJournal();
  await journal.runTransaction(seedJournal);
  return (await journal.runQuery((database) => readJournalMonth(database, '2027-01-01'))).days;
}

function insertFast(database: Database, start: string, end: string) {
  const [startAt, endAt] = [new Date(start).toISOString(), new Date(end).toISOString()];
  return database
    .insert(fasts)
    .values({ id: start, startAt, endAt, state: 'completed', updatedAt: endAt });
}

test('lists only the days of the month, newest first', async () => {
  const days = await readJanuary(async (database) => {
    for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) {
      await saveMeal(database, createTestMeal({}, { date }));
    }
  });

  expect(days.map((day) => day.date)).toEqual(['2027-01-31', '2027-01-01']);
});

test('lists a day that has records but no meal', async () => {
  const reflection = { date: '2027-01-05', text: 'Rest day', mood: null };

  const days = await readJanuary(async (database) => {
    await addWater(database, { date: '2027-01-05', ml: 250 });
    await saveReflection(database, reflection);
  });

  expect(days).toEqual([{ date: '2027-01-05', waterMl: 250, reflection }]);
});

test('attributes a whole fast to the day on which it ended', async () => {
  const days = await readJanuary(async (database) => {
    await insertFast(database, '2026-12-31T20:00', '2027-01-01T10:00');
    await insertFast(database, '2027-01-31T20:00', '2027-02-01T10:00');
  });

  expect(days).toEqual([{ date: '2027-01-01', fastedMs: 14 * 3_600_000 }]);
});
