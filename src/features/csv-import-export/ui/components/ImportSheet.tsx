import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { showToast } from '@/shared/ui/Toast';
import { formatCount } from '@/shared/utils/formatNumber';

import { getPreviewHeading, getRecordNoun, ImportPreviewBody } from './ImportPreviewBody';
import { getQuestionHeading, ImportQuestionBody } from './ImportQuestionBody';
import { useSaveImport, type ImportStep } from '../../application/useCsvImport';
import type { ImportAnswers, ImportPlan } from '../../domain/importPlan';

interface ImportSheetProps {
  step: ImportStep;
  /** True while the step that follows an answer is being computed. */
  isPreparing: boolean;
  onAnswer: (answer: ImportAnswers) => void;
  onClose: () => void;
}

/** One sheet for every step, because iOS cannot present a modal while it dismisses another. */
export function ImportSheet({ step, isPreparing, onAnswer, onClose }: ImportSheetProps) {
  const saveImport = useSaveImport();
  const isBusy = isPreparing || saveImport.isPending;
  const savePlan = (plan: ImportPlan) =>
    saveImport.mutate(plan, {
      onSuccess(count) {
        onClose();
        showToast(`Imported ${formatCount(count, getRecordNoun(plan.format))}`);
      },
    });

  const { question, preview } = step;
  const heading = question ? getQuestionHeading(question) : getPreviewHeading(preview);
  return (
    <Sheet {...heading} onClose={() => !isBusy && onClose()}>
      {question ? (
        <ImportQuestionBody question={question} isDisabled={isBusy} onAnswer={onAnswer} />
      ) : (
        <ImportPreviewBody preview={preview} isSaving={isBusy} onSave={savePlan} />
      )}
      <Button
        label={preview?.newCount === 0 ? 'Close' : 'Cancel'}
        variant="text"
        isDisabled={isBusy}
        onPress={onClose}
      />
    </Sheet>
  );
}
