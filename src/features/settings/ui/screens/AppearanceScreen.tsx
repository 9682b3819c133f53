// UNBUILT
export function AppearanceScreen() {
  return null;
}
