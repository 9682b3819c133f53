// UNBUILT
export function WeightScreen() {
  return null;
}
