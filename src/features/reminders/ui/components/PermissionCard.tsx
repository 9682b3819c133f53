import { useServices } from '@/shared/services/services';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';

import { useNotificationPermission } from '../../application/useNotificationPermission';

/** A restored backup can switch reminders on before the system has asked for permission. */
export function PermissionCard({ onRequestPermission }: { onRequestPermission: () => void }) {
  const { notifications } = useServices();
  const canRequest = useNotificationPermission().data === 'undetermined';
  return (
    <Card className="px-4 pb-4">
      <ListRow
        icon="bell-off-outline"
        accent="yellow"
        title="Notifications aren’t allowed"
        subtitle="Your reminders start as soon as you allow notifications for Platenote."
      />
      <Button
        label={canRequest ? 'Allow notifications' : 'Open phone settings'}
        variant="secondary"
        onPress={canRequest ? onRequestPermission : () => notifications.openSystemSettings()}
      />
    </Card>
  );
}
