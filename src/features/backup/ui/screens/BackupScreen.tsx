// UNBUILT
export function BackupScreen() {
  return null;
}
