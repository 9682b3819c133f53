import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/shared/ui/Chip';
import { NumberSheet } from '@/shared/ui/NumberSheet';
import { formatNumber } from '@/shared/utils/formatNumber';

import { TARGET_HOURS_RULE } from '../../domain/fast';

const PRESET_HOURS = [12, 14, 16, 18];

interface TargetPickerProps {
  /** Null is an open fast. */
  value: number | null;
  onChange: (targetHours: number | null) => void;
}

export function TargetPicker({ value, onChange }: TargetPickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = value !== null && !PRESET_HOURS.includes(value);
  // Three equal columns, unless a label needs more room than a column has.
  const hasWideLabel = useWindowDimensions().fontScale > 1 || isCustom;
  const chipClassName = hasWideLabel ? 'min-w-[30%] grow' : 'grow basis-[30%]';
  const renderChip = (label: string, isSelected: boolean, onPress: () => void) => (
    <Chip
      key={label}
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      className={chipClassName}
    />
  );
  return (
    <>
      <View
        role="radiogroup"
        aria-label="Length of the fast"
        className="flex-row flex-wrap gap-x-1.5"
      >
        {renderChip('Open', value === null, () => onChange(null))}
        {PRESET_HOURS.map((hours) =>
          renderChip(`${hours} h`, value === hours, () => onChange(hours)),
        )}
        {renderChip(isCustom ? `Custom: ${formatNumber(value, 2)} h` : 'Custom', isCustom, () =>
          setIsSheetOpen(true),
        )}
      </View>
      {isSheetOpen && (
        <NumberSheet
          title="Custom target"
          subtitle={`From ${TARGET_HOURS_RULE.min} to ${TARGET_HOURS_RULE.max} hours`}
          rule={TARGET_HOURS_RULE}
          initialValue={value}
          submitLabel="Set target"
          onSubmit={(hours) => {
            onChange(hours);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
