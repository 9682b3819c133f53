import { ActivityIndicator } from 'react-native';

import type { Accent } from '@/shared/styles/colors';
import { ListCard, SectionTitle } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import type { IconName } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { Screen, ScrollBody } from '@/shared/ui/Screen';

import { useCsvExport } from '../../application/useCsvExport';
import type { ExportKind } from '../../infrastructure/csvExports';
import { ImportCard } from '../components/ImportCard';

const EXPORT_ROWS: { kind: ExportKind; title: string; icon: IconName; accent: Accent }[] = [
  { kind: 'meals', title: 'Export meals', icon: 'silverware-fork-knife', accent: 'orange' },
  { kind: 'water', title: 'Export water', icon: 'water-outline', accent: 'cyan' },
  { kind: 'weight', title: 'Export weight', icon: 'scale-bathroom', accent: 'blue' },
  { kind: 'fasts', title: 'Export fasts', icon: 'timer-sand', accent: 'violet' },
  { kind: 'reflections', title: 'Export reflections', icon: 'feather', accent: 'primary' },
];

export function ImportExportScreen() {
  const { mutate: exportCsv, isPending, variables: pendingKind } = useCsvExport();
  return (
    <Screen>
      <Header hasBackButton title="Import and export" />
      <ScrollBody>
        <SectionTitle>Import</SectionTitle>
        <ImportCard />
        <SectionTitle>Export</SectionTitle>
        <Notice accent="yellow" icon="lock-open-variant-outline">
          CSV files are not encrypted: anyone who has one can read it. To move to a new phone, use a
          backup.
        </Notice>
        <ListCard>
          {EXPORT_ROWS.map(({ kind, ...row }) => (
            <ListRow
              key={kind}
              {...row}
              trailing={
                isPending && pendingKind === kind && <ActivityIndicator aria-label="Exporting" />
              }
              onPress={() => !isPending && exportCsv(kind)}
            />
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
