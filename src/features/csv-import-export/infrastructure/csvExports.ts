import { millisecondsInHour } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { eq } from 'drizzle-orm';

import { getFastDurationMs } from '@/features/fasting/domain/fast';
import { SLOT_LABELS } from '@/features/meals/domain/meal';
import { readSettings } from '@/features/preferences/infrastructure/settingsQueries';
import { convertFromKg } from '@/features/weight/domain/weight';
import type { Database } from '@/shared/database/journalDatabase';
import {
  fasts,
  foodItems,
  mealEntries,
  reflections,
  waterLogs,
  weightEntries,
} from '@/shared/database/schema';

import { formatCsv } from '../domain/formatCsv';
import { PLATENOTE_MEAL_COLUMNS, PLATENOTE_WEIGHT_COLUMNS } from '../domain/importFormats';

async function exportMeals(database: Database): Promise<string> {
  const { id, date, time, slot, createdAt } = mealEntries;
  const { name, brand, qty, unit, kcal, proteinG, carbsG, fatG, fiberG, sugarG, isEstimate } =
    foodItems;
  const rows = await database
    .select({
      id,
      date,
      time,
      slot,
      name,
      brand,
      quantity: qty,
      unit,
      kcal,
      proteinG,
      carbsG,
      fatG,
      fiberG,
      sugarG,
      isEstimate,
    })
    .from(mealEntries)
    .innerJoin(foodItems, eq(foodItems.mealEntryId, id))
    .orderBy(date, time, createdAt, id, foodItems.position);
  return formatCsv(
    PLATENOTE_MEAL_COLUMNS,
    rows.map((row) => ({
      ...row,
      meal: SLOT_LABELS[row.slot],
      estimate: row.isEstimate ? 'yes' : 'no',
    })),
  );
}

async function exportWater(database: Database): Promise<string> {
  const rows = await database.select().from(waterLogs).orderBy(waterLogs.date, waterLogs.at);
  return formatCsv({ date: 'Date', ml: 'Water (ml)' }, rows);
}

async function exportWeight(database: Database): Promise<string> {
  const { weightUnit: unit } = await readSettings(database);
  const rows = await database
    .select()
    .from(weightEntries)
    .orderBy(weightEntries.date, weightEntries.createdAt);
  return formatCsv(
    PLATENOTE_WEIGHT_COLUMNS,
    rows.map((row) => ({ ...row, unit, weight: Number(convertFromKg(row.kg, unit).toFixed(2)) })),
  );
}

async function exportFasts(database: Database): Promise<string> {
  const rows = await database.select().from(fasts).orderBy(fasts.startAt);
  return formatCsv(
    { start: 'Start', end: 'End', hours: 'Hours', targetHours: 'Target (hours)', state: 'State' },
    rows.map((row) => ({
      ...row,
      start: formatISO(row.startAt),
      end: row.endAt && formatISO(row.endAt),
      hours:
        row.state === 'completed' ? getFastDurationMs(row, new Date()) / millisecondsInHour : null,
    })),
  );
}

async function exportReflections(database: Database): Promise<string> {
  const rows = await database.select().from(reflections).orderBy(reflections.date);
  return formatCsv({ date: 'Date', mood: 'Mood', text: 'Reflection' }, rows);
}

export const CSV_EXPORTS = {
  meals: exportMeals,
  water: exportWater,
  weight: exportWeight,
  fasts: exportFasts,
  reflections: exportReflections,
};

export type ExportKind = keyof typeof CSV_EXPORTS;
