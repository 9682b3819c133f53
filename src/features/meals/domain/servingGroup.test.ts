import { createDraftItem } from './draftItem';
import { createFoodItem } from './foodItem';
import { setServingsText, stepServingsText } from './servingGroup';

test('servings rescale only the items of their group', () => {
  const items = ['stew', 'bread'].map((key) =>
    createDraftItem(key, createFoodItem({ name: key, kcal: 100 })),
  );
  const group = {
    key: 'group',
    name: 'Stew',
    itemKeys: ['stew'],
    servingCount: 1,
    servingsText: '1',
  };

  const draft = setServingsText({ items, servingGroups: [group] }, 'group', '2');

  expect(draft.items.map(({ qty }) => qty)).toEqual([2, 1]);
});

test.each([
  ['1', 1, '2'],
  ['1.5', -1, '1'],
  ['1', -1, '0.5'],
  ['0.5', -1, '0.5'],
  ['100', 1, '100'],
  ['', 1, '1'],
] as const)('steps "%s" servings by %d to "%s"', (text, direction, expected) => {
  expect(stepServingsText(text, direction)).toBe(expected);
});
