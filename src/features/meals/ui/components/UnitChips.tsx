import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/shared/ui/Chip';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { truncateAtWord } from '@/shared/utils/truncateAtWord';

import { convertUnit, type DraftItem } from '../../domain/draftItem';
import { formatMetricAmount } from '../../domain/foodItem';
import { isMeasuredUnit } from '../../domain/units';

export const MAX_CHIP_LABEL_LENGTH = 10;

function formatChipLabel(unit: string): string {
  if (unit.length <= MAX_CHIP_LABEL_LENGTH) return unit;
  // The ellipsis is about as wide as two letters.
  return `${truncateAtWord(unit, MAX_CHIP_LABEL_LENGTH - 2)}…`;
}

interface UnitChipsProps {
  item: DraftItem;
  onSelect: (unit: string) => void;
}

function UnitSheet({ item, onSelect, onClose }: UnitChipsProps & { onClose: () => void }) {
  return (
    <Sheet title="Choose a unit" subtitle={item.name} onClose={onClose}>
      <View role="radiogroup" aria-label="All units">
        {item.unitOptions.map(({ unit }) => (
          <Pressable
            key={unit}
            role="radio"
            aria-checked={unit === item.unit}
            onPress={() => {
              onClose();
              onSelect(unit);
            }}
            className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
          >
            <Icon
              name={unit === item.unit ? 'radiobox-marked' : 'radiobox-blank'}
              color={unit === item.unit ? 'primaryText' : 'textMuted'}
            />
            <Text variant="label" className="flex-1">
              {unit}
            </Text>
            <Text color="textMuted">
              {formatMetricAmount({ ...convertUnit(item, unit), qty: 1 })}
            </Text>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}

/** The measured units and one household portion. A sheet lists the other portions. */
export function UnitChips({ item, onSelect }: UnitChipsProps) {
  const units = item.unitOptions.map(({ unit }) => unit);
  const portions = units.filter((unit) => !isMeasuredUnit(unit));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The last selected portion keeps its chip while a measured unit is selected.
  const [visiblePortion, setVisiblePortion] = useState(portions[0]);
  if (portions.includes(item.unit) && item.unit !== visiblePortion) setVisiblePortion(item.unit);

  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View role="radiogroup" aria-label="Unit" className="shrink flex-row flex-wrap gap-x-1.5">
        {units
          .filter((unit) => isMeasuredUnit(unit) || unit === visiblePortion)
          .map((unit) => (
            <Chip
              key={unit}
              label={formatChipLabel(unit)}
              accessibilityLabel={unit}
              isSelected={unit === item.unit}
              onPress={() => onSelect(unit)}
            />
          ))}
      </View>
      {portions.length > 1 && (
        <IconButton
          icon="dots-horizontal"
          label="More units"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <UnitSheet item={item} onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
