import { View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { SectionTitle } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';
import { formatDate } from '@/shared/utils/formatDate';
import { formatCount, formatNumber } from '@/shared/utils/formatNumber';

import type { ImportPreview } from '../../application/useCsvImport';
import type { ImportFormat } from '../../domain/importFormats';
import type { ImportPlan } from '../../domain/importPlan';

const LISTED_ROW_COUNT = 5;

function formatRowNumbers(rowNumbers: number[]): string {
  const remainingCount = rowNumbers.length - LISTED_ROW_COUNT;
  const list = rowNumbers.slice(0, LISTED_ROW_COUNT).join(', ');
  return `${rowNumbers.length === 1 ? 'Row' : 'Rows'} ${list}${remainingCount > 0 ? ` and ${formatNumber(remainingCount)} more` : ''}`;
}

function CountRow({ label, detail, count }: { label: string; detail?: string; count: number }) {
  return (
    <View accessible className="flex-row items-center gap-3 py-2">
      <View className="flex-1">
        <Text color="textSecondary">{label}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text weight="semibold">{formatNumber(count)}</Text>
    </View>
  );
}

/** What one row of the file is to the user. */
export function getRecordNoun({ kind, columns }: ImportFormat): string {
  if (kind === 'weights') return 'weight';
  return columns.name ? 'food' : 'meal';
}

export function getPreviewHeading({ plan: { format, dateRange }, newCount }: ImportPreview) {
  return {
    title: newCount > 0 ? `Import from ${format.source}?` : 'Nothing new to import',
    subtitle: dateRange
      ? `${formatDate(dateRange.start, 'medium')} to ${formatDate(dateRange.end, 'medium')}`
      : undefined,
  };
}

interface ImportPreviewBodyProps {
  preview: ImportPreview;
  isSaving: boolean;
  onSave: (plan: ImportPlan) => void;
}

export function ImportPreviewBody({ preview, isSaving, onSave }: ImportPreviewBodyProps) {
  const { plan, newCount, existingCount } = preview;
  const { skippedRows } = plan;
  const noun = getRecordNoun(plan.format);
  return (
    <>
      <View className="rounded-card bg-surfaceInset px-4 py-1.5">
        <CountRow label={`New ${noun}s`} count={newCount} />
        <CountRow label="Already in your journal" count={existingCount} />
      </View>
      {skippedRows.length > 0 && (
        <>
          <SectionTitle>Rows that will be skipped</SectionTitle>
          <View className="rounded-card bg-surfaceInset px-4 py-1.5">
            {skippedRows.map(({ reason, rowNumbers }) => (
              <CountRow
                key={reason}
                label={reason}
                detail={formatRowNumbers(rowNumbers)}
                count={rowNumbers.length}
              />
            ))}
          </View>
        </>
      )}
      {newCount > 0 && (
        <Button
          label={`Import ${formatCount(newCount, noun)}`}
          isLoading={isSaving}
          onPress={() => onSave(plan)}
        />
      )}
    </>
  );
}
