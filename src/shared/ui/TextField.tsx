import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from '../styles/theme';
import { fontFamilies } from '../styles/typography';

const APPEARANCES = {
  /** On a card. */
  inset: { frame: 'px-2.5', idle: 'border-transparent bg-surfaceInset', input: { minHeight: 48 } },
  /** On the page background. */
  raised: { frame: 'px-3', idle: 'border-border bg-surface', input: { minHeight: 48 } },
  /** In a row of round controls. */
  compact: {
    frame: 'px-1',
    idle: 'border-transparent bg-surfaceInset',
    input: { minHeight: 40, textAlign: 'center' },
  },
  /** An editable card title. */
  heading: {
    frame: '-ml-2 px-1.5',
    idle: 'border-transparent bg-surface',
    input: { minHeight: 40, paddingVertical: 8, fontFamily: fontFamilies.semibold },
  },
} as const;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field without a message, when the caller displays the error elsewhere. */
  isInvalid?: boolean;
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
  appearance?: keyof typeof APPEARANCES;
  /** The height range of a multiline field, which grows with its text. */
  minHeight?: number;
  maxHeight?: number;
  ref?: Ref<TextInput>;
}

export function FieldError({ children }: { children: string }) {
  return (
    <Text role="alert" variant="caption" color="danger">
      {children}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = error !== undefined,
  icon,
  unit,
  trailing,
  appearance = 'inset',
  minHeight,
  maxHeight,
  className = '',
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { frame, idle, input } = APPEARANCES[appearance];
  const isNumeric = props.inputMode === 'decimal' || props.inputMode === 'numeric';
  const focusClassName = isFocused ? 'border-primaryStrong bg-surface' : idle;
  return (
    <View className={`gap-1 ${className}`}>
      {!isLabelHidden && (
        <Text
          aria-hidden
          variant="caption"
          weight="medium"
          color="textSecondary"
          className="px-0.5"
        >
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-1.5 rounded-tile border-2 ${frame} ${isInvalid ? 'border-danger bg-surface' : focusClassName}`}
      >
        {icon && <Icon name={icon} color="text" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primaryStrong}
          selectTextOnFocus={isNumeric}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            paddingHorizontal: 0,
            paddingVertical: props.multiline ? 12 : 0,
            textAlignVertical: props.multiline ? 'top' : 'center',
            includeFontPadding: false,
            color: colors.text,
            fontSize: 16,
            fontFamily: isNumeric ? fontFamilies.semibold : fontFamilies.regular,
            ...input,
            minHeight: minHeight ?? input.minHeight,
            maxHeight,
          }}
        />
        {unit ? (
          <Text aria-hidden variant="caption" color="textMuted">
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
      {error ? <FieldError>{error}</FieldError> : null}
    </View>
  );
}
