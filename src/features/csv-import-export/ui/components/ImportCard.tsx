import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';

import { ImportPreviewSheet } from './ImportPreviewSheet';
import { ImportQuestionSheet } from './ImportQuestionSheet';
import { usePrepareImport } from '../../application/useCsvImport';
import { ImportFileError } from '../../domain/importErrors';

export function ImportCard() {
  const { data: step, error, isPending, mutate: prepareImport, reset } = usePrepareImport();
  return (
    <Card className="gap-2 px-4 pb-4">
      <ListRow
        icon="tray-arrow-down"
        accent="cyan"
        title="Meals and weight"
        subtitle="From MyFitnessPal, Cronometer, Lose It or Platenote. You see a preview before anything is saved."
      />
      {error && (
        <Notice accent="yellow" icon="alert-circle-outline">
          {`Couldn’t import that file. ${error instanceof ImportFileError ? error.message : 'Please try again.'}`}
        </Notice>
      )}
      <Button
        label="Choose a CSV file"
        isLoading={isPending}
        onPress={() => prepareImport(undefined)}
      />
      {step?.question && (
        <ImportQuestionSheet
          question={step.question}
          onAnswer={(answer) =>
            prepareImport({ table: step.table, answers: { ...step.answers, ...answer } })
          }
          onClose={reset}
        />
      )}
      {step?.preview && <ImportPreviewSheet preview={step.preview} onClose={reset} />}
    </Card>
  );
}
