import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { formatNumber } from '@/shared/utils/formatNumber';

import type { RecordCounts } from '../../domain/backupContent';

const ROWS: { key: keyof RecordCounts; label: string; isOptional?: boolean }[] = [
  { key: 'mealEntries', label: 'Meals' },
  { key: 'savedMeals', label: 'Saved meals' },
  { key: 'waterLogs', label: 'Water entries' },
  { key: 'fasts', label: 'Fasts' },
  { key: 'weightEntries', label: 'Weights' },
  { key: 'reflections', label: 'Reflections' },
  { key: 'photos', label: 'Photos', isOptional: true },
  { key: 'userProducts', label: 'Your products', isOptional: true },
  { key: 'askMessages', label: 'Ask messages', isOptional: true },
];

interface RecordCountTableProps {
  backupCounts: RecordCounts;
  /** Omitted for a phone without records. */
  phoneCounts?: RecordCounts;
}

export function RecordCountTable({ backupCounts, phoneCounts }: RecordCountTableProps) {
  const rows = ROWS.filter(
    ({ key, isOptional }) => !isOptional || backupCounts[key] > 0 || Boolean(phoneCounts?.[key]),
  );
  return (
    <View className="rounded-card bg-surfaceInset px-4 py-1">
      <View aria-hidden className="flex-row py-2">
        <View className="flex-[5]" />
        <Text variant="caption" color="textMuted" className="flex-[3] text-right">
          Backup
        </Text>
        {phoneCounts && (
          <Text variant="caption" color="textMuted" className="flex-[4] text-right">
            This phone
          </Text>
        )}
      </View>
      {rows.map(({ key, label }) => {
        const backupCount = formatNumber(backupCounts[key]);
        const phoneCount = phoneCounts && formatNumber(phoneCounts[key]);
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${backupCount} in the backup${phoneCount ? `, ${phoneCount} on this phone` : ''}`}
            className="flex-row items-center border-t border-border py-2.5"
          >
            <Text color="textSecondary" className="flex-[5]">
              {label}
            </Text>
            <Text weight="semibold" maxFontSizeMultiplier={1.4} className="flex-[3] text-right">
              {backupCount}
            </Text>
            {phoneCount ? (
              <Text color="textMuted" maxFontSizeMultiplier={1.4} className="flex-[4] text-right">
                {phoneCount}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}
