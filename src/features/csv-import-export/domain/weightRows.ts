import type { WeightUnit } from '@/features/preferences/domain/settings';
import { convertToKg, WEIGHT_RULES, type WeightEntry } from '@/features/weight/domain/weight';

import { parseCsvNumber } from './csvNumbers';
import { SkippedRowError } from './importErrors';
import { createOccurrenceIdGenerator, parseExportedId } from './recordIds';
import type { RowContext } from './rowContext';

/** `Weight` and `Weight (Google Fit)`. */
const WEIGHT_METRIC = /^weight( \(.*\))?$/i;

function parseWeightUnit(text = ''): WeightUnit {
  if (/^kgs?$/i.test(text)) return 'kg';
  if (/^lbs?$/i.test(text)) return 'lb';
  throw new SkippedRowError('The unit isn’t kg or lb');
}

/** `fileUnit` is the user's answer for a file without a unit column. */
export function createWeightRowParser(
  fileUnit: WeightUnit | undefined,
): (context: RowContext) => WeightEntry {
  const generateId = createOccurrenceIdGenerator();
  return ({ cells, date, source, decimalSeparator }) => {
    if (cells.metric !== undefined && !WEIGHT_METRIC.test(cells.metric))
      throw new SkippedRowError('Not a weight');
    const unit = parseWeightUnit(cells.unit ?? fileUnit);
    const value = parseCsvNumber(cells.weight, WEIGHT_RULES[unit], decimalSeparator);
    if (value === null) throw new SkippedRowError('No weight');
    return {
      id: parseExportedId(cells.id) ?? generateId([source, date, value]),
      date,
      kg: convertToKg(value, unit),
    };
  };
}
