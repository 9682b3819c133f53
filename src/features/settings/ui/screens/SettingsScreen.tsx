// UNBUILT
export function SettingsScreen() {
  return null;
}
