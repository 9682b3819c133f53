// UNBUILT
export function ImportExportScreen() {
  return null;
}
