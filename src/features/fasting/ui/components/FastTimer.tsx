import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { View } from 'react-native';

import type { ColorName } from '@/shared/styles/colors';
import { ProgressRing } from '@/shared/ui/ProgressRing';
import { Text } from '@/shared/ui/Text';

import { useElapsedMs } from '../../application/useElapsedMs';
import type { Fast } from '../../domain/fast';
import { formatDuration, formatTimer } from '../../domain/formatFast';

/** Poppins has no tabular digits, so the seconds get a fixed width that keeps the rest still. */
function TimerDigits({ text }: { text: string }) {
  const textProps = { variant: 'display', numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;
  return (
    <View className="flex-row items-center">
      <Text {...textProps} adjustsFontSizeToFit className="shrink">
        {text.slice(0, -2)}
      </Text>
      <Text {...textProps} className="w-[50px]">
        {text.slice(-2)}
      </Text>
    </View>
  );
}

interface TimerRingProps {
  label: string;
  title: string;
  elapsedMs: number;
  caption: string;
  fraction: number;
  color?: ColorName;
}

export function TimerRing({
  title,
  elapsedMs,
  caption,
  color = 'violet',
  ...ring
}: TimerRingProps) {
  return (
    <ProgressRing {...ring} size={220} strokeWidth={16} color={color}>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <TimerDigits text={formatTimer(elapsedMs)} />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </ProgressRing>
  );
}

function getProgress(elapsedMs: number, targetHours: number | null) {
  if (targetHours === null)
    return { caption: 'No set end', fraction: 1, color: 'violetTint' as const };
  const targetMs = targetHours * millisecondsInHour;
  const remainingMinutes = Math.ceil((targetMs - elapsedMs) / millisecondsInMinute);
  if (remainingMinutes <= 0) return { caption: 'Target reached', fraction: 1 };
  // Whole minutes, so that the ring does not start an animation every second.
  const remainingMs = remainingMinutes * millisecondsInMinute;
  return { caption: `${formatDuration(remainingMs)} to go`, fraction: 1 - remainingMs / targetMs };
}

/** The only part of the screen that renders every second. */
export function FastTimer({ fast }: { fast: Fast }) {
  const elapsedMs = useElapsedMs(fast.startAt, millisecondsInSecond);
  const progress = getProgress(elapsedMs, fast.targetHours);
  return (
    <TimerRing
      {...progress}
      label={`${formatDuration(elapsedMs)} elapsed. ${progress.caption}`}
      title="Elapsed"
      elapsedMs={elapsedMs}
    />
  );
}
