import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import {
  savedMealDraftEditor,
  useSavedMealDraftStore,
} from '@/features/meals/application/savedMealDraftStore';
import { getNameError } from '@/features/meals/domain/foodItem';
import { ServingsField } from '@/features/meals/ui/components/ServingsField';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { TextField } from '@/shared/ui/TextField';

import { SavedMealPicture } from './SavedMealPicture';
import { usePickPhoto } from '../../application/usePickPhoto';

const { updateDraft } = savedMealDraftEditor;

export function SavedMealFields({ isSubmitted }: { isSubmitted: boolean }) {
  const [id, name, photoUri, servingsText] = useSavedMealDraftStore(
    useShallow(({ draft }) => [draft.id, draft.name, draft.photoUri, draft.servingsText] as const),
  );
  const { pickPhoto, isPending } = usePickPhoto();
  return (
    <Card className="gap-3 p-3.5">
      <TextField
        label="Meal name"
        placeholder="Weekday oats"
        returnKeyType="done"
        value={name}
        onChangeText={(text) => updateDraft({ name: text })}
        error={isSubmitted ? getNameError(name) : undefined}
      />
      <ServingsField
        title="Servings"
        caption="How many this makes"
        text={servingsText}
        onChange={(text) => updateDraft({ servingsText: text })}
      />
      {photoUri && (
        <View>
          <SavedMealPicture id={id} photoUri={photoUri} className="h-36" />
          <View className="absolute right-2 top-2">
            <IconButton
              icon="close"
              label="Remove photo"
              onPress={() => updateDraft({ photoUri: null })}
            />
          </View>
        </View>
      )}
      <Button
        label={photoUri ? 'Replace photo' : 'Add a photo'}
        variant="text"
        icon="image-outline"
        isLoading={isPending}
        onPress={pickPhoto}
        className="-my-2"
      />
    </Card>
  );
}
