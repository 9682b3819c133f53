import {
  convertUnit,
  createDraftItem,
  getDraftItemErrors,
  getNutrients,
  setBasisQuantityText,
  setNutrientText,
  setQuantityText,
  stepQuantity,
  toFoodItem,
} from './draftItem';
import { createFoodItem } from './foodItem';
import { createUnitOptions } from './units';

const createItem = (fields = {}) =>
  createDraftItem('key', createFoodItem({ name: 'Rice', kcal: 200, ...fields }));

const createCupItem = () =>
  createItem({
    unit: 'cup',
    gramsPerUnit: 160,
    unitOptions: createUnitOptions('g', [{ label: '1 cup', amount: 160 }]),
  });

test('rescales nutrients with the quantity', () => {
  const item = setQuantityText(createItem({ qty: 100, unit: 'ml', kcal: 45 }), '250');

  expect(toFoodItem(item).kcal).toBe(112.5);
});

test('keeps an unknown nutrient unknown when rescaling', () => {
  expect(toFoodItem(setQuantityText(createItem(), '2')).fiberG).toBeNull();
});

test('loses nothing when the quantity passes through empty and 0', () => {
  const item = ['', '0', '0.', '0.5'].reduce(setQuantityText, createItem());

  expect(toFoodItem(item).kcal).toBe(100);
});

test('rescales from a corrected nutrient', () => {
  const item = setQuantityText(setNutrientText(createItem(), 'kcal', '250'), '2');

  expect(toFoodItem(item).kcal).toBe(500);
});

test('reports a rescale past 10,000 without clamping', () => {
  const item = setQuantityText(createItem(), '60');

  expect(getDraftItemErrors(item).kcal).toBe('Calories can be at most 10,000');
  expect(getNutrients(item).kcal).toBe(12_000);
});

test('keeps invalid nutrient text when the quantity changes', () => {
  const item = setQuantityText(setNutrientText(createItem(), 'fatG', 'abc'), '2');

  expect(getDraftItemErrors(item).fatG).toBe('Fat must be a number, 0 or more');
});

test('requires calories', () => {
  expect(getDraftItemErrors(setNutrientText(createItem(), 'kcal', '')).kcal).toBe('Enter calories');
});

test('rejects a quantity of 0', () => {
  expect(getDraftItemErrors(setQuantityText(createItem(), '0')).qty).toBe(
    'Quantity must be more than 0',
  );
});

test('rejects a name of 81 characters', () => {
  expect(getDraftItemErrors(createItem({ name: 'a'.repeat(81) })).name).toBe(
    'Name can be at most 80 characters',
  );
});

test('converting the unit keeps the nutrients', () => {
  expect(toFoodItem(convertUnit(createCupItem(), 'g'))).toMatchObject({
    qty: 160,
    unit: 'g',
    gramsPerUnit: 1,
    kcal: 200,
  });
});

test('does not convert a mass to a volume', () => {
  expect(convertUnit(createCupItem(), 'ml').unit).toBe('cup');
});

test('setting the basis quantity does not rescale', () => {
  expect(toFoodItem(setBasisQuantityText(createItem(), '100'))).toMatchObject({
    qty: 100,
    kcal: 200,
  });
});

test('the stepper moves to the next multiple of the step', () => {
  expect(stepQuantity(createItem({ qty: 158, unit: 'g' }), 1).qty).toBe(160);
});

test('the stepper never reaches 0', () => {
  expect(stepQuantity(createItem({ qty: 0.5 }), -1).qty).toBe(0.5);
});
