import { useJournalMutation } from '@/shared/database/journalHooks';
import * as schema from '@/shared/database/schema';
import { Button } from '@/shared/ui/Button';
import { SectionTitle } from '@/shared/ui/Card';

import { loadSampleJournal, TEN_YEARS_IN_DAYS } from '../sample-data/loadSampleJournal';

const SIZES = [
  { label: 'Load two months', dayCount: 61 },
  { label: 'Load ten years', dayCount: TEN_YEARS_IN_DAYS },
];

export function SampleJournalControls({ onDone }: { onDone: () => void }) {
  const load = useJournalMutation({ tables: Object.values(schema), mutationFn: loadSampleJournal });
  return (
    <>
      <SectionTitle>Sample journal (replaces your records)</SectionTitle>
      {SIZES.map(({ label, dayCount }) => (
        <Button
          key={label}
          label={label}
          variant="secondary"
          isDisabled={load.isPending}
          isLoading={load.isPending && load.variables.dayCount === dayCount}
          onPress={() => load.mutate({ dayCount }, { onSuccess: onDone })}
        />
      ))}
    </>
  );
}
