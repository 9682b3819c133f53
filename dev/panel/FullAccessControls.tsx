// UNBUILT
export function FullAccessControls(_props: { onDone: () => void }) {
  return null;
}
