// UNBUILT
import type { Notifications } from '@/shared/services/notifications';

export function createMemoryNotifications(): Notifications {
  return {};
}
