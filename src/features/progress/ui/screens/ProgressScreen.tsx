// UNBUILT
export function ProgressScreen() {
  return null;
}
