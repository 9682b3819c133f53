import { convertUnit, createDraftItem, toFoodItem } from '@/features/meals/domain/draftItem';
import { createTestScanItem } from '@dev/testing/createTestScanItem';

import { toEstimatedItem, toLabelItem, type ScanItem } from './scanItem';

function convertItem(fields: Partial<ScanItem>, unit: string) {
  const item = createDraftItem('key', toEstimatedItem(createTestScanItem(fields)));
  return toFoodItem(convertUnit(item, unit));
}

test('keeps the nutrients of the whole quantity and marks the item as an estimate', () => {
  expect(toEstimatedItem(createTestScanItem())).toMatchObject({
    qty: 2,
    unit: 'slice',
    kcal: 160,
    fiberG: null,
    isEstimate: true,
  });
});

test('converts a household unit to grams without changing the energy', () => {
  expect(convertItem({}, 'g')).toMatchObject({ qty: 60, unit: 'g', kcal: 160 });
});

test('converts a unit that is not one of the portions', () => {
  const fields = { qty: 1, unit: 'bowl', baseAmountPerUnit: 240, gramsPerUnit: 240 };

  expect(convertItem(fields, 'slice')).toMatchObject({ qty: 8, kcal: 160 });
});

test('prefers the size of the item’s own unit to a portion of the same name', () => {
  expect(convertItem({ baseAmountPerUnit: 45, gramsPerUnit: 45 }, 'g').qty).toBe(90);
});

test('offers no mass unit for a volume', () => {
  const fields = { unit: 'glass', baseUnit: 'ml', gramsPerUnit: null } as const;

  const { unitOptions } = toEstimatedItem(createTestScanItem({ ...fields, portions: [] }));

  expect(unitOptions.map(({ unit }) => unit)).toEqual(['ml', 'fl oz', 'glass']);
});

test('offers no other unit for a serving of unknown size', () => {
  const item = createTestScanItem({ baseAmountPerUnit: null, gramsPerUnit: null, portions: [] });

  expect(toEstimatedItem(item).unitOptions).toEqual([]);
});

test('gives a label’s item the product name and the barcode', () => {
  expect(toLabelItem(createTestScanItem(), ' Rye bread ', '04006381333931')).toMatchObject({
    name: 'Rye bread',
    barcode: '04006381333931',
  });
});

test('keeps the server’s name for a label when the product name is blank', () => {
  expect(toLabelItem(createTestScanItem({ name: 'Packaged food' }), ' ', null).name).toBe(
    'Packaged food',
  );
});
