import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';

import { MOOD_LABELS, type Mood } from '../../domain/reflection';

export function MoodTag({ mood }: { mood: Mood }) {
  return (
    <View className="rounded-full border-[1.5px] border-primaryStrong bg-primaryTint px-3 py-1">
      <Text weight="medium" color="primaryText" style={{ fontSize: 13 }}>
        {MOOD_LABELS[mood]}
      </Text>
    </View>
  );
}
