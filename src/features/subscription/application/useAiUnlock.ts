import { useAppNavigation } from '@/shared/navigation/routes';

import { useAiGate } from './useAiGate';

/** Returns a function that opens the Paywall or AI Settings while either one locks AI. */
export function useAiUnlock(): () => void {
  const navigation = useAppNavigation();
  const gate = useAiGate('scans');
  return () => {
    if (gate.status === 'disabled') navigation.navigate('AiSettings');
    // A user who has paid is not offered the plan again.
    if (gate.status === 'noAccess' && gate.accessStatus !== 'unverified') {
      navigation.navigate('Paywall');
    }
  };
}
