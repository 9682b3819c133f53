import { format } from 'date-fns/format';

import { toLocalDate, toLocalTime } from '@/shared/utils/dates';
import { formatRelativeDate, formatTime } from '@/shared/utils/formatDate';
import { formatNumber } from '@/shared/utils/formatNumber';

import type { Fast } from './fast';

function splitDuration(durationMs: number) {
  const totalSeconds = Math.floor(durationMs / 1000);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

const padDigits = (value: number) => String(value).padStart(2, '0');

/** `45 min`, `15 h` or `14 h 05 min`, rounded down to the minute. */
export function formatDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  if (hours === 0) return `${minutes} min`;
  return `${formatNumber(hours)} h${minutes === 0 ? '' : ` ${padDigits(minutes)} min`}`;
}

/** `13:41:08`. */
export function formatTimer(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return [hours, minutes, seconds].map(padDigits).join(':');
}

/** `16-hour target` or `Open fast`. */
export function formatTarget(targetHours: number | null): string {
  return targetHours === null ? 'Open fast' : `${formatNumber(targetHours, 2)}-hour target`;
}

/** `Yesterday, 20:00` or `6 Jan, 20:00`, in the current time zone. */
export function formatInstant(instant: Date): string {
  return `${formatRelativeDate(toLocalDate(instant))}, ${formatTime(toLocalTime(instant))}`;
}

/** `Fri 8, 20:10 – Sat 9, 10:15`, for a row below a month heading. */
export function formatFastTimes({ startAt, endAt }: Pick<Fast, 'startAt' | 'endAt'>): string {
  const formatDayAndTime = (instant: Date) =>
    `${format(instant, 'EEE d')}, ${formatTime(toLocalTime(instant))}`;
  const start = new Date(startAt);
  if (endAt === null) return formatDayAndTime(start);
  const end = new Date(endAt);
  const isSameDate = toLocalDate(start) === toLocalDate(end);
  return `${formatDayAndTime(start)} – ${isSameDate ? formatTime(toLocalTime(end)) : formatDayAndTime(end)}`;
}
