import { useState } from 'react';

import { useSettings, useUpdateSettings } from '@/features/preferences/application/useSettings';
import { GLASS_RULE } from '@/features/preferences/domain/settings';
import { ChipGroup } from '@/shared/ui/Chip';
import { NumberSheet } from '@/shared/ui/NumberSheet';
import { formatNumber } from '@/shared/utils/formatNumber';

const PRESETS_ML = [200, 250, 330, 500];

export function GlassSizePicker() {
  const { glassMl } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const saveSize = (ml: number) =>
    updateSettings.mutate({ glassMl: ml }, { onSuccess: closeSheet });
  const sizesMl = [...new Set([...PRESETS_ML, glassMl])].sort((first, second) => first - second);
  const options = sizesMl.map((ml) => ({ value: ml, label: `${formatNumber(ml)} ml` }));
  return (
    <>
      <ChipGroup<number | 'other'>
        label="Glass sizes"
        options={[...options, { value: 'other', label: 'Other size' }]}
        value={glassMl}
        isStretched
        onChange={(value) => (value === 'other' ? setIsSheetOpen(true) : saveSize(value))}
      />
      {isSheetOpen && (
        <NumberSheet
          title="Your glass or bottle"
          rule={GLASS_RULE}
          initialValue={glassMl}
          submitLabel="Save"
          isSubmitting={updateSettings.isPending}
          onSubmit={saveSize}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
