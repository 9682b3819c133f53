import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { FormField } from '@/shared/ui/FormField';
import { Notice } from '@/shared/ui/Notice';
import { useDebouncedValue } from '@/shared/utils/useDebouncedValue';

import {
  isLowKcalTarget,
  TARGET_RULES,
  type Targets,
  type TargetsFormValues,
} from '../../domain/targets';

/** Keeps the note from appearing for the first digits of an ordinary target. */
const LOW_TARGET_NOTE_DELAY_MS = 700;

export function TargetFields({
  control,
}: {
  control: Control<TargetsFormValues, unknown, Targets>;
}) {
  const kcalText = useDebouncedValue(
    useWatch({ control, name: 'kcalTarget' }),
    LOW_TARGET_NOTE_DELAY_MS,
  );
  const renderField = (name: keyof Targets, unit: string, className?: string) => (
    <FormField
      control={control}
      name={name}
      label={TARGET_RULES[name].label}
      unit={unit}
      inputMode="numeric"
      maxLength={12}
      className={className}
    />
  );
  return (
    <View className="gap-4">
      {renderField('kcalTarget', 'kcal')}
      {isLowKcalTarget(kcalText) && (
        <Notice accent="blue" icon="heart-outline">
          That is less than most people need in a day. A doctor or dietitian can help you find a
          target that suits you.
        </Notice>
      )}
      <View className="flex-row gap-2">
        {renderField('proteinG', 'g', 'flex-1')}
        {renderField('carbsG', 'g', 'flex-1')}
        {renderField('fatG', 'g', 'flex-1')}
      </View>
      {renderField('waterTargetMl', 'ml')}
    </View>
  );
}
