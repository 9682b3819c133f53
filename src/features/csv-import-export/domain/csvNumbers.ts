import { NUTRIENT_KEYS } from '@/features/meals/domain/nutrients';
import { getRangeError, type NumberRule } from '@/shared/utils/numberField';
import { parseNumber } from '@/shared/utils/parseNumber';

import type { CsvTable } from './csvTable';
import { ImportFileError, SkippedRowError } from './importErrors';

const NUMERIC_FIELDS = [...NUTRIENT_KEYS, 'quantity', 'weight'] as const;
const UNKNOWN_VALUE = /^(|n\/?a|#n\/a|null|nan|none|-+|–|—)$/i;

/** The first number with an unambiguous fraction decides for the whole file. */
export function detectDecimalSeparator({ rows, delimiter }: CsvTable): string {
  let ambiguousCell: string | undefined;
  for (const { rowNumber, cells } of rows) {
    for (const field of NUMERIC_FIELDS) {
      const text = cells[field] ?? '';
      const separator = /([.,])\d+$/.exec(text)?.[1];
      const value = separator && parseNumber(text, { decimalSeparator: '.' });
      if (!separator || value === null) continue;
      if (value === parseNumber(text, { decimalSeparator: ',' })) return separator;
      ambiguousCell ??= `“${text}” in row ${rowNumber}`;
    }
  }
  // Spreadsheets write comma-delimited files only in regions that use a decimal point.
  if (delimiter === ',' || !ambiguousCell) return '.';
  throw new ImportFileError(
    `${ambiguousCell} could be a decimal or a number in the thousands. Save the file without thousands separators.`,
  );
}

/** Returns null for a blank or unknown value, and skips the row for an invalid one. */
export function parseCsvNumber(
  text: string | undefined,
  rule: NumberRule,
  decimalSeparator: string,
): number | null {
  if (text === undefined || UNKNOWN_VALUE.test(text)) return null;
  const value = parseNumber(text, { decimalSeparator });
  if (value === null) throw new SkippedRowError(`${rule.label} must be a number, 0 or more`);
  const error = getRangeError(value, rule);
  if (error) throw new SkippedRowError(error);
  return value;
}
