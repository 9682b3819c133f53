// UNBUILT
export function AboutScreen() {
  return null;
}
