import { z } from 'zod';

import type { WeightUnit } from '@/features/preferences/domain/settings';
import { formatFixed } from '@/shared/utils/formatNumber';
import { createNumberSchema, type NumberRule } from '@/shared/utils/numberField';

const KG_PER_LB = 0.45359237;

/** The pound limits are the kilogram limits, rounded inwards to one decimal. */
export const WEIGHT_RULES: Record<WeightUnit, NumberRule> = {
  kg: { label: 'Weight', unit: 'kg', min: 20, max: 400 },
  lb: { label: 'Weight', unit: 'lb', min: 44.1, max: 881.8 },
};

/** A stored entry. `kg` is unrounded, so a weight typed in pounds converts back exactly. */
export const weightEntrySchema = z.object({
  id: z.string().min(1),
  date: z.iso.date(),
  kg: createNumberSchema(WEIGHT_RULES.kg),
});

export type WeightEntry = z.infer<typeof weightEntrySchema>;

export function convertToKg(value: number, unit: WeightUnit): number {
  return unit === 'lb' ? value * KG_PER_LB : value;
}

export function convertFromKg(kg: number, unit: WeightUnit): number {
  return unit === 'lb' ? kg / KG_PER_LB : kg;
}

function getDisplayedValue(kg: number, unit: WeightUnit): number {
  return Number(convertFromKg(kg, unit).toFixed(1));
}

/** Keeps `storedKg` when `value` is only its rounded display, so that saving again loses nothing. */
export function getEnteredKg(value: number, unit: WeightUnit, storedKg?: number): number {
  const isUnchanged = storedKg !== undefined && value === getDisplayedValue(storedKg, unit);
  return isUnchanged ? storedKg : convertToKg(value, unit);
}

/** `66.5`, without the unit. */
export function formatWeightValue(kg: number, unit: WeightUnit): string {
  return formatFixed(convertFromKg(kg, unit), 1);
}

/** `66.5 kg`. */
export function formatWeight(kg: number, unit: WeightUnit): string {
  return `${formatWeightValue(kg, unit)} ${unit}`;
}

/** `−0.4 kg`, `+1.2 lb` or `0.0 kg`: the difference between the two weights as displayed. */
export function formatWeightChange(startKg: number, endKg: number, unit: WeightUnit): string {
  const change = getDisplayedValue(endKg, unit) - getDisplayedValue(startKg, unit);
  return `${change > 0 ? '+' : ''}${formatFixed(change, 1)} ${unit}`;
}
