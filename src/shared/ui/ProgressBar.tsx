import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedFraction } from './useAnimatedFraction';
import type { ColorName } from '../styles/colors';
import { useTheme } from '../styles/theme';

interface ProgressBarProps {
  label: string;
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  trackColor = 'surfaceInset',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(1, fraction) * 100)}
      className="h-2 overflow-hidden rounded-full"
      style={{ backgroundColor: colors[trackColor] }}
    >
      <Animated.View
        style={[{ height: 8, borderRadius: 4, backgroundColor: colors[color] }, widthStyle]}
      />
    </View>
  );
}
