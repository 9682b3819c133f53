import { screen } from '@testing-library/react-native';

import type { JournalDatabase } from '@/shared/database/journalDatabase';
import { reflections } from '@/shared/database/schema';
import { fillFields, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';

import type { Reflection } from '../../domain/reflection';
import { REFLECTION_COLUMNS, saveReflection } from '../../infrastructure/reflectionQueries';

async function openReflection(stored: Partial<Reflection> = {}) {
  const app = await renderApp({
    seedJournal: (database) =>
      saveReflection(database, { date: '2027-01-10', text: '', mood: null, ...stored }),
  });
  await pressButton(/^Reflection/);
  return app;
}

function readRows(journal: JournalDatabase) {
  return journal.runQuery((database) => database.select(REFLECTION_COLUMNS).from(reflections));
}

test('typing stores one row for the day without leaving the screen', async () => {
  const { journal } = await openReflection();

  await fillFields({ Note: 'Good' });
  await fillFields({ Note: 'Good lunch' });

  expect(await readRows(journal)).toEqual([{ date: '2027-01-10', text: 'Good lunch', mood: null }]);
});

test('the card on Today shows the mood after closing', async () => {
  await openReflection();

  await pressControl('radio', 'Calm');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Calm' })).toBeVisible();
});

test('clearing the text and the mood deletes the row', async () => {
  const { journal } = await openReflection({ text: 'Good lunch', mood: 'calm' });

  await fillFields({ Note: ' ' });
  await pressControl('radio', 'Calm');

  expect(await readRows(journal)).toEqual([]);
});

test.each([
  [10, 5000],
  [6000, 6000],
])('a stored text of %i characters has a typing limit of %i', async (length, expectedLimit) => {
  await openReflection({ text: 'a'.repeat(length) });

  expect(await screen.findByLabelText('Note')).toHaveProp('maxLength', expectedLimit);
});

describe('after a failed save', () => {
  async function failSave() {
    const app = await openReflection();
    await app.connection.executeScript('PRAGMA query_only = ON');
    await fillFields({ Note: 'Good lunch' });
    return app;
  }

  test('Retry stores the typed text', async () => {
    const { connection, journal } = await failSave();
    await connection.executeScript('PRAGMA query_only = OFF');

    await pressButton('Retry');

    expect(await readRows(journal)).toMatchObject([{ text: 'Good lunch' }]);
  });

  test('going back asks for confirmation', async () => {
    await failSave();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});
