import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** JSON columns are `unknown` here; the feature that owns one parses it with its zod schema. */
const createJsonColumn = () => text({ mode: 'json' }).notNull();
const createBooleanColumn = () => integer({ mode: 'boolean' }).notNull();

/** One row, written when onboarding completes. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  ageConfirmed: createBooleanColumn(),
  disclaimerAcceptedAt: text(),
  glassMl: integer().notNull(),
  weightUnit: text({ enum: ['kg', 'lb'] }).notNull(),
  theme: text({ enum: ['system', 'light', 'dark'] }).notNull(),
  aiEnabled: createBooleanColumn(),
  reminders: createJsonColumn(),
  fastingNoteAcceptedAt: text(),
  lastBackupAt: text(),
  updatedAt: text().notNull(),
});

export const targetVersions = sqliteTable('target_versions', {
  effectiveDate: text().primaryKey(),
  kcalTarget: integer(),
  proteinG: integer(),
  carbsG: integer(),
  fatG: integer(),
  waterTargetMl: integer(),
  updatedAt: text().notNull(),
});

export const mealEntries = sqliteTable('meal_entries', {
  id: text().primaryKey(),
  date: text().notNull(),
  time: text().notNull(),
  slot: text({ enum: ['breakfast', 'lunch', 'dinner', 'snack'] }).notNull(),
  source: text({
    enum: ['search', 'barcode', 'label_ai', 'photo_ai', 'describe_ai', 'manual', 'saved'],
  }).notNull(),
  /** A file name in photo storage. The absolute path changes between app updates. */
  photoUri: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

/** Nutrients are unrounded and for the whole `qty`; null means unknown. */
export const foodItems = sqliteTable('food_items', {
  id: text().primaryKey(),
  mealEntryId: text().notNull(),
  position: integer().notNull(),
  name: text().notNull(),
  brand: text(),
  qty: real().notNull(),
  unit: text().notNull(),
  gramsPerUnit: real(),
  unitOptions: createJsonColumn(),
  kcal: real().notNull(),
  proteinG: real(),
  carbsG: real(),
  fatG: real(),
  fiberG: real(),
  sugarG: real(),
  barcode: text(),
  externalId: text(),
  isEstimate: createBooleanColumn(),
});

export const savedMeals = sqliteTable('saved_meals', {
  id: text().primaryKey(),
  name: text().notNull(),
  photoUri: text(),
  servingCount: real().notNull(),
  items: createJsonColumn(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

/** Each distinct food that the user has logged, with the amount and values last used. */
export const loggedFoods = sqliteTable('logged_foods', {
  /** The normalized name and brand. */
  key: text().primaryKey(),
  item: createJsonColumn(),
  lastLoggedAt: text().notNull(),
  isHidden: createBooleanColumn(),
  updatedAt: text().notNull(),
});

/** Products that the user entered or corrected. They take precedence over the catalog. */
export const userProducts = sqliteTable('user_products', {
  /** 14 digits. */
  barcode: text().primaryKey(),
  item: createJsonColumn(),
  updatedAt: text().notNull(),
});

export const waterLogs = sqliteTable('water_logs', {
  id: text().primaryKey(),
  date: text().notNull(),
  ml: integer().notNull(),
  at: text().notNull(),
  updatedAt: text().notNull(),
});

export const fasts = sqliteTable('fasts', {
  id: text().primaryKey(),
  startAt: text().notNull(),
  endAt: text(),
  targetHours: real(),
  state: text({ enum: ['active', 'completed', 'cancelled'] }).notNull(),
  updatedAt: text().notNull(),
});

export const weightEntries = sqliteTable('weight_entries', {
  id: text().primaryKey(),
  date: text().notNull(),
  kg: real().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const reflections = sqliteTable('reflections', {
  id: text().primaryKey(),
  date: text().notNull(),
  text: text().notNull(),
  mood: text({
    enum: ['calm', 'content', 'energetic', 'tired', 'stressed', 'low', 'hungry', 'unwell'],
  }),
  updatedAt: text().notNull(),
});

export const askMessages = sqliteTable('ask_messages', {
  id: text().primaryKey(),
  role: text({ enum: ['user', 'assistant'] }).notNull(),
  text: text().notNull(),
  at: text().notNull(),
  updatedAt: text().notNull(),
});
