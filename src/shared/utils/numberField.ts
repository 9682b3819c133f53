import { z } from 'zod';

import { formatNumber } from './formatNumber';
import { parseNumber } from './parseNumber';
import { getRegion } from './region';

export interface NumberRule {
  /** Names the field in error messages. */
  label: string;
  /** Follows a limit in error messages. */
  unit?: string;
  min: number;
  max: number;
  isMinExclusive?: boolean;
  isInteger?: boolean;
}

export type NumberResult = { value: number; error?: never } | { value?: never; error: string };

export function getRangeError(value: number, rule: NumberRule): string | undefined {
  const { label, unit, min, max, isMinExclusive, isInteger } = rule;
  const formatLimit = (limit: number) => formatNumber(limit, 1) + (unit ? ` ${unit}` : '');
  if (isInteger && !Number.isInteger(value)) return `${label} must be a whole number`;
  if (isMinExclusive && value <= min) return `${label} must be more than ${formatLimit(min)}`;
  if (value < min) return `${label} must be at least ${formatLimit(min)}`;
  if (value > max) return `${label} can be at most ${formatLimit(max)}`;
  return undefined;
}

export function parseNumberField(text: string, rule: NumberRule): NumberResult {
  if (text.trim() === '') return { error: `Enter ${rule.label.toLowerCase()}` };
  const { decimalSeparator } = getRegion();
  const value = parseNumber(text, { decimalSeparator, isInteger: rule.isInteger });
  if (value === null) return { error: `${rule.label} must be a number, 0 or more` };
  const error = getRangeError(value, rule);
  return error ? { error } : { value };
}

function parseOrAddIssue(text: string, rule: NumberRule, context: z.RefinementCtx): number {
  const result = parseNumberField(text, rule);
  if (result.error === undefined) return result.value;
  context.addIssue({ code: 'custom', message: result.error });
  return z.NEVER;
}

/** Form schema from typed text to a number. */
export function createNumberField(rule: NumberRule) {
  return z.string().transform((text, context) => parseOrAddIssue(text, rule, context));
}

/** Form schema from typed text to a number, or to null when the text is blank. */
export function createOptionalNumberField(rule: NumberRule) {
  return z
    .string()
    .transform((text, context) => (text.trim() ? parseOrAddIssue(text, rule, context) : null));
}

/** Schema for a stored number under the same rule. */
export function createNumberSchema(rule: NumberRule) {
  const base = (rule.isInteger ? z.int() : z.number()).max(rule.max);
  return rule.isMinExclusive ? base.gt(rule.min) : base.min(rule.min);
}
