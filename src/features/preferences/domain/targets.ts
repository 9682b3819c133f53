import { z } from 'zod';

import { formatInputNumber } from '@/shared/utils/formatNumber';
import {
  createOptionalNumberField,
  parseNumberField,
  type NumberRule,
} from '@/shared/utils/numberField';

const createTargetRule = (label: string, max: number): NumberRule => ({
  label,
  min: 1,
  max,
  isInteger: true,
});

export const TARGET_RULES = {
  kcalTarget: createTargetRule('Calories', 10_000),
  proteinG: createTargetRule('Protein', 1000),
  carbsG: createTargetRule('Carbs', 2000),
  fatG: createTargetRule('Fat', 1000),
  waterTargetMl: createTargetRule('Water', 10_000),
};

export const targetsFormSchema = z.object({
  kcalTarget: createOptionalNumberField(TARGET_RULES.kcalTarget),
  proteinG: createOptionalNumberField(TARGET_RULES.proteinG),
  carbsG: createOptionalNumberField(TARGET_RULES.carbsG),
  fatG: createOptionalNumberField(TARGET_RULES.fatG),
  waterTargetMl: createOptionalNumberField(TARGET_RULES.waterTargetMl),
});

export type TargetsFormValues = z.input<typeof targetsFormSchema>;
export type Targets = z.output<typeof targetsFormSchema>;

export const NO_TARGETS: Targets = {
  kcalTarget: null,
  proteinG: null,
  carbsG: null,
  fatG: null,
  waterTargetMl: null,
};

export function toTargetsFormValues(targets: Targets): TargetsFormValues {
  return {
    kcalTarget: formatInputNumber(targets.kcalTarget),
    proteinG: formatInputNumber(targets.proteinG),
    carbsG: formatInputNumber(targets.carbsG),
    fatG: formatInputNumber(targets.fatG),
    waterTargetMl: formatInputNumber(targets.waterTargetMl),
  };
}

const LOW_KCAL_TARGET = 1200;

export function isLowKcalTarget(text: string): boolean {
  const { value } = parseNumberField(text, TARGET_RULES.kcalTarget);
  return value !== undefined && value < LOW_KCAL_TARGET;
}
