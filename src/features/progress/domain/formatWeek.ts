import { format } from 'date-fns/format';

import { parseLocalDate, shiftDate, type LocalDate } from '@/shared/utils/dates';
import { formatDate } from '@/shared/utils/formatDate';
import { formatCount } from '@/shared/utils/formatNumber';
import { getRegion } from '@/shared/utils/region';

/** `4 – 10 January` or `28 Dec – 3 Jan`, with the end's year unless it is the current one. */
export function formatWeekRange(weekStart: LocalDate): string {
  const weekEnd = shiftDate(weekStart, 6);
  const { isMonthFirst } = getRegion();
  const formatStart = (pattern: string) => format(parseLocalDate(weekStart), pattern);
  if (!isMonthFirst && weekStart.slice(0, 7) === weekEnd.slice(0, 7)) {
    return `${formatStart('d')} – ${formatDate(weekEnd, 'medium')}`;
  }
  return `${formatStart(isMonthFirst ? 'MMM d' : 'd MMM')} – ${formatDate(weekEnd, 'short')}`;
}

/** Names the days that an average covers. */
export function formatAveragedDays(dates: LocalDate[], today: LocalDate): string {
  return dates.includes(today) ? 'so far today' : `over ${formatCount(dates.length, 'day')}`;
}
