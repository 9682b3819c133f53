import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Quantity } from '@/shared/ui/Quantity';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';
import { formatGrams, formatNumber } from '@/shared/utils/formatNumber';

import { getDraftItemErrors, getNutrients, setName, type DraftItem } from '../../domain/draftItem';
import { findMismatchedMacroEnergy, NUTRIENT_KEYS } from '../../domain/nutrients';
import { MACROS } from '../mealAppearance';
import { AmountControls } from './AmountControls';
import { NutrientFields } from './NutrientFields';

function ItemSummary({ item, onPress }: { item: DraftItem; onPress: () => void }) {
  const isLargeText = useIsLargeText();
  const nutrients = getNutrients(item);
  const energy = <Quantity value={formatNumber(nutrients.kcal ?? 0)} unit="kcal" />;
  const details = MACROS.flatMap(({ key, label }) =>
    nutrients[key] === null ? [] : `${label}\u00A0${formatGrams(nutrients[key])}\u00A0g`,
  ).join(' · ');
  return (
    <Pressable
      role="button"
      aria-expanded={false}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="label" weight="semibold">
          {item.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {details || 'Calories only'}
        </Text>
        {isLargeText && energy}
      </View>
      {!isLargeText && energy}
      <Icon name="chevron-down" color="textMuted" />
    </Pressable>
  );
}

interface DraftItemCardProps {
  item: DraftItem;
  isInitiallyExpanded: boolean;
  onChange: (item: DraftItem) => void;
  onRemove: () => void;
}

export function DraftItemCard({
  item,
  isInitiallyExpanded,
  onChange,
  onRemove,
}: DraftItemCardProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const errors = getDraftItemErrors(item);
  const hasDetailError = [errors.name, ...NUTRIENT_KEYS.map((key) => errors[key])].some(Boolean);
  // A collapsed card would hide the error.
  if (hasDetailError && !isExpanded) setIsExpanded(true);
  const macroEnergy = findMismatchedMacroEnergy(getNutrients(item));

  return (
    <View role="group" aria-label={item.name}>
      <Card className="gap-2.5 p-3.5">
        {isExpanded ? (
          <View className="flex-row items-start gap-2">
            <View className="flex-1 gap-1">
              <TextField
                label="Name"
                isLabelHidden
                appearance="heading"
                multiline
                submitBehavior="blurAndSubmit"
                value={item.name}
                onChangeText={(name) => onChange(setName(item, name))}
                error={errors.name}
              />
              {item.brand ? (
                <Text variant="caption" color="textMuted">
                  {item.brand}
                </Text>
              ) : null}
            </View>
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${item.name}`}
              tone="plain"
              onPress={onRemove}
            />
          </View>
        ) : (
          <ItemSummary item={item} onPress={() => setIsExpanded(true)} />
        )}
        <AmountControls item={item} errors={errors} onChange={onChange} />
        {isExpanded && <NutrientFields item={item} errors={errors} onChange={onChange} />}
        {macroEnergy !== null && (
          <Text variant="caption" color="textMuted">
            {`The macros add up to ${formatNumber(macroEnergy)} kcal. Fibre or alcohol can explain a difference.`}
          </Text>
        )}
      </Card>
    </View>
  );
}
