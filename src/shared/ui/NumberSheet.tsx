import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from './Button';
import { FormField } from './FormField';
import { Sheet } from './Sheet';
import { confirmDiscard } from '../navigation/useDiscardGuard';
import { formatInputNumber } from '../utils/formatNumber';
import { createNumberField, type NumberRule } from '../utils/numberField';

interface NumberSheetProps {
  title: string;
  subtitle?: string;
  rule: NumberRule;
  initialValue: number | null;
  submitLabel: string;
  isSubmitting?: boolean;
  onSubmit: (value: number) => void;
  onClose: () => void;
}

/** A sheet that asks for one number. The caller closes it after `onSubmit`. */
export function NumberSheet({
  title,
  subtitle,
  rule,
  initialValue,
  submitLabel,
  isSubmitting,
  onSubmit,
  onClose,
}: NumberSheetProps) {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(z.object({ value: createNumberField(rule) })),
    defaultValues: { value: formatInputNumber(initialValue, 2) },
  });
  const submitForm = handleSubmit(({ value }) => onSubmit(value));
  const requestClose = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet title={title} subtitle={subtitle} onClose={requestClose}>
      <FormField
        control={control}
        name="value"
        label={rule.label}
        unit={rule.unit}
        inputMode={rule.isInteger ? 'numeric' : 'decimal'}
        maxLength={12}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
