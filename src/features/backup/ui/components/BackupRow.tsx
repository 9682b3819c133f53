// UNBUILT
export function BackupRow() {
  return null;
}
