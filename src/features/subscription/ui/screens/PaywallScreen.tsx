// UNBUILT
export function PaywallScreen() {
  return null;
}
