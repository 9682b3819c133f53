// UNBUILT
export function RemindersRow() {
  return null;
}
