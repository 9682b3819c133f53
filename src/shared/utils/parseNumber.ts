export interface NumberSyntax {
  /** The region's decimal separator. It resolves only the ambiguous form `1,200`. */
  decimalSeparator: string;
  /** Reads `2,000` and `2.000` as grouped in every region. */
  isInteger?: boolean;
}

const FRACTION = /^(?:(\d+) )?(\d+)\/(\d+)$/;
const AMBIGUOUS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Parses a non-negative number as people type it. Returns null for any other text. */
export function parseNumber(input: string, syntax: NumberSyntax): number | null {
  const text = input.trim().replace(/\s+/g, ' ');

  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    const value = Number(whole) + Number(numerator) / Number(denominator);
    return Number.isFinite(value) ? value : null;
  }

  const ambiguousSeparator = AMBIGUOUS.exec(text)?.[1];
  const isGrouping =
    ambiguousSeparator !== undefined &&
    (syntax.isInteger === true || ambiguousSeparator !== syntax.decimalSeparator);
  if (UNGROUPED.test(text) && !isGrouping) return Number(text.replace(',', '.'));

  const [, integerDigits, , fractionDigits = ''] = GROUPED.exec(text) ?? [];
  return integerDigits ? Number(`${integerDigits.replace(/\D/g, '')}.${fractionDigits}`) : null;
}
