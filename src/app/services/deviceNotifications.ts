// UNBUILT
import type { Notifications } from '@/shared/services/notifications';

export function createDeviceNotifications(): Notifications {
  return {};
}
