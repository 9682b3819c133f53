import { Image } from 'expo-image';

import { updateDraft, useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { useServices } from '@/shared/services/services';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

export function MealPhotoCard() {
  const { photos } = useServices();
  const photoUri = useMealDraftStore(({ draft }) => draft.photoUri);
  if (!photoUri) return null;
  return (
    <Card className="flex-row items-center gap-3 p-3 pr-3.5">
      <Image
        source={photos.getPhotoUri(photoUri)}
        accessibilityLabel=""
        cachePolicy="memory"
        style={{ width: 72, height: 72, borderRadius: 14 }}
      />
      <Text variant="label" className="flex-1">
        Photo of this meal
      </Text>
      <IconButton
        icon="trash-can-outline"
        label="Remove photo"
        tone="plain"
        onPress={() => updateDraft({ photoUri: null })}
      />
    </Card>
  );
}
