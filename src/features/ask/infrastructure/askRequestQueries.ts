import { readDailyTotals } from '@/features/meals/infrastructure/mealQueries';
import { readTargets } from '@/features/preferences/infrastructure/targetQueries';
import { readDailyWater } from '@/features/water/infrastructure/waterQueries';
import type { ApiSchemas } from '@/shared/api/apiClient';
import type { Database } from '@/shared/database/journalDatabase';
import type { LocalDate } from '@/shared/utils/dates';

import { readLatestMessages } from './messageQueries';
import { MAX_HISTORY_LENGTH, type AskMessage } from '../domain/conversation';

async function readDayTotals(
  database: Database,
  date: LocalDate,
): Promise<ApiSchemas['DayTotals']> {
  const [totals] = await readDailyTotals(database, date, date);
  const [water] = await readDailyWater(database, date, date);
  const targets = await readTargets(database, date);
  return {
    kcal: totals?.kcal ?? 0,
    proteinG: totals?.proteinG ?? 0,
    carbsG: totals?.carbsG ?? 0,
    fatG: totals?.fatG ?? 0,
    waterMl: water?.ml ?? null,
    kcalTarget: targets.kcalTarget,
    proteinTargetG: targets.proteinG,
    carbsTargetG: targets.carbsG,
    fatTargetG: targets.fatG,
  };
}

/** `question` is the latest stored message. No totals are read when `totalsDate` is null. */
export async function readAskRequest(
  database: Database,
  question: AskMessage,
  totalsDate: LocalDate | null,
): Promise<ApiSchemas['AskRequest']> {
  const messages = await readLatestMessages(database, MAX_HISTORY_LENGTH + 1);
  return {
    text: question.text,
    history: messages.slice(0, -1).map(({ role, text }) => ({ role, text })),
    context: totalsDate ? await readDayTotals(database, totalsDate) : undefined,
  };
}
