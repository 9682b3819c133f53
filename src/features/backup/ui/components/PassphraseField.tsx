import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField } from '@/shared/ui/FormField';
import { IconButton } from '@/shared/ui/IconButton';

type PassphraseFieldProps<Values extends FieldValues, Output> = Parameters<
  typeof FormField<Values, Output>
>[0];

/** Turns off every keyboard feature that could change what the user typed. */
export function PassphraseField<Values extends FieldValues, Output>(
  props: PassphraseFieldProps<Values, Output>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          tone="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
