import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatBarcode } from '@/features/foods/domain/barcode';
import type { DraftEditor } from '@/features/meals/application/draftStore';
import {
  createBlankDraftItem,
  getDraftItemErrors,
  isDraftItemBlank,
  isDraftItemValid,
  setBasisQuantityText,
  toFoodItem,
  type DraftItem,
} from '@/features/meals/domain/draftItem';
import { MAX_UNIT_LENGTH, QUICK_ADD_NAME } from '@/features/meals/domain/foodItem';
import { NutrientFields } from '@/features/meals/ui/components/NutrientFields';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { ScrollBody } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';

interface ManualTabProps {
  editor: DraftEditor;
  /** The key of an unmatched scan, which the entered food gets. */
  barcode: string | undefined;
  doneLabel: string;
  onDone: () => void;
  onRemoveBarcode: () => void;
}

export function ManualTab({ editor, barcode, doneLabel, onDone, onRemoveBarcode }: ManualTabProps) {
  const item = useStore(editor.store, ({ draft }) => draft.manualItem);
  const setManualItem = (manualItem: DraftItem) => editor.updateDraft({ manualItem });
  const defaultName = barcode ? `Product ${formatBarcode(barcode)}` : QUICK_ADD_NAME;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const namedItem = { ...item, name: item.name.trim() || defaultName, barcode: barcode ?? null };
  const errors = isSubmitted ? getDraftItemErrors(namedItem) : {};

  const submitItem = () => {
    // After going back from Review, the blank form must not block the way there.
    if (isDraftItemBlank(item) && editor.store.getState().draft.items.length > 0) return onDone();
    const isValid = isDraftItemValid(namedItem);
    setIsSubmitted(!isValid);
    if (!isValid) return;
    editor.addItems([toFoodItem(namedItem)], 'manual');
    setManualItem(createBlankDraftItem(item.key));
    onDone();
  };

  return (
    <ScrollBody footer={<Button label={doneLabel} onPress={submitItem} />}>
      {barcode && (
        <Card className="px-3.5">
          <ListRow
            icon="barcode"
            title={formatBarcode(barcode)}
            subtitle="Your next scan will find this food"
            trailing={
              <IconButton
                icon="close"
                label="Remove barcode"
                tone="plain"
                onPress={onRemoveBarcode}
              />
            }
          />
        </Card>
      )}
      <Card className="gap-3 p-3.5">
        <TextField
          label="Name"
          placeholder={defaultName}
          value={item.name}
          onChangeText={(name) => setManualItem({ ...item, name })}
          error={errors.name}
        />
        <View className="flex-row gap-2">
          <TextField
            label="Quantity"
            inputMode="decimal"
            maxLength={12}
            value={item.qtyText}
            onChangeText={(text) => setManualItem(setBasisQuantityText(item, text))}
            error={errors.qty}
            className="flex-1"
          />
          <TextField
            label="Unit"
            autoCapitalize="none"
            selectTextOnFocus
            maxLength={MAX_UNIT_LENGTH}
            value={item.unit}
            onChangeText={(unit) => setManualItem({ ...item, unit })}
            error={errors.unit}
            className="flex-1"
          />
        </View>
        <NutrientFields item={item} errors={errors} onChange={setManualItem} />
        <Text variant="caption" color="textMuted">
          Enter the values for the quantity above. Calories alone are enough.
        </Text>
      </Card>
    </ScrollBody>
  );
}
