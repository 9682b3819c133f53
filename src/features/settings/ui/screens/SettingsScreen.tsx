import { BackupRow } from '@/features/backup/ui/components/BackupRow';
import { useSettings } from '@/features/preferences/application/useSettings';
import { useTargets } from '@/features/preferences/application/useTargets';
import { RemindersRow } from '@/features/reminders/ui/components/RemindersRow';
import { AiFeaturesRow } from '@/features/subscription/ui/components/AiFeaturesRow';
import { SubscriptionRow } from '@/features/subscription/ui/components/SubscriptionRow';
import { useAppNavigation } from '@/shared/navigation/routes';
import { ListCard, SectionTitle } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { ListRow } from '@/shared/ui/ListRow';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { useToday } from '@/shared/utils/useToday';

import { formatAppearanceSummary, formatTargetsSummary } from '../../domain/settingsSummaries';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const settings = useSettings();
  const { data: targets } = useTargets(useToday());
  return (
    <Screen>
      <Header title="Settings" subtitle="Your journal is only on this phone" />
      <ScrollBody>
        <SectionTitle>Journal</SectionTitle>
        <ListCard>
          <ListRow
            icon="bullseye-arrow"
            title="Targets"
            subtitle={targets && formatTargetsSummary(targets)}
            onPress={() => navigation.navigate('Targets')}
          />
          <ListRow
            icon="ruler"
            accent="blue"
            title="Units and appearance"
            subtitle={formatAppearanceSummary(settings)}
            onPress={() => navigation.navigate('Appearance')}
          />
          <RemindersRow />
        </ListCard>
        <SectionTitle>Full Access</SectionTitle>
        <ListCard>
          <SubscriptionRow />
          <AiFeaturesRow />
        </ListCard>
        <SectionTitle>Your data</SectionTitle>
        <ListCard>
          <BackupRow />
          <ListRow
            icon="swap-vertical"
            accent="cyan"
            title="Import and export"
            subtitle="CSV files"
            onPress={() => navigation.navigate('ImportExport')}
          />
          <ListRow
            icon="trash-can-outline"
            accent="pink"
            title="Delete all data"
            isDestructive
            onPress={() => navigation.navigate('DeleteData')}
          />
        </ListCard>
        <SectionTitle>Platenote</SectionTitle>
        <ListCard>
          <ListRow
            icon="information-outline"
            title="About"
            subtitle="Disclaimer, privacy and food data"
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
