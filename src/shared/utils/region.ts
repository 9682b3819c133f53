import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';

export interface Region {
  decimalSeparator: string;
  groupingSeparator: string;
  isMonthFirst: boolean;
  uses24HourClock: boolean;
  weekStartsOn: Day;
}

const MONTH_FIRST_REGION_CODES = ['US', 'CA', 'PH', 'PR'];
/** Indexed by expo-localization's `Weekday` minus 1. */
const WEEKDAYS: Day[] = [0, 1, 2, 3, 4, 5, 6];

let cachedRegion: Region | undefined;

function readRegion(): Region {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupingSeparator: locale.digitGroupingSeparator ?? ',',
    isMonthFirst: MONTH_FIRST_REGION_CODES.includes(locale.regionCode ?? ''),
    uses24HourClock: calendar.uses24hourClock ?? true,
    weekStartsOn: WEEKDAYS[(calendar.firstWeekday ?? 2) - 1] ?? 1,
  };
}

/** The device's regional conventions, cached because every formatted number reads them. */
export function getRegion(): Region {
  return (cachedRegion ??= readRegion());
}
