import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/shared/ui/Button';
import { FormField } from '@/shared/ui/FormField';
import { Sheet } from '@/shared/ui/Sheet';

import { parseTypedBarcode } from '../../domain/barcode';

const formSchema = z.object({
  barcode: z
    .string()
    .transform(parseTypedBarcode)
    .pipe(z.string('A barcode has 8, 12, 13 or 14 digits')),
});

interface BarcodeEntrySheetProps {
  /** Receives the 14-digit key. */
  onSubmit: (barcode: string) => void;
  onClose: () => void;
}

export function BarcodeEntrySheet({ onSubmit, onClose }: BarcodeEntrySheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { barcode: '' },
  });
  const submitForm = handleSubmit(({ barcode }) => {
    onClose();
    onSubmit(barcode);
  });
  return (
    <Sheet
      title="Type a code"
      subtitle="Enter all the digits printed under the bars."
      onClose={onClose}
    >
      <FormField
        control={control}
        name="barcode"
        label="Barcode number"
        inputMode="numeric"
        autoFocus
        selectTextOnFocus={false}
        maxLength={24}
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Look up" onPress={submitForm} />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
