import {
  getReferencedPhotoNames,
  type JournalTables,
} from '@/features/backup/domain/journalTables';
import { MEAL_SLOTS, MEAL_SOURCES } from '@/features/meals/domain/meal';
import { reflections } from '@/shared/database/schema';
import fc from 'fast-check';

import type { JournalState } from './backupStorage';

// Keys and times come from small sets, so that two generated journals conflict often.
const id = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const date = fc.constantFrom('2024-02-29', '2027-01-09', '2027-01-10');
const timestamp = fc.constantFrom(...[1, 2, 3].map((day) => `2027-01-0${day}T10:00:00.000Z`));
const photoUri = fc.constantFrom(null, 'a.jpg', 'b.jpg', 'c.jpg');

const text = fc.string({ unit: 'grapheme', maxLength: 12 });
const name = fc.string({ unit: 'grapheme', maxLength: 4 }).map((middle) => `"${middle}'`);
const createNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const nutrient = createNumber(0, 10_000);
const positiveNumber = createNumber(Number.MIN_VALUE, 100);
const target = fc.option(fc.integer({ min: 1, max: 1000 }));

function createRecord<Model>(model: { [Key in keyof Model]: fc.Arbitrary<Model[Key]> }) {
  return fc.record<Model>(model, { noNullPrototype: true });
}

function createTable<Row>(row: fc.Arbitrary<Row>, key: keyof Row) {
  return fc.uniqueArray(row, { selector: (value) => value[key], maxLength: 4 });
}

const foodItem = createRecord({
  name,
  brand: fc.option(text),
  qty: positiveNumber,
  unit: fc.constantFrom('g', 'fl oz'),
  gramsPerUnit: fc.option(positiveNumber),
  unitOptions: fc.array(createRecord({ unit: fc.constant('cup'), baseAmount: positiveNumber }), {
    maxLength: 2,
  }),
  kcal: nutrient,
  proteinG: fc.option(nutrient),
  carbsG: fc.option(nutrient),
  fatG: fc.option(nutrient),
  fiberG: fc.option(nutrient),
  sugarG: fc.option(nutrient),
  barcode: fc.option(fc.constant('00042563008123')),
  externalId: fc.option(text),
  isEstimate: fc.boolean(),
});
const items = fc.array(foodItem, { minLength: 1, maxLength: 3 });
const times = { createdAt: timestamp, updatedAt: timestamp };

const meal = createRecord({
  id,
  date,
  time: fc.constantFrom('00:00', '23:59'),
  slot: fc.constantFrom(...MEAL_SLOTS),
  source: fc.constantFrom(...MEAL_SOURCES),
  photoUri,
  items,
  ...times,
});

const fast = createRecord({
  id,
  startAt: timestamp,
  targetHours: fc.option(createNumber(1, 72)),
  state: fc.constantFrom('active', 'completed', 'cancelled'),
  updatedAt: timestamp,
}).map((row) => ({ ...row, endAt: row.state === 'completed' ? '2027-01-04T00:00:00.000Z' : null }));

/** A reflection never changes its date, so the id includes it. */
const reflection = createRecord({
  id,
  date,
  text,
  mood: fc.option(fc.constantFrom(...reflections.mood.enumValues)),
  updatedAt: timestamp,
}).map((row) => ({ ...row, id: `${row.date}-${row.id}` }));

const settings = createRecord({
  ageConfirmed: fc.constant(true),
  disclaimerAcceptedAt: timestamp,
  glassMl: fc.integer({ min: 1, max: 5000 }),
  weightUnit: fc.constantFrom('kg', 'lb'),
  theme: fc.constantFrom('system', 'light', 'dark'),
  reminders: createRecord({ isEnabled: fc.boolean() }),
  fastingNoteAcceptedAt: fc.option(timestamp),
});

const targetVersion = createRecord({
  effectiveDate: date,
  kcalTarget: target,
  proteinG: target,
  carbsG: target,
  fatG: target,
  waterTargetMl: target,
  updatedAt: timestamp,
});

const barcode = fc.constantFrom('00042563008123', '07310865001238');
const role = fc.constantFrom('user', 'assistant');
const ml = fc.integer({ min: 1, max: 5000 });
const updatedAt = timestamp;

const tables: fc.Arbitrary<JournalTables> = createRecord({
  settings: fc.tuple(settings),
  targetVersions: createTable(targetVersion, 'effectiveDate'),
  meals: createTable(meal, 'id'),
  savedMeals: createTable(
    createRecord({ id, name, photoUri, servingCount: positiveNumber, items, ...times }),
    'id',
  ),
  loggedFoods: createTable(
    createRecord({
      key: id,
      item: foodItem,
      lastLoggedAt: timestamp,
      isHidden: fc.boolean(),
      updatedAt,
    }),
    'key',
  ),
  userProducts: createTable(createRecord({ barcode, item: foodItem, updatedAt }), 'barcode'),
  waterLogs: createTable(createRecord({ id, date, ml, at: timestamp, updatedAt }), 'id'),
  fasts: createTable(fast, 'id').filter(
    (fasts) => fasts.filter(({ state }) => state === 'active').length <= 1,
  ),
  weightEntries: createTable(createRecord({ id, date, kg: createNumber(20, 400), ...times }), 'id'),
  reflections: createTable(reflection, 'date'),
  askMessages: createTable(createRecord({ id, role, text, at: timestamp, updatedAt }), 'id'),
}).map(({ meals, ...otherTables }) => ({
  ...otherTables,
  mealEntries: meals.map(({ items: _items, ...entry }) => entry),
  foodItems: meals.flatMap((entry) =>
    entry.items.map((item, position) => ({
      ...item,
      id: `${entry.id}-${position}`,
      mealEntryId: entry.id,
      position,
    })),
  ),
}));

/** Any valid journal, with a file for each photo that it refers to. */
export const journalArbitrary: fc.Arbitrary<JournalState> = fc
  .tuple(tables, fc.array(fc.nat(255), { maxLength: 64 }))
  .map(([journalTables, bytes]) => ({
    tables: journalTables,
    photos: new Map(
      [...getReferencedPhotoNames(journalTables)].map((photoName, index) => [
        photoName,
        Uint8Array.from([index, ...bytes]),
      ]),
    ),
  }));
