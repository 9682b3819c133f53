import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  className?: string;
}

/** A 36-point pill inside a 44-point touch target. */
export function Chip({
  label,
  onPress,
  accessibilityLabel,
  icon,
  isSelected,
  className = '',
}: ChipProps) {
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`max-w-full py-1 active:opacity-60 ${className}`}
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border-[1.5px] px-3 ${isSelected ? 'border-primaryStrong bg-primaryTint' : 'border-transparent bg-surfaceInset'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text weight="medium" color={color} className="shrink" style={{ fontSize: 13 }}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Widens the chips to fill each line. */
  isStretched?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isStretched,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1.5">
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className={isStretched ? 'grow' : ''}
        />
      ))}
    </View>
  );
}
