import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ColorName } from '../styles/colors';
import { useTheme } from '../styles/theme';

const VARIANTS = {
  primary: { className: 'min-h-14 bg-primary', color: 'onPrimary' },
  secondary: { className: 'min-h-14 bg-primaryTint', color: 'primaryText' },
  danger: { className: 'min-h-14 bg-dangerTint', color: 'danger' },
  text: { className: 'min-h-12', color: 'primaryText' },
  dangerText: { className: 'min-h-12', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps) {
  const { colors } = useTheme();
  const { className: variantClassName, color } = VARIANTS[variant];
  const isTextOnly = variant === 'text' || variant === 'dangerText';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-card px-4 py-2 active:opacity-70 ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <Text variant={isTextOnly ? 'label' : 'heading'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
