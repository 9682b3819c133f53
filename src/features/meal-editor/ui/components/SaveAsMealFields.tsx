import { randomUUID } from 'expo-crypto';
import { View } from 'react-native';

import { updateDraft, useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { getNameError } from '@/features/meals/domain/foodItem';
import { Checkbox } from '@/shared/ui/Checkbox';
import { TextField } from '@/shared/ui/TextField';

import { getDefaultSavedMealName } from '../../domain/reviewedMeal';

function setSaveAsMeal(isChecked: boolean): void {
  const name = getDefaultSavedMealName(useMealDraftStore.getState().draft);
  updateDraft({ newSavedMeal: isChecked ? { id: randomUUID(), name } : null });
}

/** Children of a wrapping row: the checkbox ends the line, and the name takes a line of its own. */
export function SaveAsMealFields() {
  const newSavedMeal = useMealDraftStore(({ draft }) => draft.newSavedMeal);
  return (
    <>
      <View className="px-1">
        <Checkbox label="Save as meal" isChecked={newSavedMeal !== null} onChange={setSaveAsMeal} />
      </View>
      {newSavedMeal && (
        <TextField
          label="Meal name"
          selectTextOnFocus
          returnKeyType="done"
          value={newSavedMeal.name}
          onChangeText={(name) => updateDraft({ newSavedMeal: { ...newSavedMeal, name } })}
          error={getNameError(newSavedMeal.name)}
          className="w-full pb-2 pt-1"
        />
      )}
    </>
  );
}
