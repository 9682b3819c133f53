import { View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { SectionTitle } from '@/shared/ui/Card';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/Toast';
import { formatDate } from '@/shared/utils/formatDate';
import { formatCount, formatNumber } from '@/shared/utils/formatNumber';

import { useSaveImport, type ImportPreview } from '../../application/useCsvImport';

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

export function ImportPreviewSheet({
  preview,
  onClose,
}: {
  preview: ImportPreview;
  onClose: () => void;
}) {
  const saveImport = useSaveImport();
  const { plan, newCount, existingCount } = preview;
  const { format, dateRange, skippedRows } = plan;
  const mealNoun = format.columns.name ? 'food' : 'meal';
  const noun = format.kind === 'meals' ? mealNoun : 'weight';

  const startImport = () =>
    saveImport.mutate(plan, {
      onSuccess(count) {
        onClose();
        showToast(`Imported ${formatCount(count, noun)}`);
      },
    });

  return (
    <Sheet
      title={newCount > 0 ? `Import from ${format.source}?` : 'Nothing new to import'}
      subtitle={
        dateRange
          ? `${formatDate(dateRange.start, 'medium')} to ${formatDate(dateRange.end, 'medium')}`
          : undefined
      }
      onClose={onClose}
    >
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
          isLoading={saveImport.isPending}
          onPress={startImport}
        />
      )}
      <Button
        label={newCount > 0 ? 'Cancel' : 'Close'}
        variant="text"
        isDisabled={saveImport.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
