import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useDiscardGuard } from '@/shared/navigation/useDiscardGuard';
import { Button } from '@/shared/ui/Button';
import { Header } from '@/shared/ui/Header';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { showToast } from '@/shared/ui/Toast';
import { triggerHaptic } from '@/shared/utils/haptics';

import { useCreateBackup } from '../../application/useCreateBackup';
import { createBackupFormSchema } from '../../domain/backupForms';
import { CREATE_STEPS } from '../../domain/backupProgress';
import { getCreateErrorMessage } from '../backupMessages';
import { CreateBackupForm } from '../components/CreateBackupForm';
import { ErrorNotice } from '../components/ErrorNotice';
import { ProgressBody } from '../components/ProgressBody';
import { ShareBackupBody } from '../components/ShareBackupBody';

function CreateBackupBody() {
  const form = useForm({
    resolver: zodResolver(createBackupFormSchema),
    defaultValues: { passphrase: '', repeatedPassphrase: '' },
  });
  const [includePhotos, setIncludePhotos] = useState(true);
  const createBackup = useCreateBackup();
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  const startBackup = form.handleSubmit(({ passphrase }) => {
    Keyboard.dismiss();
    createBackup.mutate({ passphrase, includePhotos });
  });
  const finishBackup = () => {
    triggerHaptic();
    showToast('Backup saved');
    closeScreen();
  };

  if (createBackup.isSuccess)
    return <ShareBackupBody backup={createBackup.data} onSaved={finishBackup} />;
  if (createBackup.isPending) {
    return (
      <ProgressBody
        title="Creating your backup"
        steps={CREATE_STEPS}
        progress={createBackup.progress}
        onCancel={createBackup.cancel}
      />
    );
  }
  return (
    <ScrollBody footer={<Button label="Encrypt and share" onPress={startBackup} />}>
      {createBackup.isError && (
        <ErrorNotice
          {...getCreateErrorMessage(createBackup.error, createBackup.variables.includePhotos)}
        />
      )}
      <CreateBackupForm
        form={form}
        includePhotos={includePhotos}
        onIncludePhotosChange={setIncludePhotos}
        onSubmit={startBackup}
      />
    </ScrollBody>
  );
}

export function CreateBackupScreen() {
  return (
    <Screen>
      <Header title="Create backup" hasBackButton />
      <CreateBackupBody />
    </Screen>
  );
}
