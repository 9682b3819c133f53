// UNBUILT
export function FastingTile(_props: { date: string }) {
  return null;
}
