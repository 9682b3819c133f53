// UNBUILT
import type { Billing } from '@/shared/services/billing';

export function createStoreBilling(): Billing {
  return {};
}
