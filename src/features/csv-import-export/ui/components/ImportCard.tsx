import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';

import { ImportSheet } from './ImportSheet';
import { useImportSteps } from '../../application/useCsvImport';
import { ImportFileError } from '../../domain/importErrors';

export function ImportCard() {
  const { step, error, isPreparing, chooseFile, answerQuestion, closeImport } = useImportSteps();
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
      <Button label="Choose a CSV file" isLoading={isPreparing} onPress={chooseFile} />
      {step && (
        <ImportSheet
          step={step}
          isPreparing={isPreparing}
          onAnswer={answerQuestion}
          onClose={closeImport}
        />
      )}
    </Card>
  );
}
