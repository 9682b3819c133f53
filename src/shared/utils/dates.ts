import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import { getRegion } from './region';

/** A calendar date without a time zone, `yyyy-MM-dd`. */
export type LocalDate = string;
/** A time of day without a time zone, `HH:mm`. */
export type LocalTime = string;
/** A UTC instant as `Date.toISOString` writes it, so that text order is time order. */
export type Timestamp = string;

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toLocalTime(instant: Date): LocalTime {
  return lightFormat(instant, 'HH:mm');
}

/** Defaults to noon, which exists on every day in every time zone. */
export function parseLocalDate(date: LocalDate, time: LocalTime = '12:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function getToday(): LocalDate {
  return toLocalDate(new Date());
}

export function getTimestamp(): Timestamp {
  return new Date().toISOString();
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn: getRegion().weekStartsOn }));
}

export function getWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => shiftDate(weekStart, index));
}
