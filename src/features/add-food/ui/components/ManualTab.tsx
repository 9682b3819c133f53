import { useState } from 'react';
import { View } from 'react-native';

import {
  addDraftItems,
  updateDraft,
  useMealDraftStore,
} from '@/features/meals/application/mealDraftStore';
import { useOpenReview } from '@/features/meals/application/useMealFlow';
import {
  createBlankDraftItem,
  getDraftItemErrors,
  isDraftItemValid,
  setBasisQuantityText,
  toFoodItem,
  type DraftItem,
} from '@/features/meals/domain/draftItem';
import { MAX_UNIT_LENGTH } from '@/features/meals/domain/foodItem';
import { NutrientFields } from '@/features/meals/ui/components/NutrientFields';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ScrollBody } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';

const DEFAULT_NAME = 'Quick add';

const setManualItem = (manualItem: DraftItem) => updateDraft({ manualItem });

export function ManualTab() {
  const item = useMealDraftStore(({ draft }) => draft.manualItem);
  const openReview = useOpenReview();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const namedItem = { ...item, name: item.name.trim() || DEFAULT_NAME };
  const errors = isSubmitted ? getDraftItemErrors(namedItem) : {};

  const submitItem = () => {
    const isValid = isDraftItemValid(namedItem);
    setIsSubmitted(!isValid);
    if (!isValid) return;
    addDraftItems([toFoodItem(namedItem)], 'manual');
    setManualItem(createBlankDraftItem(item.key));
    openReview();
  };

  return (
    <ScrollBody footer={<Button label="Review" onPress={submitItem} />}>
      <Card className="gap-3 p-3.5">
        <TextField
          label="Name"
          placeholder={DEFAULT_NAME}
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
