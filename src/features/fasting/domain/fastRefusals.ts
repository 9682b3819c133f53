import { toLocalDate, toLocalTime, type Timestamp } from '@/shared/utils/dates';
import { formatDate, formatTime } from '@/shared/utils/formatDate';

import type { Fast } from './fast';

/** Tells the user why a fast was not saved. */
export type Refusal = string;

export const SECOND_FAST_REFUSAL: Refusal =
  'A fast is already running. End it before you start another.';

export function getTimeRefusal({ startAt, endAt }: Fast, now: Date): Refusal | null {
  const currentTime = now.toISOString();
  if (startAt > currentTime) return 'The start can’t be in the future.';
  if (endAt === null) return null;
  if (endAt > currentTime) return 'The end can’t be in the future.';
  return endAt > startAt ? null : 'The end must be after the start.';
}

function formatDateAndTime(timestamp: Timestamp): string {
  const instant = new Date(timestamp);
  return `${formatDate(toLocalDate(instant), 'short')}, ${formatTime(toLocalTime(instant))}`;
}

export function getOverlapRefusal({ startAt, endAt }: Fast): Refusal {
  return endAt === null
    ? `This overlaps your current fast, which started on ${formatDateAndTime(startAt)}.`
    : `This overlaps your fast from ${formatDateAndTime(startAt)} to ${formatDateAndTime(endAt)}.`;
}
