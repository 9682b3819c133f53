import { useSettings, useUpdateSettings } from '@/features/preferences/application/useSettings';
import { useAppNavigation } from '@/shared/navigation/routes';
import { SwitchRow } from '@/shared/ui/ListRow';

interface AiSwitchRowProps {
  onEnable: () => void;
}

export function AiSwitchRow({ onEnable }: AiSwitchRowProps) {
  const { aiEnabled } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  return (
    <SwitchRow
      icon="creation-outline"
      accent="violet"
      title="AI features"
      subtitle={aiEnabled ? 'On for scans and Ask' : 'Off until you turn them on'}
      value={aiEnabled}
      onChange={(isOn) => (isOn ? onEnable() : updateSettings({ aiEnabled: false }))}
    />
  );
}

/** Turning the switch on opens AI Settings, so that consent follows the account of what is sent. */
export function AiFeaturesRow() {
  const navigation = useAppNavigation();
  return <AiSwitchRow onEnable={() => navigation.navigate('AiSettings')} />;
}
