import { getFoodKey } from '@/features/meals/domain/foodKey';
import type { MealSlot } from '@/features/meals/domain/meal';
import type * as schema from '@/shared/database/schema';
import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { createSampleItem, MENUS, REFLECTIONS, SAVED_MENUS } from './sampleMenus';
import { createSeededRandom, type SeededRandom } from './seededRandom';

type Rows<Name extends keyof typeof schema> = (typeof schema)[Name]['$inferInsert'][];

export interface SampleJournalOptions {
  dayCount: number;
  /** The journal ends at this instant. */
  now?: Date;
  seed?: number;
}

interface SampleDay {
  /** 0 for the last day. */
  ageInDays: number;
  date: string;
  getInstant(hours: number, minutes?: number): Date;
}

const MEAL_SCHEDULE: { slot: MealSlot; hours: number; probability: number }[] = [
  { slot: 'breakfast', hours: 8, probability: 1 },
  { slot: 'snack', hours: 10, probability: 0.45 },
  { slot: 'lunch', hours: 12, probability: 1 },
  { slot: 'snack', hours: 16, probability: 0.85 },
  { slot: 'dinner', hours: 18, probability: 1 },
];
/** One day in this many has no records. */
const EMPTY_DAY_INTERVAL = 25;
const TARGET_VERSION_INTERVAL = 180;
const BRAND_COUNT = 60;

function createMealRows(days: SampleDay[], random: SeededRandom, now: Date) {
  const mealEntries: Rows<'mealEntries'> = [];
  const foodItems: Rows<'foodItems'> = [];
  const loggedFoods = new Map<string, Rows<'loggedFoods'>[number]>();
  for (const { date, getInstant } of days) {
    const dayFactor = random.getNumber(0.88, 1.16);
    for (const { slot, hours, probability } of MEAL_SCHEDULE) {
      const instant = getInstant(hours, random.getInteger(0, 12) * 5);
      if (!random.getBoolean(probability) || instant > now) continue;
      const [mealEntryId, updatedAt] = [random.createUuid(), instant.toISOString()];
      mealEntries.push({
        id: mealEntryId,
        date,
        time: lightFormat(instant, 'HH:mm'),
        slot,
        source: 'search',
        createdAt: updatedAt,
        updatedAt,
      });
      random.pickElement(MENUS[slot]).forEach((name, position) => {
        const brand = random.getBoolean(0.1)
          ? `Example ${random.getInteger(1, BRAND_COUNT)}`
          : null;
        const item = createSampleItem(name, dayFactor, brand);
        foodItems.push({ ...item, id: random.createUuid(), mealEntryId, position });
        const key = getFoodKey(item);
        loggedFoods.set(key, { key, item, lastLoggedAt: updatedAt, isHidden: false, updatedAt });
      });
    }
  }
  return { mealEntries, foodItems, loggedFoods: [...loggedFoods.values()] };
}

function createWaterRows(day: SampleDay, random: SeededRandom): Rows<'waterLogs'> {
  return Array.from({ length: random.getInteger(6, 11) }, (_, index) => {
    const at = day.getInstant(7, 30 + index * 85).toISOString();
    return { id: random.createUuid(), date: day.date, ml: 250, at, updatedAt: at };
  });
}

function createFastRow(day: SampleDay, random: SeededRandom): Rows<'fasts'>[number] {
  const start = day.getInstant(19, random.getInteger(0, 30));
  const endAt = addHours(start, random.getNumber(11.5, 12.5)).toISOString();
  return {
    id: random.createUuid(),
    startAt: start.toISOString(),
    endAt,
    targetHours: random.pickElement([12, null]),
    state: random.getBoolean(0.05) ? 'cancelled' : 'completed',
    updatedAt: endAt,
  };
}

function createWeightRow(day: SampleDay, random: SeededRandom): Rows<'weightEntries'>[number] {
  const trendKg = 66.5 + 3 * Math.sin(day.ageInDays / 110) + day.ageInDays / 1500;
  const kg = Number((trendKg + random.getNumber(-0.4, 0.4)).toFixed(1));
  const createdAt = day.getInstant(7).toISOString();
  return { id: random.createUuid(), date: day.date, kg, createdAt, updatedAt: createdAt };
}

function createReflectionRow(day: SampleDay, random: SeededRandom): Rows<'reflections'>[number] {
  const updatedAt = day.getInstant(21).toISOString();
  return { id: random.createUuid(), date: day.date, ...random.pickElement(REFLECTIONS), updatedAt };
}

function createTargetRow(day: SampleDay, index: number): Rows<'targetVersions'>[number] {
  return {
    effectiveDate: day.date,
    kcalTarget: index % 2 === 0 ? 2000 : 2100,
    proteinG: 110,
    carbsG: 230,
    fatG: 70,
    waterTargetMl: 2000,
    updatedAt: day.getInstant(0).toISOString(),
  };
}

export function createSampleRows({ dayCount, now = new Date(), seed = 1 }: SampleJournalOptions) {
  const random = createSeededRandom(seed);
  const allDays = Array.from({ length: dayCount }, (_, index): SampleDay => {
    const ageInDays = dayCount - 1 - index;
    const day = subDays(now, ageInDays);
    return {
      ageInDays,
      date: lightFormat(day, 'yyyy-MM-dd'),
      getInstant: (hours, minutes = 0) => set(day, { hours, minutes, seconds: 0, milliseconds: 0 }),
    };
  });
  const days = allDays.filter(({ ageInDays }) => ageInDays % EMPTY_DAY_INTERVAL !== 7);
  const sampleDays = (probability: number) => days.filter(() => random.getBoolean(probability));
  const timestamp = now.toISOString();
  const isPast = (row: { updatedAt: string }) => row.updatedAt <= timestamp;
  return {
    ...createMealRows(days, random, now),
    waterLogs: days.flatMap((day) => createWaterRows(day, random)).filter(isPast),
    fasts: sampleDays(0.4)
      .map((day) => createFastRow(day, random))
      .filter(isPast),
    weightEntries: sampleDays(0.6)
      .map((day) => createWeightRow(day, random))
      .filter(isPast),
    reflections: sampleDays(0.45)
      .map((day) => createReflectionRow(day, random))
      .filter(isPast),
    targetVersions: allDays
      .filter((_, index) => index % TARGET_VERSION_INTERVAL === 0)
      .map(createTargetRow),
    savedMeals: Object.entries(SAVED_MENUS).map(([name, foodNames]) => ({
      id: random.createUuid(),
      name,
      servingCount: 1,
      items: foodNames.map((foodName) => createSampleItem(foodName)),
      createdAt: timestamp,
      updatedAt: timestamp,
    })),
  };
}
