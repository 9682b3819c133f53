// UNBUILT
/** Returns a function that opens the Paywall or AI Settings while either one locks AI. */
export function useAiUnlock(): () => void {
  return () => undefined;
}
