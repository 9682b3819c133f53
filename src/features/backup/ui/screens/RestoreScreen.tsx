// UNBUILT
export function RestoreScreen() {
  return null;
}
