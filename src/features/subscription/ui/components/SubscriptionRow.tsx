// UNBUILT
export function SubscriptionRow() {
  return null;
}
