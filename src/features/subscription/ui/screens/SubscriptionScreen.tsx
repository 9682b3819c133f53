// UNBUILT
export function SubscriptionScreen() {
  return null;
}
