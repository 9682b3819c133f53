import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';

import { ChipGroup } from '@/shared/ui/Chip';
import { IconButton } from '@/shared/ui/IconButton';
import { FieldError, TextField } from '@/shared/ui/TextField';

import {
  convertUnit,
  setQuantityText,
  stepQuantity,
  type DraftItem,
  type DraftItemErrors,
} from '../../domain/draftItem';
import { MAX_UNIT_LENGTH } from '../../domain/foodItem';

interface AmountControlsProps {
  item: DraftItem;
  errors: DraftItemErrors;
  onChange: (item: DraftItem) => void;
}

export function AmountControls({ item, errors, onChange }: AmountControlsProps) {
  const { fontScale } = useWindowDimensions();
  const quantityInput = useRef<TextInput>(null);
  // Choosing a unit selects the converted amount, so that typing replaces it.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  useEffect(() => {
    if (selection) quantityInput.current?.focus();
  }, [selection]);

  const selectUnit = (unit: string) => {
    const convertedItem = convertUnit(item, unit);
    onChange(convertedItem);
    setSelection({ start: 0, end: convertedItem.qtyText.length });
  };
  const changeQuantity = (changedItem: DraftItem) => {
    setSelection(undefined);
    onChange(changedItem);
  };

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="flex-row items-center gap-1.5">
          <IconButton
            icon="minus"
            label="Decrease quantity"
            onPress={() => changeQuantity(stepQuantity(item, -1))}
          />
          <View style={{ width: 68 * fontScale }}>
            <TextField
              ref={quantityInput}
              label="Quantity"
              isLabelHidden
              appearance="compact"
              inputMode="decimal"
              maxLength={12}
              value={item.qtyText}
              selection={selection}
              onChangeText={(text) => changeQuantity(setQuantityText(item, text))}
              onPressIn={() => setSelection(undefined)}
              isInvalid={errors.qty !== undefined}
            />
          </View>
          <IconButton
            icon="plus"
            label="Increase quantity"
            onPress={() => changeQuantity(stepQuantity(item, 1))}
          />
        </View>
        {item.unitOptions.length > 0 ? (
          <View className="max-w-full">
            <ChipGroup
              label="Unit"
              options={item.unitOptions.map(({ unit }) => ({ value: unit, label: unit }))}
              value={item.unit}
              onChange={selectUnit}
            />
          </View>
        ) : (
          <TextField
            label="Unit"
            isLabelHidden
            appearance="compact"
            autoCapitalize="none"
            maxLength={MAX_UNIT_LENGTH}
            value={item.unit}
            onChangeText={(unit) => onChange({ ...item, unit, gramsPerUnit: null })}
            isInvalid={errors.unit !== undefined}
            className="min-w-0 grow basis-20"
          />
        )}
      </View>
      {errors.qty && <FieldError>{errors.qty}</FieldError>}
      {errors.unit && <FieldError>{errors.unit}</FieldError>}
    </View>
  );
}
