import { useMutation } from '@tanstack/react-query';

import { useJournalDatabase, useJournalMutation } from '@/shared/database/journalHooks';
import { loggedFoods, mealEntries, weightEntries } from '@/shared/database/schema';
import type { FileExchange } from '@/shared/services/files';
import { useServices } from '@/shared/services/services';

import { parseCsvTable, type CsvTable } from '../domain/csvTable';
import { ImportFileError } from '../domain/importErrors';
import { planImport, type ImportAnswers, type ImportPlan } from '../domain/importPlan';
import { countNewRecords, countRecords, saveImport } from '../infrastructure/importQueries';

const MAX_FILE_MEGABYTES = 25;

export interface ImportPreview {
  plan: ImportPlan;
  newCount: number;
  existingCount: number;
}

async function pickTable(files: FileExchange): Promise<CsvTable | null> {
  const file = await files.pickFile();
  if (!file) return null;
  if (file.size > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new ImportFileError(
      `It is larger than ${MAX_FILE_MEGABYTES} MB. Export a shorter period at a time.`,
    );
  }
  if (/\.(zip|xlsx?|numbers|ods)$/i.test(file.name)) {
    throw new ImportFileError(
      'It isn’t a CSV file. Unzip it, or save it from your spreadsheet as “CSV UTF-8”.',
    );
  }
  return parseCsvTable(await file.readBytes());
}

/** Without input it asks for a file. The result holds either a question or the preview. */
export function usePrepareImport() {
  const journal = useJournalDatabase();
  const { files } = useServices();
  return useMutation({
    async mutationFn(input?: { table: CsvTable; answers: ImportAnswers }) {
      const table = input?.table ?? (await pickTable(files));
      if (!table) return null;
      const answers = input?.answers ?? {};
      const plan = planImport(table, answers);
      if ('topic' in plan) return { table, answers, question: plan };
      const newCount = await journal.runQuery((database) => countNewRecords(database, plan));
      return { preview: { plan, newCount, existingCount: countRecords(plan) - newCount } };
    },
    meta: { errorToast: false },
    gcTime: 0,
  });
}

export function useSaveImport() {
  return useJournalMutation({
    tables: [mealEntries, loggedFoods, weightEntries],
    mutationFn: saveImport,
  });
}
