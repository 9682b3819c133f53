import type { WeightUnit } from '@/features/preferences/domain/settings';
import type { WeightEntry } from '@/features/weight/domain/weight';
import { groupBy } from '@/shared/utils/collections';
import type { LocalDate } from '@/shared/utils/dates';

import { detectDateOrder, parseCsvDate, type DateOrder } from './csvDates';
import { detectDecimalSeparator } from './csvNumbers';
import type { CsvTable } from './csvTable';
import { SkippedRowError } from './importErrors';
import type { ImportFormat } from './importFormats';
import { groupMealRows, parseMealRow, type ImportedMeal } from './mealRows';
import { isTrueCell, type RowContext } from './rowContext';
import { createWeightRowParser } from './weightRows';

export interface ImportAnswers {
  dateOrder?: DateOrder;
  weightUnit?: WeightUnit;
}

export interface ImportQuestion {
  topic: keyof ImportAnswers;
  /** A cell of the file that reads both ways. */
  exampleText: string;
}

export interface ImportPlan {
  format: ImportFormat;
  meals: ImportedMeal[];
  weights: WeightEntry[];
  /** Null when every row is skipped. */
  dateRange: { start: LocalDate; end: LocalDate } | null;
  skippedRows: { reason: string; rowNumbers: number[] }[];
}

function parseRows<Row extends { date: LocalDate }>(
  table: CsvTable,
  dates: Map<string, LocalDate | null>,
  parseRow: (context: RowContext) => Row,
) {
  const decimalSeparator = detectDecimalSeparator(table);
  const rows: Row[] = [];
  const skippedRows: { rowNumber: number; reason: string }[] = [];
  for (const { rowNumber, cells, hasExtraCells } of table.rows) {
    try {
      if (hasExtraCells) throw new SkippedRowError('More values than column names');
      if (isTrueCell(cells.deleted)) throw new SkippedRowError(`Deleted in ${table.format.source}`);
      const date = dates.get(cells.date ?? '');
      if (!date) throw new SkippedRowError(cells.date ? 'The date isn’t readable' : 'No date');
      rows.push(parseRow({ cells, date, decimalSeparator, source: table.format.source }));
    } catch (error) {
      if (!(error instanceof SkippedRowError)) throw error;
      skippedRows.push({ rowNumber, reason: error.message });
    }
  }
  const sortedDates = [...new Set(rows.map(({ date }) => date))].sort();
  const [start, end] = [sortedDates[0], sortedDates.at(-1)];
  return {
    rows,
    dateRange: start && end ? { start, end } : null,
    skippedRows: [...groupBy(skippedRows, ({ reason }) => reason)].map(([reason, group]) => ({
      reason,
      rowNumbers: group.map(({ rowNumber }) => rowNumber),
    })),
  };
}

/** Returns the records of the file, or the next question that `answers` leaves open. */
export function planImport(table: CsvTable, answers: ImportAnswers): ImportPlan | ImportQuestion {
  const { format } = table;
  const dateTexts = [...new Set(table.rows.map(({ cells }) => cells.date ?? ''))];
  const dateOrder = answers.dateOrder ?? detectDateOrder(dateTexts);
  if (typeof dateOrder === 'object')
    return { topic: 'dateOrder', exampleText: dateOrder.ambiguousText };
  const dates = new Map(dateTexts.map((text) => [text, parseCsvDate(text, dateOrder)]));

  if (format.kind === 'meals') {
    const { rows, ...summary } = parseRows(table, dates, parseMealRow);
    return { ...summary, format, meals: groupMealRows(rows, format.source), weights: [] };
  }
  if (!format.columns.unit && !answers.weightUnit) {
    return {
      topic: 'weightUnit',
      exampleText: table.rows.find(({ cells }) => cells.weight)?.cells.weight ?? '',
    };
  }
  const { rows, ...summary } = parseRows(table, dates, createWeightRowParser(answers.weightUnit));
  return { ...summary, format, meals: [], weights: rows };
}
