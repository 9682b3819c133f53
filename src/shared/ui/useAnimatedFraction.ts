import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../styles/effects';

/** Follows `fraction`, clamped to 0–1. Reanimated skips the animation when motion is reduced. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const clampedFraction = Math.min(1, Math.max(0, fraction));
  const animatedFraction = useSharedValue(clampedFraction);
  useEffect(() => {
    animatedFraction.set(withTiming(clampedFraction, { duration: ANIMATION_DURATION_MS }));
  }, [animatedFraction, clampedFraction]);
  return animatedFraction;
}
