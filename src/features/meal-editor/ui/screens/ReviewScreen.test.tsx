import { fireEvent, screen } from '@testing-library/react-native';

import { readMealsOnDate, saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { createTestMeal } from '@dev/testing/createTestMeal';
import {
  advanceTime,
  fillFields,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

async function openMealEditor(item = {}) {
  const app = await renderApp({
    seedJournal: (database) => saveMeal(database, createTestMeal(item)),
  });
  await pressButton(/^Soup/);
  const readMeals = (date = '2027-01-10') =>
    app.journal.runQuery((database) => readMealsOnDate(database, date));
  return { ...app, readMeals };
}

test('saving twice stores one meal', async () => {
  const { journal } = await renderApp();
  await pressButton('Add dinner');
  await pressControl('tab', 'Manual');
  await fillFields({ Calories: '300' });
  await pressButton('Review');

  const saveButton = screen.getByRole('button', { name: 'Save dinner' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(
    await journal.runQuery((database) => readMealsOnDate(database, '2027-01-10')),
  ).toHaveLength(1);
});

test('a quantity saved as 0.33 and changed back to 1 gives the first values', async () => {
  await openMealEditor({ kcal: 247, proteinG: 13.7 });
  await fillFields({ Quantity: '0.33' });
  await pressButton('Save lunch');
  await pressButton(/^Soup/);

  await fillFields({ Quantity: '1' });

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('247');
  expect(screen.getByLabelText('Protein')).toHaveDisplayValue('13.7');
});

test('an invalid value shows an error and is not saved', async () => {
  const { readMeals } = await openMealEditor();
  await fillFields({ Calories: '500', Fat: '1,5,1' });

  await pressButton('Save lunch');

  expect(screen.getByText('Fat must be a number, 0 or more')).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('500');
  expect(await readMeals()).toMatchObject([{ items: [{ kcal: 300 }] }]);
});

test('an energy mismatch shows a note and still saves', async () => {
  const { readMeals } = await openMealEditor();
  await fillFields({ Protein: '10' });
  expect(screen.getByText(/The macros add up to 40 kcal/)).toBeOnTheScreen();

  await pressButton('Save lunch');

  expect(await readMeals()).toMatchObject([{ items: [{ proteinG: 10 }] }]);
});

test('moves a meal to another date', async () => {
  const { readMeals } = await openMealEditor();
  await pressButton('Date: Today');
  fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', new Date('2027-01-03T12:00'));

  await pressButton('Save lunch');

  expect(await readMeals('2027-01-03')).toHaveLength(1);
});

test('deletes a meal after confirmation', async () => {
  const { readMeals } = await openMealEditor();

  await pressButton('Delete meal');
  await pressButton('Delete');

  expect(await readMeals()).toEqual([]);
});

test('asks before leaving with changes', async () => {
  await openMealEditor();
  await fillFields({ Calories: '500' });

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('500');
});

test('a full disk shows a message and keeps the draft', async () => {
  const { connection } = await openMealEditor();
  await fillFields({ Calories: '500' });
  jest
    .spyOn(connection, 'executeStatement')
    .mockRejectedValue(new Error('database or disk is full'));

  await pressButton('Save lunch');

  expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('500');
});
