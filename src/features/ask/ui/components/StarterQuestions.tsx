import { View } from 'react-native';

import { PressableCard } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

const STARTERS = [
  {
    text: 'What are some easy sources of protein?',
    icon: 'food-drumstick-outline',
    accent: 'blue',
  },
  { text: 'How can I eat more fibre?', icon: 'food-apple-outline', accent: 'orange' },
  { text: 'What should I eat before exercise?', icon: 'run', accent: 'pink' },
] as const;

export function StarterQuestions({ onSelect }: { onSelect: (text: string) => void }) {
  return (
    <View className="grow justify-center gap-2.5">
      <View className="gap-1 px-2 pb-2">
        <Text role="heading" variant="heading" className="text-center">
          What would you like to know?
        </Text>
        <Text color="textSecondary" className="text-center">
          Answers are general information, not medical advice, and can be wrong.
        </Text>
      </View>
      {STARTERS.map(({ text, icon, accent }) => (
        <PressableCard
          key={text}
          label={text}
          onPress={() => onSelect(text)}
          className="flex-row items-center gap-3 p-3"
        >
          <IconTile name={icon} accent={accent} />
          <Text weight="medium" className="flex-1">
            {text}
          </Text>
        </PressableCard>
      ))}
    </View>
  );
}
