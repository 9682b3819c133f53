// UNBUILT
export function FastingScreen() {
  return null;
}
