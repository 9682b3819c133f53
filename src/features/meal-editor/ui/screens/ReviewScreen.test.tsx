import { fireEvent, screen, within } from '@testing-library/react-native';

import { createFoodItem } from '@/features/meals/domain/foodItem';
import { createUnitOptions } from '@/features/meals/domain/units';
import { readMealsOnDate, saveMeal } from '@/features/meals/infrastructure/mealQueries';
import * as draftItemCard from '@/features/meals/ui/components/DraftItemCard';
import { readSavedMeals } from '@/features/saved-meals/infrastructure/savedMealQueries';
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

test('typing in one row renders no other row', async () => {
  const renderCard = jest.spyOn(draftItemCard, 'DraftItemCard');
  const items = ['Soup', 'Bread', 'Apple'].map((name) => createFoodItem({ name, kcal: 100 }));
  await renderApp({ seedJournal: (database) => saveMeal(database, createTestMeal({}, { items })) });
  await pressButton(/^Soup/);
  renderCard.mockClear();

  fireEvent.changeText(within(screen.getByLabelText('Bread')).getByLabelText('Quantity'), '2');
  await advanceTime();

  expect(renderCard.mock.calls.map(([{ item }]) => item.name)).toEqual(['Bread']);
  renderCard.mockRestore();
});

test('Undo restores a removed food at its index', async () => {
  const items = ['Soup', 'Bread'].map((name) => createFoodItem({ name, kcal: 100 }));
  await renderApp({ seedJournal: (database) => saveMeal(database, createTestMeal({}, { items })) });
  await pressButton(/^Soup/);
  await pressButton(/^Soup/);
  await pressButton('Remove Soup');

  await pressButton('Undo');
  await pressButton('Save lunch');

  expect(await screen.findByText('Soup, Bread')).toBeOnTheScreen();
});

const MANY_PORTIONS = {
  unit: 'cup',
  gramsPerUnit: 200,
  unitOptions: createUnitOptions('g', [
    { label: '1 cup', amount: 200 },
    { label: '1 bowl', amount: 400 },
    { label: '1 can, prepared with water', amount: 500 },
  ]),
};

test('shows the measured units and only the selected portion as chips', async () => {
  await openMealEditor(MANY_PORTIONS);

  const chips = within(screen.getByLabelText('Unit')).getAllByRole('radio');

  expect(chips.map((chip) => chip.props.accessibilityLabel)).toEqual(['g', 'oz', 'cup']);
});

test('converts to a portion chosen from the list of units', async () => {
  await openMealEditor(MANY_PORTIONS);

  await pressButton('More units');
  expect(screen.getByText('500 g')).toBeOnTheScreen();
  await pressControl('radio', 'can, prepared with water');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('0.4');
  expect(screen.getByRole('radio', { name: 'can, prepared with water' })).toBeChecked();
});

test('"Add another food" opens Search after a manual entry', async () => {
  await renderApp();
  await pressButton('Add lunch');
  await pressControl('tab', 'Manual');
  await fillFields({ Calories: '300' });
  await pressButton('Review');

  await pressButton('Add another food');

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

test('"Save as meal" stores the foods under the typed name', async () => {
  const { journal } = await openMealEditor();
  await pressControl('checkbox', 'Save as meal');
  await fillFields({ 'Meal name': 'Work lunch' });

  await pressButton('Save lunch');

  expect(await journal.runQuery(readSavedMeals)).toMatchObject([
    { name: 'Work lunch', servingCount: 1, items: [{ name: 'Soup', kcal: 300 }] },
  ]);
});

test('copies a meal to another date through Review and keeps the original', async () => {
  const { readMeals } = await openMealEditor();
  await pressButton('Copy to another date');
  fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', new Date('2027-01-12T12:00'));
  await fillFields({ Quantity: '2' });

  await pressButton('Save lunch');

  expect(await readMeals('2027-01-12')).toMatchObject([{ items: [{ kcal: 600 }] }]);
  expect(await readMeals('2027-01-10')).toMatchObject([{ items: [{ kcal: 300 }] }]);
});
