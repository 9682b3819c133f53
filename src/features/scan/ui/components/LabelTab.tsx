// UNBUILT
export function LabelTab() {
  return null;
}
