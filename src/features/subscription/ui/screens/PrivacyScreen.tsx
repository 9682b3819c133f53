// UNBUILT
export function PrivacyScreen() {
  return null;
}
