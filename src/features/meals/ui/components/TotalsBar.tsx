import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';

interface TotalsBarProps {
  title: string;
  detail: string;
  /** The main button. */
  children: ReactNode;
}

/** Footer content: a summary of the draft beside the main button. */
export function TotalsBar({ title, detail, children }: TotalsBarProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {detail}
        </Text>
      </View>
      <View className="min-w-[54%] max-w-[70%]">{children}</View>
    </View>
  );
}
