import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSettings, useUpdateSettings } from '@/features/preferences/application/useSettings';
import { GLASS_RULE } from '@/features/preferences/domain/settings';
import { Button } from '@/shared/ui/Button';
import { ChipGroup } from '@/shared/ui/Chip';
import { FormField } from '@/shared/ui/FormField';
import { Sheet } from '@/shared/ui/Sheet';
import { formatInputNumber, formatNumber } from '@/shared/utils/formatNumber';
import { createNumberField } from '@/shared/utils/numberField';

const PRESETS_ML = [200, 250, 330, 500];
const glassFormSchema = z.object({ glassMl: createNumberField(GLASS_RULE) });

function GlassSizeSheet({ onClose }: { onClose: () => void }) {
  const { glassMl } = useSettings();
  const updateSettings = useUpdateSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(glassFormSchema),
    defaultValues: { glassMl: formatInputNumber(glassMl) },
  });
  const submitForm = handleSubmit((values) =>
    updateSettings.mutate(values, { onSuccess: onClose }),
  );
  return (
    <Sheet title="Your glass or bottle" onClose={onClose}>
      <FormField
        control={control}
        name="glassMl"
        label={GLASS_RULE.label}
        unit="ml"
        inputMode="numeric"
        maxLength={12}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Save" isLoading={updateSettings.isPending} onPress={submitForm} />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}

export function GlassSizePicker() {
  const { glassMl } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sizesMl = [...new Set([...PRESETS_ML, glassMl])].sort((first, second) => first - second);
  const options = sizesMl.map((ml) => ({ value: ml, label: `${formatNumber(ml)} ml` }));
  return (
    <>
      <ChipGroup<number | 'other'>
        label="Glass sizes"
        options={[...options, { value: 'other', label: 'Other size' }]}
        value={glassMl}
        isStretched
        onChange={(value) =>
          value === 'other' ? setIsSheetOpen(true) : updateSettings.mutate({ glassMl: value })
        }
      />
      {isSheetOpen && <GlassSizeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
