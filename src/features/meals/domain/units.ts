import { parseNumber } from '@/shared/utils/parseNumber';
import { truncateAtWord } from '@/shared/utils/truncateAtWord';

import { MAX_UNIT_LENGTH, type UnitOption } from './foodItem';

/** A household measure such as `1/2 cup`, with its size in the food's base unit. */
export interface Portion {
  label: string;
  amount: number;
}

const MEASURED_UNITS: Record<'g' | 'ml', UnitOption[]> = {
  g: [
    { unit: 'g', baseAmount: 1 },
    { unit: 'oz', baseAmount: 28.349523125 },
  ],
  ml: [
    { unit: 'ml', baseAmount: 1 },
    { unit: 'fl oz', baseAmount: 29.5735295625 },
  ],
};

/** Splits `1/2 cup` of 45 g into a quantity of 0.5 and a `cup` of 90 g. */
export function parsePortion({ label, amount }: Portion): UnitOption & { qty: number } {
  const [, countText = '', name = label] = /^(\d+ \d+\/\d+|[\d./]+)\s+(\S.*)$/.exec(label) ?? [];
  const qty = parseNumber(countText, { decimalSeparator: '.' }) || 1;
  return { qty, unit: truncateAtWord(name, MAX_UNIT_LENGTH), baseAmount: amount / qty };
}

/** The base unit, its imperial counterpart and the portions. Mass and volume are never mixed. */
export function createUnitOptions(baseUnit: 'g' | 'ml', portions: Portion[]): UnitOption[] {
  const options = [...MEASURED_UNITS[baseUnit]];
  for (const { unit, baseAmount } of portions.map(parsePortion)) {
    if (!options.some((option) => option.unit === unit)) options.push({ unit, baseAmount });
  }
  return options;
}

/** The increment of the quantity stepper. */
export function getQuantityStep(unit: string): number {
  return unit === 'g' || unit === 'ml' ? 10 : 0.5;
}

export function getNextMultiple(value: number, step: number, direction: 1 | -1): number {
  const stepCount = Number((value / step).toFixed(6));
  return (direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1) * step;
}

/** False for a household portion. */
export function isMeasuredUnit(unit: string): boolean {
  return [...MEASURED_UNITS.g, ...MEASURED_UNITS.ml].some((option) => option.unit === unit);
}
