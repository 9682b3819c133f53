import { ChipGroup } from '@/shared/ui/Chip';

import type { WeightUnit } from '../../domain/settings';

const OPTIONS = [
  { value: 'kg', label: 'Kilograms (kg)' },
  { value: 'lb', label: 'Pounds (lb)' },
] as const;

interface WeightUnitPickerProps {
  value: WeightUnit;
  onChange: (value: WeightUnit) => void;
}

export function WeightUnitPicker(props: WeightUnitPickerProps) {
  return <ChipGroup label="Weight unit" options={OPTIONS} isStretched {...props} />;
}
