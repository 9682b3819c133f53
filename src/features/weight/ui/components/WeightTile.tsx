// UNBUILT
export function WeightTile(_props: { date: string }) {
  return null;
}
