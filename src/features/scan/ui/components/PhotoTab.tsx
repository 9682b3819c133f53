// UNBUILT
export function PhotoTab() {
  return null;
}
