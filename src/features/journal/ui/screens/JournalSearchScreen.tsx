// UNBUILT
export function JournalSearchScreen() {
  return null;
}
