import type { ScanItem } from '@/features/scan/domain/scanItem';

/** Two slices of toast, unless `fields` overrides them. */
export function createTestScanItem(fields: Partial<ScanItem> = {}): ScanItem {
  return {
    name: 'Toast',
    qty: 2,
    unit: 'slice',
    baseUnit: 'g',
    baseAmountPerUnit: 30,
    gramsPerUnit: 30,
    portions: [{ label: '1 slice', amount: 30 }],
    nutrientSource: 'catalog',
    kcal: 160,
    proteinG: 6,
    carbsG: 30,
    fatG: 2,
    fiberG: null,
    sugarG: 3,
    ...fields,
  };
}
