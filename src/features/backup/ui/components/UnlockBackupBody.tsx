import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { Card, ListCard } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { ScrollBody } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

import { ErrorNotice } from './ErrorNotice';
import { PassphraseField } from './PassphraseField';
import { ProgressBody } from './ProgressBody';
import { RestorePreviewSheet } from './RestorePreviewSheet';
import { useOpenBackup, type PickedBackup } from '../../application/useRestore';
import { restoreFormSchema } from '../../domain/backupForms';
import { OPEN_STEPS } from '../../domain/backupProgress';
import { formatFileSize, getOpenErrorMessage } from '../backupMessages';

interface UnlockBackupBodyProps {
  file: PickedBackup;
  onPickFile: () => void;
}

export function UnlockBackupBody({ file, onPickFile }: UnlockBackupBodyProps) {
  const form = useForm({
    resolver: zodResolver(restoreFormSchema),
    defaultValues: { passphrase: '' },
  });
  const openBackup = useOpenBackup(file.backup);
  const unlockBackup = form.handleSubmit(({ passphrase }) => {
    Keyboard.dismiss();
    openBackup.mutate(passphrase);
  });

  if (openBackup.isPending) {
    return (
      <ProgressBody
        title="Opening your backup"
        steps={OPEN_STEPS}
        progress={openBackup.progress}
        onCancel={openBackup.cancel}
      />
    );
  }
  return (
    <>
      <ScrollBody footer={<Button label="Open backup" onPress={unlockBackup} />}>
        {openBackup.isError && <ErrorNotice {...getOpenErrorMessage(openBackup.error)} />}
        <ListCard>
          <ListRow
            icon="file-lock-outline"
            title={file.name}
            subtitle={formatFileSize(file.size)}
          />
        </ListCard>
        <Card className="gap-3 p-4">
          <PassphraseField
            control={form.control}
            name="passphrase"
            label="Passphrase"
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={unlockBackup}
          />
          <Text variant="caption" color="textMuted">
            The one you chose when you made this backup. You’ll see what’s inside before anything
            changes.
          </Text>
        </Card>
        <Button label="Choose another file" variant="text" onPress={onPickFile} />
      </ScrollBody>
      {openBackup.isSuccess && (
        <RestorePreviewSheet {...openBackup.data} onClose={openBackup.reset} />
      )}
    </>
  );
}
