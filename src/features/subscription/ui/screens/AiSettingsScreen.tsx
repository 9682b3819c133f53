import { useSettings, useUpdateSettings } from '@/features/preferences/application/useSettings';
import { useAppNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { ListCard, SectionTitle } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { Screen, ScrollBody } from '@/shared/ui/Screen';

import { useAccess } from '../../application/useAccess';
import { AiSwitchRow } from '../components/AiFeaturesRow';

function DisclosureCard() {
  return (
    <ListCard>
      <ListRow
        icon="camera-outline"
        accent="orange"
        title="The photo or words you scan"
        subtitle="Photos are made smaller and their location is removed first"
      />
      <ListRow
        icon="message-text-outline"
        accent="violet"
        title="The questions you ask"
        subtitle="With the last few messages, and today’s totals and targets only if you include them"
      />
      <ListRow
        icon="shield-check-outline"
        title="None of it is kept"
        subtitle="An AI model on Platenote’s server reads it and answers. Only a count is stored, and the rest of your journal is never sent."
      />
    </ListCard>
  );
}

export function AiSettingsScreen() {
  const navigation = useAppNavigation();
  const { aiEnabled } = useSettings();
  const { status } = useAccess();
  const { mutate: updateSettings, isPending } = useUpdateSettings();

  const enableAndReturn = () =>
    updateSettings({ aiEnabled: true }, { onSuccess: () => navigation.goBack() });

  return (
    <Screen>
      <Header title="AI settings" hasBackButton />
      <ScrollBody
        footer={
          !aiEnabled && (
            <Button label="Turn on AI features" isLoading={isPending} onPress={enableAndReturn} />
          )
        }
      >
        {status === 'active' && !aiEnabled && (
          <Notice icon="check-circle-outline">
            You have Full Access. Turn on AI features to use it.
          </Notice>
        )}
        <ListCard>
          <AiSwitchRow onEnable={() => updateSettings({ aiEnabled: true })} />
          {(status === 'none' || status === 'expired') && (
            <ListRow
              icon="star-four-points-outline"
              accent="yellow"
              title="Needs Full Access"
              subtitle="See what it includes"
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
        </ListCard>
        <SectionTitle>What is sent when you use them</SectionTitle>
        <DisclosureCard />
        <Notice icon="alert-outline" accent="yellow">
          Estimates and AI answers can be wrong. They are general information, not medical advice.
        </Notice>
        <Button label="Privacy" variant="text" onPress={() => navigation.navigate('Privacy')} />
      </ScrollBody>
    </Screen>
  );
}
