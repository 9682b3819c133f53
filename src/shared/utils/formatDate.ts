import { format } from 'date-fns/format';

import { getToday, parseLocalDate, shiftDate, type LocalDate, type LocalTime } from './dates';
import { getRegion } from './region';

const PATTERNS = {
  long: { dayFirst: 'EEEE d MMMM', monthFirst: 'EEEE, MMMM d' },
  medium: { dayFirst: 'd MMMM', monthFirst: 'MMMM d' },
  short: { dayFirst: 'd MMM', monthFirst: 'MMM d' },
};

type DateStyle = keyof typeof PATTERNS;

/** `Sunday 10 January`, `10 January` or `10 Jan`, with the year unless it is the current one. */
export function formatDate(date: LocalDate, style: DateStyle): string {
  const { isMonthFirst } = getRegion();
  const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
  const yearPattern = isMonthFirst ? ', yyyy' : ' yyyy';
  const pattern = PATTERNS[style][isMonthFirst ? 'monthFirst' : 'dayFirst'];
  return format(parseLocalDate(date), isCurrentYear ? pattern : pattern + yearPattern);
}

/** `Today`, `Yesterday` or `Tomorrow`; null for any other date. */
export function getRelativeDayName(date: LocalDate): string | null {
  const today = getToday();
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  if (date === shiftDate(today, 1)) return 'Tomorrow';
  return null;
}

export function formatRelativeDate(date: LocalDate, style: DateStyle = 'short'): string {
  return getRelativeDayName(date) ?? formatDate(date, style);
}

export function formatTime(time: LocalTime): string {
  // A fixed date keeps a daylight-saving gap from shifting the displayed time.
  return getRegion().uses24HourClock ? time : format(parseLocalDate('2000-01-05', time), 'h:mm a');
}
