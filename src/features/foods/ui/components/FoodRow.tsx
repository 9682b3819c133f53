import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatAmount, type FoodItem } from '@/features/meals/domain/foodItem';
import { Quantity } from '@/shared/ui/Quantity';
import { Text } from '@/shared/ui/Text';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';
import { formatNumber } from '@/shared/utils/formatNumber';

interface FoodRowProps {
  item: FoodItem;
  onPress: () => void;
  /** The round button at the end of the row. */
  children: ReactNode;
}

export function FoodRow({ item, onPress, children }: FoodRowProps) {
  const isLargeText = useIsLargeText();
  const energy = <Quantity value={formatNumber(item.kcal)} unit="kcal" />;
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="label">{item.name}</Text>
          <Text variant="caption" color="textMuted">
            {[item.brand, formatAmount(item)].filter(Boolean).join(' · ')}
          </Text>
          {isLargeText && energy}
        </View>
        {!isLargeText && energy}
      </Pressable>
      {children}
    </View>
  );
}
