import { useSettings, useUpdateSettings } from '@/features/preferences/application/useSettings';
import { WeightUnitPicker } from '@/features/preferences/ui/components/WeightUnitPicker';
import { THEME_PREFERENCES } from '@/shared/styles/theme';
import { ChipGroup } from '@/shared/ui/Chip';
import { Header } from '@/shared/ui/Header';
import { Screen, ScrollBody } from '@/shared/ui/Screen';

import { THEME_LABELS } from '../../domain/settingsSummaries';
import { GlassSizePicker } from '../components/GlassSizePicker';
import { SettingCard } from '../components/SettingCard';

const THEME_OPTIONS = THEME_PREFERENCES.map((value) => ({ value, label: THEME_LABELS[value] }));

export function AppearanceScreen() {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Screen>
      <Header title="Units and appearance" hasBackButton />
      <ScrollBody>
        <SettingCard
          icon="scale-bathroom"
          accent="blue"
          title="Weight"
          subtitle="Past entries are converted for you"
        >
          <WeightUnitPicker
            value={settings.weightUnit}
            onChange={(weightUnit) => updateSettings.mutate({ weightUnit })}
          />
        </SettingCard>
        <SettingCard
          icon="water-outline"
          accent="cyan"
          title="Glass size"
          subtitle="What one tap of + adds"
        >
          <GlassSizePicker />
        </SettingCard>
        <SettingCard
          icon="theme-light-dark"
          accent="violet"
          title="Theme"
          subtitle="System follows your phone"
        >
          <ChipGroup
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            isStretched
            onChange={(theme) => updateSettings.mutate({ theme })}
          />
        </SettingCard>
      </ScrollBody>
    </Screen>
  );
}
