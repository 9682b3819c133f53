// UNBUILT
export function AiSettingsScreen() {
  return null;
}
