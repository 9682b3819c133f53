import Papa from 'papaparse';

import { FORMULA_PATTERN } from './formulaEscape';

type CsvValue = string | number | null;

const BYTE_ORDER_MARK = '\uFEFF';
/** Enough that a spreadsheet's sums round to the totals on screen. */
const FRACTION_DIGITS = 6;

/** `columns` maps each key of a row to its column name. Excel needs the mark to read UTF-8. */
export function formatCsv<Key extends string>(
  columns: Record<Key, string>,
  rows: Record<NoInfer<Key>, CsvValue>[],
): string {
  const keys = Object.keys(columns) as Key[];
  const roundValue = (value: CsvValue) =>
    typeof value === 'number' ? Number(value.toFixed(FRACTION_DIGITS)) : value;
  const records = rows.map((row) => keys.map((key) => roundValue(row[key])));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([Object.values(columns), ...records], { escapeFormulae: FORMULA_PATTERN })
  );
}
