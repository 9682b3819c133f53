// UNBUILT
export function SampleJournalControls(_props: { onDone: () => void }) {
  return null;
}
