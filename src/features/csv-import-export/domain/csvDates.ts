import { isExists } from 'date-fns/isExists';

import type { LocalDate, LocalTime } from '@/shared/utils/dates';

import { ImportFileError } from './importErrors';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const TIME_SUFFIX = /[T\s]\d{1,2}:\d{2}.*$/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})$/;
const DAY_THEN_NAME =
  /^(?:[a-z]+,? )?(?<day>\d{1,2})[- ](?<month>[a-z]{3,9})\.?[-, ]+(?<year>\d{4}|\d{2})$/;
const NAME_THEN_DAY = /^(?:[a-z]+,? )?(?<month>[a-z]{3,9})\.? (?<day>\d{1,2}),? (?<year>\d{4})$/;
const TIME = /^(\d{1,2})[:.](\d{2})(?::\d{2})?\s*(?:([ap])\.?m\.?)?$/i;

const padNumber = (value: number) => String(value).padStart(2, '0');
const normalizeDate = (text: string) => text.replace(TIME_SUFFIX, '').trim().toLowerCase();

function buildDate(yearText = '', month: number, dayText = ''): LocalDate | null {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const day = Number(dayText);
  const isValid = year >= 1970 && year < 2100 && isExists(year, month - 1, day);
  return isValid ? `${year}-${padNumber(month)}-${padNumber(day)}` : null;
}

/** Ignores a time of day after the date. Returns null for text that is not a date. */
export function parseCsvDate(input: string, order: DateOrder): LocalDate | null {
  const text = normalizeDate(input);
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], Number(yearFirst[2]), yearFirst[3]);

  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year)
    return order === 'dayFirst'
      ? buildDate(year, Number(second), first)
      : buildDate(year, Number(first), second);

  const named = (DAY_THEN_NAME.exec(text) ?? NAME_THEN_DAY.exec(text))?.groups;
  return named
    ? buildDate(named.year, MONTH_NAMES.indexOf(named.month?.slice(0, 3) ?? '') + 1, named.day)
    : null;
}

/** Returns the order that the dates imply, or a date that reads both ways when they imply none. */
export function detectDateOrder(texts: Iterable<string>): DateOrder | { ambiguousText: string } {
  let dayFirstText, monthFirstText, ambiguousText;
  for (const text of texts) {
    const dayFirst = parseCsvDate(text, 'dayFirst');
    const monthFirst = parseCsvDate(text, 'monthFirst');
    if (dayFirst === monthFirst) continue;
    if (!monthFirst) dayFirstText ??= text;
    else if (!dayFirst) monthFirstText ??= text;
    else ambiguousText ??= text;
  }
  if (dayFirstText && monthFirstText) {
    throw new ImportFileError(
      `It has dates with the day first (${dayFirstText}) and with the month first (${monthFirstText}). Give them all one format.`,
    );
  }
  if (monthFirstText) return 'monthFirst';
  return dayFirstText || !ambiguousText ? 'dayFirst' : { ambiguousText };
}

export function parseCsvTime(text: string): LocalTime | null {
  const [, hourText, minuteText, period] = TIME.exec(text) ?? [];
  if (!hourText) return null;
  const hour = period
    ? (Number(hourText) % 12) + (period.toLowerCase() === 'p' ? 12 : 0)
    : Number(hourText);
  return hour < 24 && Number(minuteText) < 60 ? `${padNumber(hour)}:${minuteText}` : null;
}
