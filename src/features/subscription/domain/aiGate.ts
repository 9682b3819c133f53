import type { Timestamp } from '@/shared/utils/dates';

import type { AccessStatus } from './access';
import type { MeteredFeature, Usage } from './usage';

export type ClosedAiGate =
  | { status: 'noAccess'; accessStatus: Exclude<AccessStatus, 'active'> }
  | { status: 'disabled' }
  | { status: 'offline' }
  | { status: 'limitReached'; feature: MeteredFeature; limit: number; resetsOn: Timestamp };

export type AiGate = { status: 'open' } | ClosedAiGate;

export interface AiGateInput {
  feature: MeteredFeature;
  accessStatus: AccessStatus;
  isAiEnabled: boolean;
  isOnline: boolean;
  usage: Usage;
}

/** Decides whether an AI feature can run, and otherwise the first reason that it cannot. */
export function getAiGate(input: AiGateInput): AiGate {
  const { feature, accessStatus, isAiEnabled, isOnline, usage } = input;
  if (accessStatus !== 'active') return { status: 'noAccess', accessStatus };
  if (!isAiEnabled) return { status: 'disabled' };
  if (!isOnline) return { status: 'offline' };
  if (usage.used >= usage.limit && usage.resetsOn) {
    return { status: 'limitReached', feature, limit: usage.limit, resetsOn: usage.resetsOn };
  }
  return { status: 'open' };
}
