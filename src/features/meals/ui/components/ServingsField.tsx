import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { FieldError } from '@/shared/ui/TextField';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';

import { Stepper } from './Stepper';
import { getServingsError, stepServingsText } from '../../domain/servingGroup';

interface ServingsFieldProps {
  title: string;
  caption: string;
  text: string;
  onChange: (text: string) => void;
}

export function ServingsField({ title, caption, text, onChange }: ServingsFieldProps) {
  const isLargeText = useIsLargeText();
  const error = getServingsError(text);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className={isLargeText ? 'w-full' : 'grow basis-20'}>
          <Text variant="label" weight="semibold">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </View>
        <Stepper
          label="Servings"
          value={text}
          onChangeText={onChange}
          onStep={(direction) => onChange(stepServingsText(text, direction))}
          isInvalid={error !== undefined}
        />
      </View>
      {error && <FieldError>{error}</FieldError>}
    </View>
  );
}
