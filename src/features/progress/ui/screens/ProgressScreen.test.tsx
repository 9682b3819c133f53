import { fireEvent, screen } from '@testing-library/react-native';

import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { NO_TARGETS } from '@/features/preferences/domain/targets';
import { saveTargets } from '@/features/preferences/infrastructure/targetQueries';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { pressButton, pressControl, renderApp } from '@dev/testing/renderApp';

async function renderProgress(): Promise<void> {
  await renderApp({
    async seedJournal(database) {
      await saveTargets(database, '2026-01-01', { ...NO_TARGETS, kcalTarget: 2000 });
      await saveTargets(database, '2027-01-07', { ...NO_TARGETS, kcalTarget: 1800 });
      for (const date of ['2026-12-30', '2027-01-04', '2027-01-07']) {
        await saveMeal(database, createTestMeal({ kcal: 1900 }, { date }));
      }
    },
  });
  await pressControl('tab', 'Progress');
}

test('each day keeps the target that was in effect on it', async () => {
  await renderProgress();

  expect(await screen.findByLabelText('Monday 4 January, 1,900 of 2,000 kcal')).toBeVisible();
  expect(screen.getByLabelText('Thursday 7 January, 1,900 of 1,800 kcal')).toBeVisible();
});

test('the chart renders with a spoken summary once its width is known', async () => {
  await renderProgress();

  fireEvent(await screen.findByTestId('week-chart-plot'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });

  expect(screen.getByLabelText('Calories by day: 1,900 of 1,900 kcal a day')).toBeVisible();
});

test('the previous week shows its own average', async () => {
  await renderProgress();

  await pressButton('Previous week');

  expect(await screen.findByText('kcal over 1 day')).toBeVisible();
});

test('pressing the focused tab returns to the current week', async () => {
  await renderProgress();
  await pressButton('Previous week');

  await pressControl('tab', 'Progress');

  expect(await screen.findByText('kcal over 2 days')).toBeVisible();
});
