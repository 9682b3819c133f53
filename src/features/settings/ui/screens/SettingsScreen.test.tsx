import { screen } from '@testing-library/react-native';

import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { NO_TARGETS } from '@/features/preferences/domain/targets';
import { saveTargets } from '@/features/preferences/infrastructure/targetQueries';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { fillFields, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';

/** Today is Thursday 7 January, the target is 2,000 kcal, and Monday has 1,900 kcal. */
async function openSetting(rowName: RegExp): Promise<void> {
  await renderApp({
    now: '2027-01-07T12:00',
    async seedJournal(database) {
      await saveTargets(database, '2026-01-01', { ...NO_TARGETS, kcalTarget: 2000 });
      await saveMeal(database, createTestMeal({ kcal: 1900 }, { date: '2027-01-04' }));
    },
  });
  await pressControl('tab', 'Settings');
  await pressButton(rowName);
}

async function changeKcalTarget(text: string): Promise<void> {
  await openSetting(/^Targets/);
  await fillFields({ Calories: text });
  await pressButton('Save targets');
}

test('a new target applies to today', async () => {
  await changeKcalTarget('1,800');

  await pressControl('tab', 'Today');

  expect(await screen.findByLabelText('1,800 kcal left')).toBeVisible();
});

test('a new target leaves an earlier day unchanged', async () => {
  await changeKcalTarget('1,800');

  await pressControl('tab', 'Today');
  await pressControl('radio', 'Monday 4 January');

  expect(await screen.findByLabelText('100 kcal left')).toBeVisible();
});

test('a blank field removes the target', async () => {
  await changeKcalTarget('');

  expect(await screen.findByText('None set')).toBeVisible();
});

test('leaving edited targets asks for confirmation', async () => {
  await openSetting(/^Targets/);
  await fillFields({ Calories: '1800' });

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('the settings row summarizes the chosen unit, glass size and theme', async () => {
  await openSetting(/^Units and appearance/);

  for (const option of ['Pounds (lb)', '330 ml', 'Dark']) await pressControl('radio', option);
  await pressButton('Back');

  expect(await screen.findByText('lb · 330 ml glass · Dark theme')).toBeVisible();
});

describe('a custom glass size', () => {
  async function saveGlassSize(text: string): Promise<void> {
    await openSetting(/^Units and appearance/);
    await pressControl('radio', 'Other size');
    await fillFields({ 'Glass size': text });
    await pressButton('Save');
  }

  test('becomes the selected option', async () => {
    await saveGlassSize('750');

    expect(await screen.findByRole('radio', { name: '750 ml' })).toBeChecked();
  });

  test('above 5,000 ml is rejected', async () => {
    await saveGlassSize('5001');

    expect(await screen.findByText('Glass size can be at most 5,000 ml')).toBeVisible();
  });
});
