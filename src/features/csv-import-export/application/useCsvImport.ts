import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useJournalDatabase, useJournalMutation } from '@/shared/database/journalHooks';
import { loggedFoods, mealEntries, weightEntries } from '@/shared/database/schema';
import type { FileExchange } from '@/shared/services/files';
import { useServices } from '@/shared/services/services';

import { parseCsvTable, type CsvTable } from '../domain/csvTable';
import { ImportFileError } from '../domain/importErrors';
import {
  planImport,
  type ImportAnswers,
  type ImportPlan,
  type ImportQuestion,
} from '../domain/importPlan';
import { countNewRecords, countRecords, saveImport } from '../infrastructure/importQueries';

const MAX_FILE_MEGABYTES = 25;

export interface ImportPreview {
  plan: ImportPlan;
  newCount: number;
  existingCount: number;
}

interface ImportInput {
  table: CsvTable;
  answers: ImportAnswers;
}

export type ImportStep =
  | { question: ImportQuestion; input: ImportInput; preview?: never }
  | { preview: ImportPreview; question?: never };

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

/** Leads from choosing a file, through its open questions, to the preview. */
export function useImportSteps() {
  const journal = useJournalDatabase();
  const { files } = useServices();
  // Not the mutation's `data`, which is undefined while the next step is being computed.
  const [step, setStep] = useState<ImportStep | null>(null);

  const prepareStep = async (input: ImportInput): Promise<ImportStep> => {
    const plan = planImport(input.table, input.answers);
    if ('topic' in plan) return { question: plan, input };
    const newCount = await journal.runQuery((database) => countNewRecords(database, plan));
    return { preview: { plan, newCount, existingCount: countRecords(plan) - newCount } };
  };
  const { mutate, error, isPending } = useMutation({
    async mutationFn(input: ImportInput | null) {
      const table = input?.table ?? (await pickTable(files));
      setStep(table && (await prepareStep({ table, answers: input?.answers ?? {} })));
    },
    onError: () => setStep(null),
    meta: { errorToast: false },
    gcTime: 0,
  });

  return {
    step,
    error,
    isPreparing: isPending,
    chooseFile: () => mutate(null),
    answerQuestion(answer: ImportAnswers) {
      if (step?.question) mutate({ ...step.input, answers: { ...step.input.answers, ...answer } });
    },
    closeImport: () => setStep(null),
  };
}

export function useSaveImport() {
  return useJournalMutation({
    tables: [mealEntries, loggedFoods, weightEntries],
    mutationFn: saveImport,
  });
}
