import { z } from 'zod';

import { fastSchema } from '@/features/fasting/domain/fast';
import { foodItemSchema, nameSchema } from '@/features/meals/domain/foodItem';
import { MEAL_SLOTS, MEAL_SOURCES } from '@/features/meals/domain/meal';
import { GLASS_RULE } from '@/features/preferences/domain/settings';
import { TARGET_RULES } from '@/features/preferences/domain/targets';
import { weightEntrySchema } from '@/features/weight/domain/weight';
import { askMessages, reflections, settings } from '@/shared/database/schema';
import { createNumberSchema } from '@/shared/utils/numberField';

import { BackupError } from './backupError';

/** Admits no path separator and no leading dot, so a name cannot leave the photo directory. */
export const PHOTO_NAME_PATTERN = /^[\w-]{1,100}\.jpg$/;

export const timestampSchema = z.iso.datetime({ precision: 3 });
const id = z.string().min(1);
const date = z.iso.date();
const createdAt = timestampSchema;
const updatedAt = timestampSchema;
const photoUri = z.string().regex(PHOTO_NAME_PATTERN).nullable();

/** In insertion order: a table follows the tables that it refers to. */
const ROW_SCHEMAS = {
  /** Without the AI switch and the time of the last backup, which belong to one phone. */
  settings: z.object({
    ageConfirmed: z.literal(true),
    disclaimerAcceptedAt: timestampSchema,
    glassMl: createNumberSchema(GLASS_RULE),
    weightUnit: z.enum(settings.weightUnit.enumValues),
    theme: z.enum(settings.theme.enumValues),
    reminders: z.record(z.string(), z.unknown()),
    fastingNoteAcceptedAt: timestampSchema.nullable(),
  }),
  targetVersions: z.object({
    effectiveDate: date,
    kcalTarget: createNumberSchema(TARGET_RULES.kcalTarget).nullable(),
    proteinG: createNumberSchema(TARGET_RULES.proteinG).nullable(),
    carbsG: createNumberSchema(TARGET_RULES.carbsG).nullable(),
    fatG: createNumberSchema(TARGET_RULES.fatG).nullable(),
    waterTargetMl: createNumberSchema(TARGET_RULES.waterTargetMl).nullable(),
    updatedAt,
  }),
  mealEntries: z.object({
    id,
    date,
    time: z.iso.time({ precision: -1 }),
    slot: z.enum(MEAL_SLOTS),
    source: z.enum(MEAL_SOURCES),
    photoUri,
    createdAt,
    updatedAt,
  }),
  foodItems: foodItemSchema.extend({ id, mealEntryId: id, position: z.int().min(0) }),
  savedMeals: z.object({
    id,
    name: nameSchema,
    photoUri,
    servingCount: z.number().positive(),
    items: z.array(foodItemSchema).min(1),
    createdAt,
    updatedAt,
  }),
  loggedFoods: z.object({
    key: z.string(),
    item: foodItemSchema,
    lastLoggedAt: timestampSchema,
    isHidden: z.boolean(),
    updatedAt,
  }),
  userProducts: z.object({
    barcode: z.string().min(1),
    item: foodItemSchema,
    updatedAt,
  }),
  waterLogs: z.object({
    id,
    date,
    ml: createNumberSchema(GLASS_RULE),
    at: timestampSchema,
    updatedAt,
  }),
  fasts: fastSchema.safeExtend({ updatedAt }),
  weightEntries: weightEntrySchema.extend({ createdAt, updatedAt }),
  /** `text` has no length limit, because a merge joins two reflections. */
  reflections: z.object({
    id,
    date,
    text: z.string(),
    mood: z.enum(reflections.mood.enumValues).nullable(),
    updatedAt,
  }),
  askMessages: z.object({
    id,
    role: z.enum(askMessages.role.enumValues),
    text: z.string(),
    at: timestampSchema,
    updatedAt,
  }),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type Row<Name extends TableName> = z.infer<(typeof ROW_SCHEMAS)[Name]>;
export type JournalTables = { [Name in TableName]: Row<Name>[] };

/** Every table but `settings`, which is one row and is never merged. */
export type RecordTableName = Exclude<TableName, 'settings'>;

export const PRIMARY_KEYS = {
  targetVersions: 'effectiveDate',
  mealEntries: 'id',
  foodItems: 'id',
  savedMeals: 'id',
  loggedFoods: 'key',
  userProducts: 'barcode',
  waterLogs: 'id',
  fasts: 'id',
  weightEntries: 'id',
  reflections: 'id',
  askMessages: 'id',
} as const satisfies { [Name in RecordTableName]: keyof Row<Name> };

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];
export const RECORD_TABLE_NAMES = TABLE_NAMES.filter((name) => name !== 'settings');

export function getPrimaryKey(tableName: RecordTableName, row: Record<string, unknown>): string {
  return String(row[PRIMARY_KEYS[tableName]]);
}

/** Parses `value`, or throws an error that names `subject` and the first invalid field. */
export function parseContent<Output>(
  subject: string,
  schema: z.ZodType<Output>,
  value: unknown,
): Output {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [issue] = error.issues;
  const path = [subject, ...(issue?.path ?? [])].join('.');
  throw new BackupError('invalidContent', `${path}: ${issue?.message}`);
}

function assertContent(isValid: boolean, message: string): void {
  if (!isValid) throw new BackupError('invalidContent', message);
}

const isUnique = (values: string[]) => new Set(values).size === values.length;

/** The rules that span rows. The database enforces them too, but only after the first write. */
function assertConsistency(tables: JournalTables): void {
  assertContent(tables.settings.length === 1, 'settings must have exactly one row');
  for (const name of RECORD_TABLE_NAMES) {
    const keys = tables[name].map((row) => getPrimaryKey(name, row));
    assertContent(isUnique(keys), `${name} has a duplicate ${PRIMARY_KEYS[name]}`);
  }
  const reflectionDates = tables.reflections.map((reflection) => reflection.date);
  assertContent(isUnique(reflectionDates), 'reflections has a duplicate date');
  const activeFasts = tables.fasts.filter((fast) => fast.state === 'active');
  assertContent(activeFasts.length <= 1, 'fasts has more than one active row');
  const mealIds = new Set(tables.mealEntries.map((meal) => meal.id));
  assertContent(
    tables.foodItems.every((item) => mealIds.has(item.mealEntryId)),
    'foodItems has a mealEntryId that is not in mealEntries',
  );
}

/** Validates each table as `readRows` returns it. Backup and restore both go through here. */
export async function parseJournalTables(
  readRows: (name: TableName) => Promise<unknown>,
): Promise<JournalTables> {
  const rowsByTable: Partial<Record<TableName, unknown[]>> = {};
  for (const name of TABLE_NAMES) {
    rowsByTable[name] = parseContent(name, z.array(ROW_SCHEMAS[name]), await readRows(name));
  }
  const tables = rowsByTable as JournalTables;
  assertConsistency(tables);
  return tables;
}

export function getReferencedPhotoNames({ mealEntries, savedMeals }: JournalTables): Set<string> {
  return new Set([...mealEntries, ...savedMeals].flatMap((row) => row.photoUri ?? []));
}

/** Clears references to photos outside `availableNames`, so that no screen shows an empty frame. */
export function clearMissingPhotos(
  tables: JournalTables,
  availableNames: Set<string>,
): JournalTables {
  const clearPhoto = <Meal extends { photoUri: string | null }>(meal: Meal) =>
    meal.photoUri === null || availableNames.has(meal.photoUri)
      ? meal
      : { ...meal, photoUri: null };
  return {
    ...tables,
    mealEntries: tables.mealEntries.map(clearPhoto),
    savedMeals: tables.savedMeals.map(clearPhoto),
  };
}
