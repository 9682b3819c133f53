import { millisecondsInDay } from 'date-fns/constants';

import { getMean, groupBy } from '@/shared/utils/collections';
import { shiftDate, type LocalDate } from '@/shared/utils/dates';

import type { WeightEntry } from './weight';

/** With daily entries, each one moves the trend about a tenth of the way towards it. */
const TREND_TIME_CONSTANT_DAYS = 10;
/** An older entry has under 0.02% of the influence on the trend. */
const TREND_HISTORY_DAYS = 90;
const MAX_POINT_COUNT = 92;
const MIN_DAY_COUNT = 6;
const AXIS_STEPS = [1, 2, 5, 10, 20, 50, 100, 200];
const MAX_STEP = 500;
const MAX_SECTION_COUNT = 4;

/** The number of days before the end date, or null for every entry. */
export type ChartRange = number | null;

export interface ChartPoint {
  /** From 0 at the chart's start date to 1 at its end date. */
  position: number;
  kg: number;
  trendKg: number;
}

export interface WeightChart {
  /** The start, middle and end of the date axis. */
  axisDates: LocalDate[];
  points: ChartPoint[];
  /** Null until the range has entries on two dates. */
  trend: { startDate: LocalDate; startKg: number; endKg: number } | null;
}

/** `Date.parse` reads a date without a time as UTC, where every day has 24 hours. */
const getDayIndex = (date: LocalDate) => Date.parse(date) / millisecondsInDay;

/** Each date's mean, with an exponential moving average that decays by elapsed days. */
function getDailyTrend(entries: WeightEntry[]) {
  const days: { date: LocalDate; dayIndex: number; kg: number; trendKg: number }[] = [];
  for (const [date, dateEntries] of groupBy(entries, (entry) => entry.date)) {
    const dayIndex = getDayIndex(date);
    const kg = getMean(dateEntries, (entry) => entry.kg);
    const previous = days.at(-1) ?? { dayIndex, trendKg: kg };
    const decay = Math.exp((previous.dayIndex - dayIndex) / TREND_TIME_CONSTANT_DAYS);
    days.push({ date, dayIndex, kg, trendKg: kg + (previous.trendKg - kg) * decay });
  }
  return days;
}

/** Averages the points in equal intervals when there are too many to tell apart. */
function downsamplePoints(points: ChartPoint[]): ChartPoint[] {
  if (points.length <= MAX_POINT_COUNT) return points;
  const buckets = groupBy(points, ({ position }) => Math.round(position * (MAX_POINT_COUNT - 1)));
  return [...buckets.values()].map((bucket) => ({
    position: getMean(bucket, (point) => point.position),
    kg: getMean(bucket, (point) => point.kg),
    trendKg: getMean(bucket, (point) => point.trendKg),
  }));
}

/** The earliest date that `buildWeightChart` needs, so that every range shows the same trend. */
export function getHistoryStartDate(range: ChartRange, endDate: LocalDate): LocalDate {
  return range === null ? '0000-01-01' : shiftDate(endDate, -range - TREND_HISTORY_DAYS);
}

/** `entries` are ordered by date, from `getHistoryStartDate` to `endDate`. */
export function buildWeightChart(
  entries: WeightEntry[],
  range: ChartRange,
  endDate: LocalDate,
): WeightChart {
  const endIndex = getDayIndex(endDate);
  const allDays = getDailyTrend(entries);
  const dayCount = range ?? Math.max(MIN_DAY_COUNT, endIndex - (allDays[0]?.dayIndex ?? endIndex));
  const startIndex = endIndex - dayCount;
  const days = allDays.filter(({ dayIndex }) => dayIndex >= startIndex);
  const [firstDay] = days;
  const lastDay = days.at(-1);
  return {
    axisDates: [dayCount, Math.round(dayCount / 2), 0].map((offset) => shiftDate(endDate, -offset)),
    points: downsamplePoints(
      days.map(({ dayIndex, kg, trendKg }) => ({
        position: (dayIndex - startIndex) / dayCount,
        kg,
        trendKg,
      })),
    ),
    trend:
      firstDay && lastDay && firstDay !== lastDay
        ? { startDate: firstDay.date, startKg: firstDay.trendKg, endKg: lastDay.trendKg }
        : null,
  };
}

interface ValueAxis {
  min: number;
  step: number;
  sectionCount: number;
}

/** Round grid lines with a margin around `values`, so that a small change does not fill the chart. */
export function getValueAxis(values: number[]): ValueAxis {
  const createAxis = (step: number) => {
    const minIndex = Math.floor(Math.min(...values) / step - 0.2);
    const maxIndex = Math.ceil(Math.max(...values) / step + 0.2);
    const lowestIndex = Math.max(0, minIndex);
    return { min: lowestIndex * step, step, sectionCount: Math.max(2, maxIndex - lowestIndex) };
  };
  return (
    AXIS_STEPS.map(createAxis).find((axis) => axis.sectionCount <= MAX_SECTION_COUNT) ??
    createAxis(MAX_STEP)
  );
}
