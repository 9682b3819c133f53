import fc from 'fast-check';

import { parseCsvTable } from '@/features/csv-import-export/domain/csvTable';
import { formatCsv } from '@/features/csv-import-export/domain/formatCsv';
import { IMPORT_FORMATS, type CsvField } from '@/features/csv-import-export/domain/importFormats';
import { planImport } from '@/features/csv-import-export/domain/importPlan';
import { saveImport } from '@/features/csv-import-export/infrastructure/importQueries';
import { loadSampleJournal } from '@dev/sample-data/loadSampleJournal';
import { createContent, createStorage, ignoreProgress } from '@dev/testing/backupStorage';

import { readBackupContent } from './createBackup';

// One row that fails the backup's validation blocks every backup. These two sources write rows
// without passing through Review, which validates with the same schemas.

const textCell = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
  fc.constantFrom('', '('.repeat(100), '🍎'.repeat(60), `${'-'.repeat(50)} ${'a'.repeat(90)}`),
);
const numberCell = fc.constantFrom('', 'n/a', '0', '0.0001', '1/3', '70.5', '10000');
const CELLS: Record<CsvField, fc.Arbitrary<string>> = {
  id: fc.constantFrom('', 'a', 'A', 'b c'),
  date: fc.constantFrom('1970-01-01', '2024-2-29', '2099-12-31', '2026-02-30'),
  time: fc.constantFrom('', '0:00', '12:00 AM', '13:05 PM', '23.59', '24:00'),
  meal: textCell,
  name: textCell,
  brand: textCell,
  quantity: numberCell,
  unit: fc.oneof(fc.constantFrom('kg', 'lbs'), textCell),
  amount: fc
    .tuple(numberCell, numberCell, textCell)
    .map(([count, size, unit]) => `${count} x ${size} ${unit}`),
  kcal: numberCell,
  proteinG: numberCell,
  carbsG: numberCell,
  fatG: numberCell,
  fiberG: numberCell,
  sugarG: numberCell,
  estimate: fc.constantFrom('', 'yes'),
  deleted: fc.constant('0'),
  metric: fc.constant('Weight'),
  weight: fc.constantFrom('0', '20', '44.1', '400', '881.8', '882'),
};

test.each(IMPORT_FORMATS)(
  'a journal backs up after an import of unusual $source $kind (%#)',
  async ({ columns }) => {
    const storage = await createStorage(createContent());
    const rows = fc.sample(fc.record(CELLS), { numRuns: 300, seed: 1 });
    const file = new TextEncoder().encode(formatCsv<string>(columns, rows));
    const plan = planImport(parseCsvTable(file), { weightUnit: 'lb' });
    if ('topic' in plan) throw new Error(`expected a plan, got the question ${plan.topic}`);
    const importedCount = await storage.journal.runTransaction((database) =>
      saveImport(database, plan),
    );

    const { tables } = await readBackupContent(storage, false, ignoreProgress);

    expect(importedCount).toBeGreaterThan(0);
    expect(tables.foodItems.length + tables.weightEntries.length).toBe(importedCount);
  },
);

test('the sample journal backs up', async () => {
  const storage = await createStorage(createContent());
  await storage.journal.runTransaction((database) => loadSampleJournal(database, { dayCount: 61 }));

  const { tables } = await readBackupContent(storage, false, ignoreProgress);

  expect(tables.mealEntries.length).toBeGreaterThan(100);
});
