import type { NumberRule } from '@/shared/utils/numberField';

export const NUTRIENT_KEYS = ['kcal', 'proteinG', 'carbsG', 'fatG', 'fiberG', 'sugarG'] as const;
export type NutrientKey = (typeof NUTRIENT_KEYS)[number];

/** Null means unknown, which is different from 0. */
export type Nutrients = Record<NutrientKey, number | null>;

export type MacroKey = 'proteinG' | 'carbsG' | 'fatG';
export type Totals = Record<'kcal' | MacroKey, number>;

const createNutrientRule = (label: string): NumberRule => ({ label, min: 0, max: 10_000 });

export const NUTRIENT_RULES: Record<NutrientKey, NumberRule> = {
  kcal: createNutrientRule('Calories'),
  proteinG: createNutrientRule('Protein'),
  carbsG: createNutrientRule('Carbs'),
  fatG: createNutrientRule('Fat'),
  fiberG: createNutrientRule('Fibre'),
  sugarG: createNutrientRule('Sugar'),
};

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  const scaleValue = (value: number | null) => (value === null ? null : value * factor);
  return {
    kcal: scaleValue(nutrients.kcal),
    proteinG: scaleValue(nutrients.proteinG),
    carbsG: scaleValue(nutrients.carbsG),
    fatG: scaleValue(nutrients.fatG),
    fiberG: scaleValue(nutrients.fiberG),
    sugarG: scaleValue(nutrients.sugarG),
  };
}

export function sumNutrients(items: Nutrients[]): Totals {
  const sumKey = (key: NutrientKey) => items.reduce((sum, item) => sum + (item[key] ?? 0), 0);
  return {
    kcal: sumKey('kcal'),
    proteinG: sumKey('proteinG'),
    carbsG: sumKey('carbsG'),
    fatG: sumKey('fatG'),
  };
}

/** 4P + 4C + 9F in kcal. An unknown macro counts as 0. */
export function getMacroEnergy({ proteinG, carbsG, fatG }: Pick<Nutrients, MacroKey>): number {
  return 4 * (proteinG ?? 0) + 4 * (carbsG ?? 0) + 9 * (fatG ?? 0);
}

const ENERGY_TOLERANCE = 0.2;

/** Returns the energy of the macros when it differs from `kcal` by more than 20%, else null. */
export function findMismatchedMacroEnergy({
  kcal,
  proteinG,
  carbsG,
  fatG,
}: Nutrients): number | null {
  if (kcal === null || (proteinG === null && carbsG === null && fatG === null)) return null;
  const macroEnergy = getMacroEnergy({ proteinG, carbsG, fatG });
  return Math.abs(macroEnergy - kcal) > ENERGY_TOLERANCE * kcal ? macroEnergy : null;
}
