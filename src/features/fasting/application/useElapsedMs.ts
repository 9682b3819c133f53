import { useIsFocused } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import type { Timestamp } from '@/shared/utils/dates';
import { useIsForeground } from '@/shared/utils/useIsForeground';

/**
 * The time since `startAt`, rounded down to a multiple of `resolutionMs`. It is read from the
 * clock, never accumulated, so the timer can stop while the screen is not visible.
 */
export function useElapsedMs(startAt: Timestamp, resolutionMs: number): number {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isVisible = isFocused && isForeground;
  const startMs = Date.parse(startAt);

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const scheduleTick = () => {
        const delayMs = resolutionMs - ((Date.now() - startMs) % resolutionMs);
        timer = setTimeout(() => {
          scheduleTick();
          onTick();
        }, delayMs);
      };
      if (isVisible) scheduleTick();
      return () => clearTimeout(timer);
    },
    [isVisible, resolutionMs, startMs],
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.floor((Date.now() - startMs) / resolutionMs) * resolutionMs),
  );
}

/** The start of the current minute, updated each minute and on resume. */
export function useCurrentMinute(): Date {
  return new Date(useElapsedMs(new Date(0).toISOString(), millisecondsInMinute));
}
