import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';

import {
  getWeekDates,
  getWeekStart,
  parseLocalDate,
  shiftDate,
  toLocalDate,
  type LocalDate,
} from '@/shared/utils/dates';

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: LocalDate): LocalDate {
  return toLocalDate(endOfMonth(parseLocalDate(date)));
}

export function shiftMonth(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

/** The rows of the month's calendar. A cell outside the month is null. */
export function getMonthWeeks(monthStart: LocalDate): (LocalDate | null)[][] {
  const monthEnd = getMonthEnd(monthStart);
  const weeks = [];
  for (let start = getWeekStart(monthStart); start <= monthEnd; start = shiftDate(start, 7)) {
    weeks.push(
      getWeekDates(start).map((date) => (date >= monthStart && date <= monthEnd ? date : null)),
    );
  }
  return weeks;
}

/** `January 2027`, or `Jan 2027` in the short style. */
export function formatMonth(date: LocalDate, style: 'long' | 'short' = 'long'): string {
  return format(parseLocalDate(date), style === 'long' ? 'MMMM yyyy' : 'MMM yyyy');
}
