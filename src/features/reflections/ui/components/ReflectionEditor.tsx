import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useDiscardGuard } from '@/shared/navigation/useDiscardGuard';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ChipGroup } from '@/shared/ui/Chip';
import { ScrollBody } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { FieldError, TextField } from '@/shared/ui/TextField';
import { formatNumber } from '@/shared/utils/formatNumber';

import { useReflectionEditor } from '../../application/useReflection';
import {
  MAX_REFLECTION_LENGTH,
  MOOD_LABELS,
  MOODS,
  type Reflection,
} from '../../domain/reflection';

const MOOD_OPTIONS = MOODS.map((mood) => ({ value: mood, label: MOOD_LABELS[mood] }));
const MIN_LENGTH_WITH_COUNTER = 4500;

export function ReflectionEditor({ initialReflection }: { initialReflection: Reflection }) {
  const navigation = useNavigation();
  const { reflection, saveError, updateReflection } = useReflectionEditor(initialReflection);
  useDiscardGuard(saveError !== null);
  const maxLength = Math.max(MAX_REFLECTION_LENGTH, initialReflection.text.length);
  const footer = saveError ? (
    <>
      <FieldError>{saveError}</FieldError>
      <Button label="Retry" onPress={() => updateReflection(reflection)} />
    </>
  ) : (
    <Button label="Done" onPress={navigation.goBack} />
  );
  return (
    <ScrollBody footer={footer}>
      <Card className="gap-2 p-4">
        <Text role="heading" variant="heading">
          How was the day?
        </Text>
        <TextField
          label="Note"
          isLabelHidden
          placeholder="What you ate, how you felt, anything worth remembering"
          multiline
          scrollEnabled={false}
          minHeight={168}
          maxLength={maxLength}
          value={reflection.text}
          onChangeText={(text) => updateReflection({ ...reflection, text })}
        />
        <View className="flex-row flex-wrap justify-between gap-x-3 px-0.5">
          <Text variant="caption" color="textMuted">
            {saveError ? 'Not saved yet' : 'Saved as you type'}
          </Text>
          {reflection.text.length >= MIN_LENGTH_WITH_COUNTER && (
            <Text variant="caption" color="textMuted">
              {`${formatNumber(reflection.text.length)} of ${formatNumber(maxLength)} characters`}
            </Text>
          )}
        </View>
      </Card>
      <Card className="gap-2 p-4">
        <View>
          <Text role="heading" variant="heading">
            Mood
          </Text>
          <Text variant="caption" color="textMuted">
            {reflection.mood ? 'Tap it again to remove it' : 'Optional'}
          </Text>
        </View>
        <ChipGroup
          label="Mood"
          options={MOOD_OPTIONS}
          value={reflection.mood}
          onChange={(mood) =>
            updateReflection({ ...reflection, mood: mood === reflection.mood ? null : mood })
          }
        />
      </Card>
    </ScrollBody>
  );
}
