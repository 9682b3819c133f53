// UNBUILT
export function AskScreen() {
  return null;
}
