import { Image } from 'expo-image';
import { View } from 'react-native';

import { useServices } from '@/shared/services/services';
import type { Accent } from '@/shared/styles/colors';
import { useTheme } from '@/shared/styles/theme';
import { Icon, type IconName } from '@/shared/ui/Icon';

const ILLUSTRATIONS = [
  { icon: 'bowl-mix-outline', accent: 'orange' },
  { icon: 'pot-steam-outline', accent: 'yellow' },
  { icon: 'silverware-fork-knife', accent: 'blue' },
  { icon: 'food-variant', accent: 'pink' },
  { icon: 'chef-hat', accent: 'violet' },
] as const satisfies { icon: IconName; accent: Accent }[];

function getIllustration(id: string) {
  const hash = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return ILLUSTRATIONS[hash % ILLUSTRATIONS.length] ?? ILLUSTRATIONS[0];
}

interface SavedMealPictureProps {
  id: string;
  photoUri: string | null;
  className: string;
}

/** The saved meal's photo, or an illustration that stays the same for its `id`. */
export function SavedMealPicture({ id, photoUri, className }: SavedMealPictureProps) {
  const { photos } = useServices();
  const { colors } = useTheme();
  const { icon, accent } = getIllustration(id);
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-tile ${className}`}
      style={{ backgroundColor: colors[`${accent}Tint`] }}
    >
      {photoUri ? (
        <Image
          source={photos.getPhotoUri(photoUri)}
          recyclingKey={photoUri}
          accessibilityLabel=""
          cachePolicy="memory"
          style={{ position: 'absolute', width: '100%', height: '100%' }}
        />
      ) : (
        <Icon name={icon} size={48} color={`${accent}Text`} />
      )}
    </View>
  );
}
