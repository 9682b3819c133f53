import { Pressable, View } from 'react-native';

import type { WeightUnit } from '@/features/preferences/domain/settings';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { TileRow } from '@/shared/ui/TileRow';

const OPTIONS = [
  { unit: 'kg', name: 'Kilograms' },
  { unit: 'lb', name: 'Pounds' },
] as const;

interface WeightUnitCardsProps {
  value: WeightUnit;
  onChange: (value: WeightUnit) => void;
}

export function WeightUnitCards({ value, onChange }: WeightUnitCardsProps) {
  return (
    <View role="radiogroup" aria-label="Weight unit">
      <TileRow>
        {OPTIONS.map(({ unit, name }) => {
          const isSelected = unit === value;
          const color = isSelected ? 'primaryText' : 'textSecondary';
          return (
            <Pressable
              key={unit}
              role="radio"
              aria-label={`${name} (${unit})`}
              aria-checked={isSelected}
              onPress={() => onChange(unit)}
              className={`items-center gap-1 rounded-hero border-2 px-3 py-6 active:opacity-70 ${isSelected ? 'border-primaryStrong bg-primaryTint' : 'border-transparent bg-surfaceInset'}`}
            >
              <Text variant="figure" color={color}>
                {unit}
              </Text>
              <Text variant="label" color={color} className="pb-2">
                {name}
              </Text>
              <Icon name={isSelected ? 'check-circle' : 'circle-outline'} color={color} />
            </Pressable>
          );
        })}
      </TileRow>
    </View>
  );
}
