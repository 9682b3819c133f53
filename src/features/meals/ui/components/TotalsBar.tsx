import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';

interface TotalsBarProps {
  title: string;
  detail: string;
  /** The main button. */
  children: ReactNode;
}

/** Footer content: a summary of the draft beside the main button, or above it in large text. */
export function TotalsBar({ title, detail, children }: TotalsBarProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? 'gap-2' : 'flex-row items-center gap-3'}>
      <View
        className={
          isLargeText ? 'flex-row flex-wrap items-baseline justify-between gap-x-3' : 'flex-1'
        }
      >
        <Text variant="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {detail}
        </Text>
      </View>
      <View className={isLargeText ? 'w-full' : 'min-w-[54%] max-w-[70%]'}>{children}</View>
    </View>
  );
}
