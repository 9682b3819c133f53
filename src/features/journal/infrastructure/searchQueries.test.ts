import { createFoodItem } from '@/features/meals/domain/foodItem';
import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { saveReflection } from '@/features/reflections/infrastructure/reflectionQueries';
import type { JournalDatabase } from '@/shared/database/journalDatabase';
import { loadSampleJournal } from '@dev/sample-data/loadSampleJournal';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { createTestJournal } from '@dev/testing/sqlJsConnection';

import { searchJournal, type SearchRequest } from './searchQueries';

const FOODS_BY_DATE = {
  '2027-01-01': [{ name: 'Chicken breast' }, { name: 'Rice, white' }],
  '2027-01-02': [{ name: 'Chicken soup', brand: 'Ben’s' }],
  '2027-01-03': [{ name: 'Crème brûlée' }],
  '2027-01-04': [{ name: 'Борщ' }, { name: '寿司' }, { name: 'Weißbrot' }],
  '2027-01-07': [{ name: 'Phở' }],
};

async function searchDates(text: string, options: Partial<SearchRequest> = {}) {
  const journal = await createTestJournal();
  const { results } = await journal.runTransaction(async (database) => {
    for (const [date, foods] of Object.entries(FOODS_BY_DATE)) {
      const items = foods.map((food) => createFoodItem({ ...food, kcal: 100 }));
      await saveMeal(database, createTestMeal({}, { date, items }));
    }
    await saveReflection(database, { date: '2027-01-05', text: 'Made soup 🍲', mood: 'tired' });
    return searchJournal(database, { text, scope: 'all', limit: 50, ...options });
  });
  return results.map((result) => result.date);
}

test.each([
  ['part of a name in any case, newest first', 'CHICK', ['2027-01-02', '2027-01-01']],
  ['words from different foods of one meal', 'rice chicken', ['2027-01-01']],
  ['a brand typed with a straight apostrophe', "ben's", ['2027-01-02']],
  ['an accented name typed without accents', 'creme brulee', ['2027-01-03']],
  ['an accented name typed in upper case', 'CRÈME', ['2027-01-03']],
  ['a Vietnamese name typed without accents', 'pho', ['2027-01-07']],
  ['a Cyrillic name in another case', 'борщ', ['2027-01-04']],
  ['one CJK character', '寿', ['2027-01-04']],
  ['a name with ß', 'weiß', ['2027-01-04']],
  ['an emoji', '🍲', ['2027-01-05']],
  ['a mood', 'tired', ['2027-01-05']],
  ['reflections and meals together', 'soup', ['2027-01-05', '2027-01-02']],
])('finds %s', async (_description, text, expectedDates) => {
  expect(await searchDates(text)).toEqual(expectedDates);
});

test.each(['', '%', '_', '*', '[a-z]qq', "' OR 1=1 --", 'chicken tired'])(
  'finds nothing for "%s"',
  async (text) => {
    expect(await searchDates(text)).toEqual([]);
  },
);

test.each([
  ['meals', ['2027-01-02']],
  ['reflections', ['2027-01-05']],
] as const)('the scope "%s" omits the other kind', async (scope, expectedDates) => {
  expect(await searchDates('soup', { scope })).toEqual(expectedDates);
});

test('the limit keeps the newest results of both kinds', async () => {
  expect(await searchDates('soup', { limit: 1 })).toEqual(['2027-01-05']);
});

describe('in a journal of four years', () => {
  let journal: JournalDatabase;

  beforeAll(async () => {
    journal = await createTestJournal();
    await journal.runTransaction(async (database) => {
      await loadSampleJournal(database, { dayCount: 1461, now: new Date('2027-01-10T09:30') });
      await saveReflection(database, { date: '2020-01-01', text: 'First pizza', mood: null });
    });
  });

  test('a letter that most items contain finds the newest meal', async () => {
    const { results } = await journal.runQuery((database) =>
      searchJournal(database, { text: 'e', scope: 'meals', limit: 1 }),
    );

    expect(results).toMatchObject([{ date: '2027-01-10', slot: 'breakfast' }]);
  });

  test('finds the oldest reflection', async () => {
    const { results } = await journal.runQuery((database) =>
      searchJournal(database, { text: 'pizza', scope: 'all', limit: 50 }),
    );

    expect(results).toMatchObject([{ date: '2020-01-01' }]);
  });
});
