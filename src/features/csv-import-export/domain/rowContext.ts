import type { LocalDate } from '@/shared/utils/dates';

import type { CsvRow } from './csvTable';
import type { ImportFormat } from './importFormats';

export interface RowContext {
  source: ImportFormat['source'];
  decimalSeparator: string;
  cells: CsvRow['cells'];
  date: LocalDate;
}

export function isTrueCell(text = ''): boolean {
  return /^(1([.,]0+)?|true|yes|y)$/i.test(text);
}
