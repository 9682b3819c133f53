import {
  convertToKg,
  formatWeight,
  formatWeightChange,
  getEnteredKg,
  WEIGHT_RULES,
  weightEntrySchema,
} from './weight';

test('every one-decimal weight in pounds is displayed as it was typed', () => {
  const typedValues = Array.from({ length: 8378 }, (_, index) => ((441 + index) / 10).toFixed(1));

  const displayedValues = typedValues.map((text) =>
    formatWeight(convertToKg(Number(text), 'lb'), 'lb'),
  );

  expect(displayedValues).toEqual(typedValues.map((text) => `${text} lb`));
});

test.each(['min', 'max'] as const)('the %s weight in pounds is a valid stored weight', (limit) => {
  const kg = convertToKg(WEIGHT_RULES.lb[limit], 'lb');

  expect(weightEntrySchema.safeParse({ id: 'a', date: '2027-01-10', kg }).success).toBe(true);
});

test('an unchanged value keeps the unrounded stored weight', () => {
  expect(getEnteredKg(105.7, 'kg', 105.687)).toBe(105.687);
});

test('a changed value replaces the stored weight', () => {
  expect(getEnteredKg(105.6, 'kg', 105.687)).toBe(105.6);
});

test.each([
  [66.9, 66.5, '−0.4 kg'],
  [66.44, 66.56, '+0.2 kg'],
  [66.52, 66.48, '0.0 kg'],
])('the change from %d to %d kg is %s', (startKg, endKg, expectedText) => {
  expect(formatWeightChange(startKg, endKg, 'kg')).toBe(expectedText);
});
