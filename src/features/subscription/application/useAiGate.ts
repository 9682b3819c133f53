import { useSettings } from '@/features/preferences/application/useSettings';
import { useIsOnline } from '@/shared/services/useIsOnline';

import { useAccess, useUsage } from './useAccess';
import { getAiGate, type AiGate } from '../domain/aiGate';
import type { MeteredFeature } from '../domain/usage';

export function useAiGate(feature: MeteredFeature): AiGate {
  return getAiGate({
    feature,
    accessStatus: useAccess().status,
    isAiEnabled: useSettings().aiEnabled,
    isOnline: useIsOnline(),
    usage: useUsage(feature),
  });
}
