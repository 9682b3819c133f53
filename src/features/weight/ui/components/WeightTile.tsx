import { useState } from 'react';

import { useSettings } from '@/features/preferences/application/useSettings';
import { useAppNavigation } from '@/shared/navigation/routes';
import { StatusTile } from '@/shared/ui/StatusTile';
import type { LocalDate } from '@/shared/utils/dates';
import { formatRelativeDate } from '@/shared/utils/formatDate';
import { useToday } from '@/shared/utils/useToday';

import { WeightSheet } from './WeightSheet';
import { useLatestWeight } from '../../application/useWeights';
import { formatWeight, type WeightEntry } from '../../domain/weight';

/** `entry` is undefined while it is loading and after a failed read. */
function getCaption(entry: WeightEntry | null | undefined): string {
  if (entry === undefined) return 'History';
  return entry ? formatRelativeDate(entry.date) : 'Add an entry';
}

/** The latest weight on or before `date`. Without one, the tile adds an entry directly. */
export function WeightTile({ date }: { date: LocalDate }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { weightUnit } = useSettings();
  const entry = useLatestWeight(date).data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <StatusTile
        name="Weight"
        icon="scale-bathroom"
        accent="blue"
        value={entry ? formatWeight(entry.kg, weightUnit) : undefined}
        caption={getCaption(entry)}
        onPress={() => (entry === null ? setIsSheetOpen(true) : navigation.navigate('Weight'))}
      />
      {isSheetOpen && (
        <WeightSheet
          target={{ date: date < today ? date : today }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
