import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { updateSettings } from '@/features/preferences/infrastructure/settingsQueries';
import { addWater } from '@/features/water/infrastructure/waterQueries';
import type { Database } from '@/shared/database/journalDatabase';
import { fasts, reflections, weightEntries } from '@/shared/database/schema';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { createTestJournal } from '@dev/testing/sqlJsConnection';

import { CSV_EXPORTS, type ExportKind } from './csvExports';

const RECORD = { id: 'id-1', date: '2027-01-10', createdAt: 'now', updatedAt: 'now' };

async function exportFirstRow(
  kind: ExportKind,
  seedJournal: (database: Database) => Promise<unknown>,
) {
  const journal = await createTestJournal();
  await journal.runTransaction(seedJournal);
  return (await journal.runQuery(CSV_EXPORTS[kind])).split('\r\n')[1];
}

test('a meal row leaves unknown nutrients blank', async () => {
  const meal = createTestMeal({ proteinG: 0.1 + 0.2 }, { id: 'id-1' });

  expect(await exportFirstRow('meals', (database) => saveMeal(database, meal))).toBe(
    '2027-01-10,12:00,Lunch,Soup,,1,serving,300,0.3,,,,,no,id-1',
  );
});

test('a name that is a formula stays text', async () => {
  expect(
    await exportFirstRow('meals', (database) =>
      saveMeal(database, createTestMeal({ name: '=1+1' })),
    ),
  ).toContain(`,"'=1+1",`);
});

test('a reflection of several lines that starts as a formula stays text', async () => {
  const row = await exportFirstRow('reflections', (database) =>
    database.insert(reflections).values({ ...RECORD, mood: 'calm', text: '-a\nb' }),
  );

  expect(row).toBe(`2027-01-10,calm,"'-a\nb"`);
});

test('a weight is in the unit of the settings', async () => {
  const row = await exportFirstRow('weight', async (database) => {
    await updateSettings(database, { weightUnit: 'lb' });
    await database.insert(weightEntries).values({ ...RECORD, kg: 233 * 0.45359237 });
  });

  expect(row).toBe('2027-01-10,233,lb,id-1');
});

test('a water row has its date and volume', async () => {
  expect(
    await exportFirstRow('water', (database) =>
      addWater(database, { date: '2027-01-10', ml: 250 }),
    ),
  ).toBe('2027-01-10,250');
});

test('a completed fast has its duration in hours', async () => {
  const fast = {
    ...RECORD,
    startAt: '2027-01-09T20:00:00.000Z',
    endAt: '2027-01-10T10:30:00.000Z',
    targetHours: 16,
    state: 'completed',
  } as const;

  expect(await exportFirstRow('fasts', (database) => database.insert(fasts).values(fast))).toMatch(
    /,14\.5,16,completed$/,
  );
});
