import type { CatalogFood } from '@/features/foods/domain/catalogFood';

/** A catalog food of 130 kcal per 100 g, with a 200 g cup as its serving. */
export function createTestFood(fields: Partial<CatalogFood> = {}): CatalogFood {
  return {
    id: fields.name ?? 'Rice',
    name: 'Rice',
    brand: null,
    barcode: null,
    unit: 'g',
    gramsPerUnit: 1,
    kcal: 130,
    proteinG: 3,
    carbsG: 28,
    fatG: 0.5,
    fiberG: null,
    sugarG: null,
    serving: { label: '1 cup', amount: 200 },
    portions: [],
    source: 'operator',
    ...fields,
  };
}
