import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function triggerHaptic(): void {
  // A device without a haptic engine rejects the call, which must not fail the user's action.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
