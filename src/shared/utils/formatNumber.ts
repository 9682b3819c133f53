import { getRegion } from './region';

function roundToText(value: number, fractionDigits: number): string {
  // Number() drops trailing zeros and the sign of a negative zero.
  return String(Number(value.toFixed(fractionDigits)));
}

function localizeDigits(digits: string): string {
  const { decimalSeparator, groupingSeparator } = getRegion();
  const [integer = '', fraction] = digits.replace('-', '−').split('.');
  const grouped = integer.replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
  return fraction === undefined ? grouped : `${grouped}${decimalSeparator}${fraction}`;
}

/** Grouped, without trailing zeros: `1,250`, `4.4`. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  return localizeDigits(roundToText(value, maxFractionDigits));
}

/** Grouped, with trailing zeros: `233.0`. */
export function formatFixed(value: number, fractionDigits: number): string {
  return localizeDigits(Number(value.toFixed(fractionDigits)).toFixed(fractionDigits));
}

/** Ungrouped text for an input field; empty for null. */
export function formatInputNumber(value: number | null, maxFractionDigits = 0): string {
  if (value === null) return '';
  return roundToText(value, maxFractionDigits).replace('.', getRegion().decimalSeparator);
}

/** A nutrient mass without its unit: one decimal below 10 g, whole grams above. */
export function formatGrams(value: number): string {
  return formatNumber(value, value < 10 ? 1 : 0);
}

/** `1 food`, `3 foods`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
