// UNBUILT
export function CreateBackupScreen() {
  return null;
}
