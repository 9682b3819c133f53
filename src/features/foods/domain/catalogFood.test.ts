import { createTestFood } from '@dev/testing/createTestFood';

import { toServingItem } from './catalogFood';

const GRANOLA = createTestFood({ kcal: 400, serving: { label: '1/2 cup', amount: 30 } });

test('scales values per 100 g to the serving', () => {
  expect(toServingItem(GRANOLA)).toMatchObject({
    qty: 0.5,
    unit: 'cup',
    gramsPerUnit: 60,
    kcal: 120,
  });
});

test('shortens a name of 120 characters at a word', () => {
  expect(toServingItem({ ...GRANOLA, name: 'Crunchy oat '.repeat(10) }).name).toBe(
    `${'Crunchy oat '.repeat(6)}Crunchy`,
  );
});
