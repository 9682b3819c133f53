// UNBUILT
export function RemindersScreen() {
  return null;
}
