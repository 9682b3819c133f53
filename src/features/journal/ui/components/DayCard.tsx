import { format } from 'date-fns/format';
import { View } from 'react-native';

import { MacroTiles } from '@/features/meals/ui/components/MacroTiles';
import { useSettings } from '@/features/preferences/application/useSettings';
import type { Reflection } from '@/features/reflections/domain/reflection';
import { MoodTag } from '@/features/reflections/ui/components/MoodTag';
import { PressableCard } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Quantity } from '@/shared/ui/Quantity';
import { Text } from '@/shared/ui/Text';
import { parseLocalDate } from '@/shared/utils/dates';
import { formatNumber } from '@/shared/utils/formatNumber';

import { formatDayDetails, type JournalDay } from '../../domain/journalDay';

function ReflectionPreview({ reflection: { mood, text } }: { reflection: Reflection }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {mood ? <MoodTag mood={mood} /> : <Icon name="feather" color="primaryText" />}
      <Text color="textSecondary" numberOfLines={2} className="min-w-32 flex-1">
        {text.trim()}
      </Text>
    </View>
  );
}

export function DayCard({ day, onPress }: { day: JournalDay; onPress: () => void }) {
  const { weightUnit } = useSettings();
  const { date, totals, reflection } = day;
  const details = formatDayDetails(day, weightUnit);
  const hasMacros = totals !== undefined && totals.proteinG + totals.carbsG + totals.fatG > 0;
  return (
    <PressableCard className="gap-2.5 p-4" onPress={onPress}>
      <View>
        <View className="flex-row items-center gap-1">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="label" weight="semibold">
              {format(parseLocalDate(date), 'EEEE d')}
            </Text>
            {totals && <Quantity value={formatNumber(totals.kcal)} unit="kcal" />}
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </View>
        {details ? (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        ) : null}
      </View>
      {hasMacros && <MacroTiles grams={totals} />}
      {reflection && <ReflectionPreview reflection={reflection} />}
    </PressableCard>
  );
}
