// UNBUILT
export function TargetsScreen() {
  return null;
}
