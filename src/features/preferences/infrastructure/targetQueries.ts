import { between, desc, gt, lte } from 'drizzle-orm';

import type { Database } from '@/shared/database/journalDatabase';
import { targetVersions } from '@/shared/database/schema';
import { getTimestamp, type LocalDate } from '@/shared/utils/dates';

import { NO_TARGETS, type Targets } from '../domain/targets';

const { kcalTarget, proteinG, carbsG, fatG, waterTargetMl, effectiveDate } = targetVersions;
const TARGET_COLUMNS = { kcalTarget, proteinG, carbsG, fatG, waterTargetMl };

/** Returns the targets that were in effect on `date`. */
export async function readTargets(database: Database, date: LocalDate): Promise<Targets> {
  const targets = await database
    .select(TARGET_COLUMNS)
    .from(targetVersions)
    .where(lte(effectiveDate, date))
    .orderBy(desc(effectiveDate))
    .limit(1)
    .get();
  return targets ?? NO_TARGETS;
}

/** Returns a lookup of the targets in effect on any date in the inclusive range. */
export async function readTargetsInRange(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<(date: LocalDate) => Targets> {
  const initialTargets = await readTargets(database, startDate);
  const changes = await database
    .select({ effectiveDate, targets: TARGET_COLUMNS })
    .from(targetVersions)
    .where(between(effectiveDate, startDate, endDate))
    .orderBy(desc(effectiveDate));
  return (date) =>
    changes.find((change) => change.effectiveDate <= date)?.targets ?? initialTargets;
}

export async function saveTargets(
  database: Database,
  date: LocalDate,
  targets: Targets,
): Promise<void> {
  const values = { ...targets, updatedAt: getTimestamp() };
  await database
    .insert(targetVersions)
    .values({ effectiveDate: date, ...values })
    .onConflictDoUpdate({ target: effectiveDate, set: values });
}

/** Also deletes later versions, which exist after travelling west and would undo the change. */
export async function replaceTargetsFromDate(
  database: Database,
  date: LocalDate,
  targets: Targets,
): Promise<void> {
  await database.delete(targetVersions).where(gt(effectiveDate, date));
  await saveTargets(database, date, targets);
}
