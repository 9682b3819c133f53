import { Button } from '@/shared/ui/Button';
import { Header } from '@/shared/ui/Header';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { StateView } from '@/shared/ui/StateView';

import { usePickBackup } from '../../application/useRestore';
import { getOpenErrorMessage } from '../backupMessages';
import { UnlockBackupBody } from '../components/UnlockBackupBody';

function RestoreBody() {
  const pickBackup = usePickBackup();
  const pickFile = () => pickBackup.mutate();
  if (pickBackup.data) return <UnlockBackupBody file={pickBackup.data} onPickFile={pickFile} />;
  return (
    <ScrollBody
      footer={<Button label="Choose a file" isLoading={pickBackup.isPending} onPress={pickFile} />}
    >
      {pickBackup.isError ? (
        <StateView
          icon="file-alert-outline"
          accent="yellow"
          {...getOpenErrorMessage(pickBackup.error)}
        />
      ) : (
        <StateView
          icon="backup-restore"
          title="Find your backup"
          message="Its name ends in .platenote. You’ll need the passphrase you chose for it."
        />
      )}
    </ScrollBody>
  );
}

export function RestoreScreen() {
  return (
    <Screen>
      <Header title="Restore" hasBackButton />
      <RestoreBody />
    </Screen>
  );
}
