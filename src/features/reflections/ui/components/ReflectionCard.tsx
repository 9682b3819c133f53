import { View } from 'react-native';

import { useAppNavigation } from '@/shared/navigation/routes';
import { PressableCard } from '@/shared/ui/Card';
import { Icon, IconTile } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import type { LocalDate } from '@/shared/utils/dates';

import { MoodTag } from './MoodTag';
import { useReflection } from '../../application/useReflection';

export function ReflectionCard({ date }: { date: LocalDate }) {
  const navigation = useAppNavigation();
  const { data: reflection } = useReflection(date);
  const text = reflection?.text.trim();
  return (
    <PressableCard
      className="gap-2 p-3"
      onPress={() => navigation.navigate('Reflection', { date })}
    >
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <IconTile name="feather" accent="primary" />
        <View className="grow">
          <Text variant="label">Reflection</Text>
          {!text && (
            <Text variant="caption" color="textMuted">
              Add a note
            </Text>
          )}
        </View>
        {reflection?.mood ? (
          <MoodTag mood={reflection.mood} />
        ) : (
          <Icon name="chevron-right" color="textMuted" />
        )}
      </View>
      {text ? (
        <Text color="textSecondary" numberOfLines={4} className="px-1 pb-1">
          {text}
        </Text>
      ) : null}
    </PressableCard>
  );
}
