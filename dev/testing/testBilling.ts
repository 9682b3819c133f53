// UNBUILT
import type { Billing } from '@/shared/services/billing';

export function createTestBilling(): Billing {
  return {};
}
