import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseLocalDate, toLocalDate, type LocalDate, type Timestamp } from '@/shared/utils/dates';
import { formatDate } from '@/shared/utils/formatDate';

const MAX_RELATIVE_DAY_COUNT = 60;

/** `Last backup 12 days ago`, or with the date once it is more than two months old. */
export function formatLastBackup(lastBackupAt: Timestamp | null, today: LocalDate): string {
  if (lastBackupAt === null) return 'No backup yet';
  const instant = new Date(lastBackupAt);
  const dayCount = differenceInCalendarDays(parseLocalDate(today), instant);
  if (dayCount <= 0) return 'Last backup today';
  if (dayCount === 1) return 'Last backup yesterday';
  if (dayCount <= MAX_RELATIVE_DAY_COUNT) return `Last backup ${dayCount} days ago`;
  return `Last backup on ${formatDate(toLocalDate(instant), 'medium')}`;
}
