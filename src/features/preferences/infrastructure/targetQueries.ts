import { desc, lte } from 'drizzle-orm';

import type { Database } from '@/shared/database/journalDatabase';
import { targetVersions } from '@/shared/database/schema';
import { getTimestamp, type LocalDate } from '@/shared/utils/dates';

import { NO_TARGETS, type Targets } from '../domain/targets';

/** Returns the targets that were in effect on `date`. */
export async function readTargets(database: Database, date: LocalDate): Promise<Targets> {
  const { kcalTarget, proteinG, carbsG, fatG, waterTargetMl, effectiveDate } = targetVersions;
  const targets = await database
    .select({ kcalTarget, proteinG, carbsG, fatG, waterTargetMl })
    .from(targetVersions)
    .where(lte(effectiveDate, date))
    .orderBy(desc(effectiveDate))
    .limit(1)
    .get();
  return targets ?? NO_TARGETS;
}

export async function saveTargets(
  database: Database,
  effectiveDate: LocalDate,
  targets: Targets,
): Promise<void> {
  const values = { ...targets, updatedAt: getTimestamp() };
  await database
    .insert(targetVersions)
    .values({ effectiveDate, ...values })
    .onConflictDoUpdate({ target: targetVersions.effectiveDate, set: values });
}
