import { toLocalDate, toLocalTime } from '@/shared/utils/dates';
import { formatRelativeDate, formatTime } from '@/shared/utils/formatDate';
import { formatNumber } from '@/shared/utils/formatNumber';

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
