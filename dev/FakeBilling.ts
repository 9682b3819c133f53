// UNBUILT
import type { Billing } from '@/shared/services/billing';

export function createFakeBilling(_mockServerUrl: string): Billing {
  return {};
}
