// UNBUILT
export function JournalScreen() {
  return null;
}
