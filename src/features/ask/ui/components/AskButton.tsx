// UNBUILT
export function AskButton() {
  return null;
}
