import { useState } from 'react';

import { useSettings } from '@/features/preferences/application/useSettings';
import { useAppNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/Toast';
import { toLocalDate, toLocalTime } from '@/shared/utils/dates';
import { formatDate, formatTime } from '@/shared/utils/formatDate';
import { triggerHaptic } from '@/shared/utils/haptics';

import { ErrorNotice } from './ErrorNotice';
import { RecordCountTable } from './RecordCountTable';
import { useRestoreBackup } from '../../application/useRestore';
import {
  countBackupRecords,
  hasRecords,
  type BackupContent,
  type RecordCounts,
  type RestoreMode,
} from '../../domain/backupContent';
import { getRestoreErrorMessage } from '../backupMessages';

function formatCreationTime(createdAt: Date): string {
  const date = formatDate(toLocalDate(createdAt), 'medium');
  return `Made on ${date} at ${formatTime(toLocalTime(createdAt))}`;
}

interface RestorePreviewSheetProps {
  content: BackupContent;
  phoneCounts: RecordCounts;
  onClose: () => void;
}

export function RestorePreviewSheet({ content, phoneCounts, onClose }: RestorePreviewSheetProps) {
  const navigation = useAppNavigation();
  const isOnboarded = useSettings().disclaimerAcceptedAt !== null;
  const restore = useRestoreBackup(content, (mode) => {
    triggerHaptic();
    showToast(mode === 'merge' ? 'Backup merged' : 'Journal restored');
  });
  const startRestore = (mode: RestoreMode) =>
    restore.mutate(mode, {
      // From onboarding, the restored settings make the navigator open Today by itself.
      onSuccess: () => isOnboarded && navigation.popTo('Tabs', { screen: 'Today' }),
    });
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const canMerge = hasRecords(phoneCounts);
  const errorNotice = restore.isError && <ErrorNotice {...getRestoreErrorMessage(restore.error)} />;
  const goBack = () => {
    if (restore.isPending) return;
    restore.reset();
    if (isConfirmingReplace) setIsConfirmingReplace(false);
    else onClose();
  };

  if (isConfirmingReplace) {
    return (
      <Sheet title="Replace your journal?" onClose={goBack}>
        <Text color="textSecondary" className="pb-2">
          Entries on this phone that are not in the backup will be deleted, and your settings will
          be the backup’s.
        </Text>
        {errorNotice}
        <Button
          label="Replace"
          variant="danger"
          isLoading={restore.isPending}
          onPress={() => startRestore('replace')}
        />
        {/* Under the finger after a double tap on the button that led here. */}
        <Notice accent="yellow" icon="alert-outline">
          This cannot be undone. If you’re not sure, go back and merge instead.
        </Notice>
        <Button
          label="Keep my journal"
          variant="text"
          isDisabled={restore.isPending}
          onPress={goBack}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Restore this backup?"
      subtitle={formatCreationTime(new Date(content.createdAt))}
      onClose={goBack}
    >
      <RecordCountTable
        backupCounts={countBackupRecords(content)}
        phoneCounts={canMerge ? phoneCounts : undefined}
      />
      {errorNotice}
      <Button
        label={canMerge ? 'Merge with this phone' : 'Restore'}
        isLoading={restore.isPending}
        onPress={() => startRestore(canMerge ? 'merge' : 'replace')}
      />
      {canMerge && (
        <Button
          label="Replace this phone’s journal"
          variant="secondary"
          isDisabled={restore.isPending}
          onPress={() => setIsConfirmingReplace(true)}
        />
      )}
      <Button
        label="Cancel"
        variant="text"
        className="-mt-1"
        isDisabled={restore.isPending}
        onPress={goBack}
      />
    </Sheet>
  );
}
