import { useSettings } from '@/features/preferences/application/useSettings';
import { useAppNavigation } from '@/shared/navigation/routes';
import { ListRow } from '@/shared/ui/ListRow';
import { useToday } from '@/shared/utils/useToday';

import { formatLastBackup } from '../../domain/formatLastBackup';

export function BackupRow() {
  const navigation = useAppNavigation();
  const { lastBackupAt } = useSettings();
  const status = formatLastBackup(lastBackupAt, useToday());
  return (
    <ListRow
      icon="shield-lock-outline"
      title="Backup & Restore"
      subtitle={lastBackupAt ? status : `${status}. A lost phone means a lost journal.`}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
