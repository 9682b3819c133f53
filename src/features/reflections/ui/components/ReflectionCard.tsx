// UNBUILT
export function ReflectionCard(_props: { date: string }) {
  return null;
}
