import { Button } from '@/shared/ui/Button';
import { formatDate } from '@/shared/utils/formatDate';

import { parseCsvDate } from '../../domain/csvDates';
import type { ImportAnswers, ImportQuestion } from '../../domain/importPlan';

export function getQuestionHeading({ topic, exampleText }: ImportQuestion) {
  return topic === 'weightUnit'
    ? {
        title: 'Kilograms or pounds?',
        subtitle: `The file doesn’t say. Its first weight is ${exampleText}.`,
      }
    : {
        title: `Which day is ${exampleText}?`,
        subtitle: 'The dates in this file can be read both ways.',
      };
}

function getOptions({
  topic,
  exampleText,
}: ImportQuestion): { label: string; answer: ImportAnswers }[] {
  if (topic === 'weightUnit') {
    return [
      { label: 'Kilograms', answer: { weightUnit: 'kg' } },
      { label: 'Pounds', answer: { weightUnit: 'lb' } },
    ];
  }
  return (['dayFirst', 'monthFirst'] as const).flatMap((dateOrder) => {
    const date = parseCsvDate(exampleText, dateOrder);
    return date ? { label: formatDate(date, 'medium'), answer: { dateOrder } } : [];
  });
}

interface ImportQuestionBodyProps {
  question: ImportQuestion;
  isDisabled: boolean;
  onAnswer: (answer: ImportAnswers) => void;
}

export function ImportQuestionBody({ question, isDisabled, onAnswer }: ImportQuestionBodyProps) {
  return getOptions(question).map(({ label, answer }) => (
    <Button
      key={label}
      label={label}
      variant="secondary"
      isDisabled={isDisabled}
      onPress={() => onAnswer(answer)}
    />
  ));
}
