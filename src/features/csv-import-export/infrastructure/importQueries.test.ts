import { readMealsOnDate, saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { openJournalDatabase, type JournalDatabase } from '@/shared/database/journalDatabase';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { createSqlJsConnection, createTestJournal } from '@dev/testing/sqlJsConnection';

import { CSV_EXPORTS } from './csvExports';
import { saveImport } from './importQueries';
import { parseCsvTable } from '../domain/csvTable';
import { planImport } from '../domain/importPlan';

const RICE_FILE = 'Day,Group,Food Name,Amount,Energy (kcal)\n2027-01-10,Lunch,Rice,1 cup,200';
const RICE_AND_PEAS_FILE = `${RICE_FILE}\n2027-01-10,Lunch,Peas,1 cup,80`;
const WEIGHT_FILE = 'Date,Weight\n2027-01-10,70\n2027-01-10,70';

function importText(journal: JournalDatabase, text: string) {
  const plan = planImport(parseCsvTable(new TextEncoder().encode(text)), { weightUnit: 'kg' });
  if ('topic' in plan) throw new Error(`expected a plan, got the question ${plan.topic}`);
  return journal.runTransaction((database) => saveImport(database, plan));
}

const readMeals = (journal: JournalDatabase) =>
  journal.runQuery((database) => readMealsOnDate(database, '2027-01-10'));

test.each([RICE_AND_PEAS_FILE, WEIGHT_FILE])(
  'importing a file twice adds nothing (%#)',
  async (text) => {
    const journal = await createTestJournal();

    expect([await importText(journal, text), await importText(journal, text)]).toEqual([2, 0]);
  },
);

test('an overlapping export adds only its new rows', async () => {
  const journal = await createTestJournal();
  await importText(journal, RICE_FILE);

  await importText(journal, RICE_AND_PEAS_FILE);

  expect(await readMeals(journal)).toMatchObject([{ items: [{ name: 'Rice' }, { name: 'Peas' }] }]);
});

test('importing again keeps a meal that the user edited', async () => {
  const journal = await createTestJournal();
  await importText(journal, RICE_AND_PEAS_FILE);
  for (const meal of await readMeals(journal)) {
    await journal.runTransaction((database) =>
      saveMeal(database, { ...meal, items: meal.items.slice(1) }),
    );
  }

  expect(await importText(journal, RICE_AND_PEAS_FILE)).toBe(0);
});

test('an export imports into another journal with the same meal', async () => {
  const [source, destination] = [await createTestJournal(), await createTestJournal()];
  const meal = createTestMeal({
    name: '=1+1, "café"',
    brand: '@home',
    qty: 1.125,
    kcal: 1234.5,
    proteinG: 0.44,
    isEstimate: true,
  });
  await source.runTransaction((database) => saveMeal(database, meal));

  await importText(destination, await source.runQuery(CSV_EXPORTS.meals));

  expect(await readMeals(destination)).toEqual([meal]);
});

test('an export adds nothing to the journal that it came from', async () => {
  const journal = await createTestJournal();
  await journal.runTransaction((database) => saveMeal(database, createTestMeal()));

  expect(await importText(journal, await journal.runQuery(CSV_EXPORTS.meals))).toBe(0);
});

test.each([RICE_AND_PEAS_FILE, WEIGHT_FILE])(
  'a failure at any statement leaves the journal unchanged (%#)',
  async (text) => {
    const connection = await createSqlJsConnection();
    let remainingCount = Infinity;
    const journal = await openJournalDatabase({
      ...connection,
      executeStatement: (sql, parameters) =>
        remainingCount-- === 0
          ? Promise.reject(new Error('injected failure'))
          : connection.executeStatement(sql, parameters),
    });
    await importText(journal, RICE_FILE);
    const dumpTables = () =>
      connection.database.exec(
        ['meal_entries', 'food_items', 'logged_foods', 'weight_entries']
          .map((name) => `SELECT * FROM ${name};`)
          .join(''),
      );
    const expectedTables = dumpTables();

    let failureIndex = 0;
    for (; ; failureIndex++) {
      remainingCount = failureIndex;
      if (await importText(journal, text).catch(() => false)) break;
      expect(dumpTables()).toEqual(expectedTables);
    }

    expect(failureIndex).toBeGreaterThan(1);
  },
);
