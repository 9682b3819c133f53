import { View } from 'react-native';

import { useTheme } from '@/shared/styles/theme';
import { Text } from '@/shared/ui/Text';
import { TileRow } from '@/shared/ui/TileRow';
import { formatGrams, formatNumber } from '@/shared/utils/formatNumber';

import type { MacroKey } from '../../domain/nutrients';
import { MACROS } from '../mealAppearance';

interface MacroTilesProps {
  grams: Record<MacroKey, number>;
  targetGrams?: Record<MacroKey, number | null>;
}

export function MacroTiles({ grams, targetGrams }: MacroTilesProps) {
  const { colors } = useTheme();
  return (
    <TileRow>
      {MACROS.map(({ key, label, accent }) => (
        <View
          key={key}
          className="grow items-center rounded-tile px-1 py-2"
          style={{ backgroundColor: colors[`${accent}Tint`] }}
        >
          <Text variant="heading" color={`${accent}Text`}>{`${formatGrams(grams[key])} g`}</Text>
          <Text variant="caption" weight="medium" color={`${accent}Text`}>
            {label}
          </Text>
          {targetGrams?.[key] ? (
            <Text variant="caption" color={`${accent}Text`}>
              {`of ${formatNumber(targetGrams[key])} g`}
            </Text>
          ) : null}
        </View>
      ))}
    </TileRow>
  );
}
