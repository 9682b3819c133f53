import { View } from 'react-native';

import { sumNutrients } from '@/features/meals/domain/nutrients';
import { PressableCard } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { formatCount, formatNumber } from '@/shared/utils/formatNumber';

import { SavedMealPicture } from './SavedMealPicture';
import type { SavedMeal } from '../../domain/savedMeal';

function formatSummary({ items, servingCount }: SavedMeal): string {
  const energy = `${formatNumber(sumNutrients(items).kcal / servingCount)} kcal`;
  return servingCount === 1
    ? `${energy} · ${formatCount(items.length, 'food')}`
    : `${energy} a serving`;
}

interface SavedMealCardProps {
  savedMeal: SavedMeal;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function SavedMealCard({ savedMeal, onPress, onOpenMenu }: SavedMealCardProps) {
  const { id, name, photoUri } = savedMeal;
  const summary = formatSummary(savedMeal);
  return (
    <View className="grow p-[5px]">
      <PressableCard label={`${name}, ${summary}`} onPress={onPress} className="grow p-1.5">
        <SavedMealPicture id={id} photoUri={photoUri} className="h-28" />
        <View className="px-2 pb-1.5 pt-2">
          <Text variant="label" numberOfLines={2} className="pr-5">
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {summary}
          </Text>
        </View>
      </PressableCard>
      <View className="absolute right-1.5 top-[123px]">
        <IconButton
          icon="dots-vertical"
          label={`Options for ${name}`}
          tone="plain"
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}
