import { useSettings } from '@/features/preferences/application/useSettings';
import { useAppNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { ListCard } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { formatCount } from '@/shared/utils/formatNumber';
import { useToday } from '@/shared/utils/useToday';

import { useMealCountSince } from '../../application/useRecordCounts';
import { formatLastBackup } from '../../domain/formatLastBackup';

function formatMealsSince(mealCount: number, hasBackup: boolean): string {
  const meals = mealCount === 0 ? 'No meals' : formatCount(mealCount, 'meal');
  return `${meals} logged ${hasBackup ? 'since' : 'so far'}`;
}

function BackupStatusRow() {
  const { lastBackupAt } = useSettings();
  const { data: mealCount } = useMealCountSince(lastBackupAt);
  const hasBackup = lastBackupAt !== null;
  return (
    <ListRow
      icon={hasBackup ? 'shield-check-outline' : 'shield-alert-outline'}
      accent={hasBackup ? 'primary' : 'yellow'}
      title={formatLastBackup(lastBackupAt, useToday())}
      subtitle={mealCount === undefined ? undefined : formatMealsSince(mealCount, hasBackup)}
    />
  );
}

export function BackupScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header title="Backup & Restore" hasBackButton />
      <ScrollBody
        footer={
          <Button label="Create backup" onPress={() => navigation.navigate('CreateBackup')} />
        }
      >
        <ListCard>
          <BackupStatusRow />
        </ListCard>
        <Notice accent="violet" icon="cellphone-lock">
          Your journal is only on this phone, and your phone’s own cloud backup leaves it out.
          Without a backup, a lost phone means a lost journal.
        </Notice>
        <ListCard>
          <ListRow
            icon="backup-restore"
            accent="blue"
            title="Restore from a backup"
            subtitle="Merge it with this journal, or replace it"
            onPress={() => navigation.navigate('Restore')}
          />
          <ListRow
            icon="bell-outline"
            accent="orange"
            title="Monthly backup reminder"
            subtitle="Turn it on or off in Reminders"
            onPress={() => navigation.navigate('Reminders')}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
