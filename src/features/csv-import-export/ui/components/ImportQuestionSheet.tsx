import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { formatDate } from '@/shared/utils/formatDate';

import { parseCsvDate } from '../../domain/csvDates';
import type { ImportAnswers, ImportQuestion } from '../../domain/importPlan';

interface ImportQuestionSheetProps {
  question: ImportQuestion;
  onAnswer: (answer: ImportAnswers) => void;
  onClose: () => void;
}

export function ImportQuestionSheet({
  question: { topic, exampleText },
  onAnswer,
  onClose,
}: ImportQuestionSheetProps) {
  if (topic === 'weightUnit') {
    return (
      <Sheet
        title="Kilograms or pounds?"
        subtitle={`The file doesn’t say. Its first weight is ${exampleText}.`}
        onClose={onClose}
      >
        <Button
          label="Kilograms"
          variant="secondary"
          onPress={() => onAnswer({ weightUnit: 'kg' })}
        />
        <Button label="Pounds" variant="secondary" onPress={() => onAnswer({ weightUnit: 'lb' })} />
        <Button label="Cancel" variant="text" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`Which day is ${exampleText}?`}
      subtitle="The dates in this file can be read both ways."
      onClose={onClose}
    >
      {(['dayFirst', 'monthFirst'] as const).map((dateOrder) => {
        const date = parseCsvDate(exampleText, dateOrder);
        return (
          date && (
            <Button
              key={dateOrder}
              label={formatDate(date, 'medium')}
              variant="secondary"
              onPress={() => onAnswer({ dateOrder })}
            />
          )
        );
      })}
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
