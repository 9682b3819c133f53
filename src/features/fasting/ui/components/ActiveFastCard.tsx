import { Pressable, View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { HeroCard } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { useToday } from '@/shared/utils/useToday';

import { FastTimer } from './FastTimer';
import { getTargetTime, type Fast } from '../../domain/fast';
import { formatInstant } from '../../domain/formatFast';

interface DetailButtonProps {
  label: string;
  value: string;
  onPress: () => void;
}

function DetailButton({ label, value, onPress }: DetailButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}. Edit`}
      onPress={() => onPress()}
      className="flex-1 items-center rounded-tile bg-surfaceInset p-2 active:opacity-60"
    >
      <View className="flex-row items-center gap-1">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Icon name="pencil-outline" size={13} color="textMuted" />
      </View>
      <Text variant="label" className="text-center">
        {value}
      </Text>
    </Pressable>
  );
}

interface ActiveFastCardProps {
  fast: Fast;
  isSaving: boolean;
  onEdit: (fast: Fast) => void;
  onEnd: (fast: Fast) => void;
  onCancel: (fast: Fast) => void;
}

export function ActiveFastCard({ fast, isSaving, onEdit, onEnd, onCancel }: ActiveFastCardProps) {
  // Renders again at midnight, when "Today" becomes "Yesterday".
  useToday();
  const targetTime = getTargetTime(fast);
  return (
    <HeroCard className="gap-3">
      <View className="items-center">
        <FastTimer fast={fast} />
      </View>
      <View className="flex-row gap-2">
        <DetailButton
          label="Started"
          value={formatInstant(new Date(fast.startAt))}
          onPress={() => onEdit(fast)}
        />
        <DetailButton
          label="Target"
          value={targetTime ? formatInstant(targetTime) : 'None'}
          onPress={() => onEdit(fast)}
        />
      </View>
      <View className="-mb-2 gap-1">
        <Button label="End fast" isLoading={isSaving} onPress={() => onEnd(fast)} />
        <Button label="Cancel fast" variant="text" onPress={() => onCancel(fast)} />
      </View>
    </HeroCard>
  );
}
