import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { FieldError, TextField } from '@/shared/ui/TextField';
import { useTextSelection } from '@/shared/ui/useTextSelection';

import { Stepper } from './Stepper';
import { MAX_CHIP_LABEL_LENGTH, UnitChips } from './UnitChips';
import {
  convertUnit,
  setQuantityText,
  setUnitText,
  stepQuantity,
  type DraftItem,
  type DraftItemErrors,
} from '../../domain/draftItem';
import { formatAmount, MAX_UNIT_LENGTH } from '../../domain/foodItem';

interface AmountControlsProps {
  item: DraftItem;
  errors: DraftItemErrors;
  onChange: (item: DraftItem) => void;
}

export function AmountControls({ item, errors, onChange }: AmountControlsProps) {
  const { inputRef, selection, selectText, clearSelection } = useTextSelection();
  const hasUnitOptions = item.unitOptions.length > 0;

  const selectUnit = (unit: string) => {
    const convertedItem = convertUnit(item, unit);
    onChange(convertedItem);
    selectText(convertedItem.qtyText);
  };
  const changeQuantity = (changedItem: DraftItem) => {
    clearSelection();
    onChange(changedItem);
  };

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Stepper
          ref={inputRef}
          label="Quantity"
          value={item.qtyText}
          selection={selection}
          onChangeText={(text) => changeQuantity(setQuantityText(item, text))}
          onStep={(direction) => changeQuantity(stepQuantity(item, direction))}
          onPressIn={clearSelection}
          isInvalid={errors.qty !== undefined}
        />
        {hasUnitOptions ? (
          <UnitChips item={item} onSelect={selectUnit} />
        ) : (
          <TextField
            label="Unit"
            isLabelHidden
            appearance="compact"
            autoCapitalize="none"
            maxLength={MAX_UNIT_LENGTH}
            value={item.unit}
            onChangeText={(unit) => onChange(setUnitText(item, unit))}
            isInvalid={errors.unit !== undefined}
            className="min-w-0 grow basis-20"
          />
        )}
      </View>
      {hasUnitOptions && item.unit.length > MAX_CHIP_LABEL_LENGTH && (
        <Text variant="caption" color="textMuted">
          {formatAmount(item)}
        </Text>
      )}
      {errors.qty && <FieldError>{errors.qty}</FieldError>}
      {errors.unit && <FieldError>{errors.unit}</FieldError>}
    </View>
  );
}
