import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { ColorName } from '../styles/colors';

const TONES = {
  neutral: { className: 'bg-surfaceInset', color: 'textSecondary' },
  tint: { className: 'bg-primaryTint', color: 'primaryText' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
  header: { className: 'bg-headerOverlay', color: 'onHeader' },
  camera: { className: 'bg-scrim', color: 'onCamera' },
  plain: { className: 'bg-transparent', color: 'textMuted' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  isDisabled?: boolean;
}

/** A 40-point circle inside a 48-point touch target. */
export function IconButton({
  icon,
  label,
  onPress,
  tone = 'neutral',
  isDisabled,
}: IconButtonProps) {
  const { className, color } = TONES[tone];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`-m-1 p-1 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View className={`h-10 w-10 items-center justify-center rounded-full ${className}`}>
        <Icon name={icon} color={color} />
      </View>
    </Pressable>
  );
}
