import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/shared/ui/IconButton';
import { TextField, type TextFieldProps } from '@/shared/ui/TextField';

interface StepperProps extends TextFieldProps {
  onStep: (direction: 1 | -1) => void;
}

/** A number field between "−" and "+". */
export function Stepper({ onStep, ...fieldProps }: StepperProps) {
  const { fontScale } = useWindowDimensions();
  const name = fieldProps.label.toLowerCase();
  return (
    <View className="flex-row items-center gap-1.5">
      <IconButton icon="minus" label={`Decrease ${name}`} onPress={() => onStep(-1)} />
      <View style={{ width: 68 * fontScale }}>
        <TextField
          isLabelHidden
          appearance="compact"
          inputMode="decimal"
          maxLength={12}
          {...fieldProps}
        />
      </View>
      <IconButton icon="plus" label={`Increase ${name}`} onPress={() => onStep(1)} />
    </View>
  );
}
