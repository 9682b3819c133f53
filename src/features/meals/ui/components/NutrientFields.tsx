import { useWindowDimensions, View } from 'react-native';

import { FieldError, TextField } from '@/shared/ui/TextField';

import {
  getNutrientText,
  setNutrientText,
  type DraftItem,
  type DraftItemErrors,
} from '../../domain/draftItem';
import { NUTRIENT_KEYS, NUTRIENT_RULES } from '../../domain/nutrients';

const MIN_THREE_COLUMN_WIDTH = 360;

interface NutrientFieldsProps {
  item: DraftItem;
  errors: DraftItemErrors;
  onChange: (item: DraftItem) => void;
}

export function NutrientFields({ item, errors, onChange }: NutrientFieldsProps) {
  const { width, fontScale } = useWindowDimensions();
  const columnClassName =
    width / fontScale < MIN_THREE_COLUMN_WIDTH ? 'basis-[40%]' : 'basis-[30%]';
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {NUTRIENT_KEYS.map((key) => (
          <TextField
            key={key}
            label={NUTRIENT_RULES[key].label}
            unit={key === 'kcal' ? 'kcal' : 'g'}
            placeholder="–"
            inputMode="decimal"
            maxLength={12}
            value={getNutrientText(item, key)}
            onChangeText={(text) => onChange(setNutrientText(item, key, text))}
            isInvalid={errors[key] !== undefined}
            className={`min-w-0 grow ${columnClassName}`}
          />
        ))}
      </View>
      {NUTRIENT_KEYS.map((key) => errors[key] && <FieldError key={key}>{errors[key]}</FieldError>)}
    </View>
  );
}
