import Papa from 'papaparse';

import { ImportFileError } from './importErrors';
import { IMPORT_FORMATS, type CsvField, type ImportFormat } from './importFormats';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: Partial<Record<CsvField, string>>;
  /** More cells than the header has, so the values may be in the wrong columns. */
  hasExtraCells: boolean;
}

export interface CsvTable {
  format: ImportFormat;
  delimiter: string;
  rows: CsvRow[];
}

const normalizeName = (name: string) =>
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError(
      'It isn’t UTF-8 text. Open it in a spreadsheet and save it as “CSV UTF-8”.',
    );
  }
}

/** The delimiter is the one that yields a known header, since a title row misleads a guess. */
function findHeader(text: string) {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    for (const [index, cells] of data.entries()) {
      const names = cells.map(normalizeName);
      const format = IMPORT_FORMATS.find(({ columns, requiredFields }) =>
        requiredFields.every((field) => names.includes(normalizeName(columns[field] ?? ''))),
      );
      if (format) return { delimiter, format, names, rowNumber: index + 1 };
    }
  }
  throw new ImportFileError(
    'Its column names aren’t those of a meal or weight export from MyFitnessPal, Cronometer, Lose It or Platenote.',
  );
}

export function parseCsvTable(bytes: Uint8Array): CsvTable {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new ImportFileError('The file is empty.');
  const { delimiter, format, names, rowNumber: headerRowNumber } = findHeader(text);
  const columnIndexes = Object.entries(format.columns)
    .map(([field, name]) => [field, names.indexOf(normalizeName(name))] as const)
    .filter(([, index]) => index >= 0);

  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: values, errors }) {
      rowNumber += 1;
      if (errors.length > 0)
        throw new ImportFileError(`Row ${rowNumber} has a quotation mark that isn’t closed.`);
      if (rowNumber <= headerRowNumber || values.every((value) => value.trim() === '')) return;
      const cells: Record<string, string> = {};
      for (const [field, index] of columnIndexes) cells[field] = values[index]?.trim() ?? '';
      rows.push({
        rowNumber,
        cells,
        hasExtraCells: values.slice(names.length).some((value) => value.trim() !== ''),
      });
    },
  });
  if (rows.length === 0) throw new ImportFileError('The file has column names but no rows.');
  return { format, delimiter, rows };
}
