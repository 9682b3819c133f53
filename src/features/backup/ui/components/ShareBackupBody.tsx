import { useEffect } from 'react';

import { useUpdateSettings } from '@/features/preferences/application/useSettings';
import { Button } from '@/shared/ui/Button';
import { ListCard } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { ScrollBody } from '@/shared/ui/Screen';
import { StateView } from '@/shared/ui/StateView';

import { ErrorNotice } from './ErrorNotice';
import { useShareBackup } from '../../application/useCreateBackup';
import type { CreatedBackup } from '../../infrastructure/createBackup';
import { formatFileSize, getShareErrorMessage } from '../backupMessages';

interface ShareBackupBodyProps {
  backup: CreatedBackup;
  onSaved: () => void;
}

/**
 * Opens the share sheet on mount. Neither system's sheet reports whether the file was saved, so the
 * user says so: a dismissed sheet must not count as a backup.
 */
export function ShareBackupBody({ backup: { file, createdAt }, onSaved }: ShareBackupBodyProps) {
  const { mutate: shareFile, isPending, error } = useShareBackup();
  const updateSettings = useUpdateSettings();
  useEffect(() => shareFile(file), [shareFile, file]);

  const recordBackup = () =>
    updateSettings.mutate({ lastBackupAt: createdAt }, { onSuccess: onSaved });
  return (
    <ScrollBody
      footer={
        <>
          <Button
            label="Yes, it’s saved"
            isDisabled={error !== null}
            isLoading={updateSettings.isPending}
            onPress={recordBackup}
          />
          <Button
            label="Share it again"
            variant="text"
            isDisabled={isPending}
            onPress={() => shareFile(file)}
          />
        </>
      }
    >
      {error && <ErrorNotice {...getShareErrorMessage(error)} />}
      <StateView
        icon="tray-arrow-up"
        title="Did you save the file?"
        message="Keep it somewhere other than this phone, such as a cloud drive or a computer."
      />
      <ListCard>
        <ListRow
          icon="file-lock-outline"
          title={file.name}
          subtitle={`${formatFileSize(file.bytes.length)} · Encrypted`}
        />
      </ListCard>
    </ScrollBody>
  );
}
