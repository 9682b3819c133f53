import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/shared/ui/Button';
import { ListRow } from '@/shared/ui/ListRow';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { StateView } from '@/shared/ui/StateView';

import { StepLayout } from './StepLayout';

function AgeBlockedView() {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View style={{ height: insets.top }} />
      <ScrollBody>
        <StateView
          icon="hand-heart-outline"
          title="Platenote is for ages 13 and over"
          message="Nothing has been saved. If you have questions about food, a parent, school nurse or doctor is a good person to ask."
        />
      </ScrollBody>
    </Screen>
  );
}

export function AgeStep({ onConfirm }: { onConfirm: () => void }) {
  const [isBlocked, setIsBlocked] = useState(false);
  if (isBlocked) return <AgeBlockedView />;
  return (
    <StepLayout
      stepNumber={1}
      icon="silverware-fork-knife"
      title="Welcome to Platenote"
      message="A calorie journal that stays on your phone."
      footer={
        <>
          <Button label="I am 13 or over" onPress={onConfirm} />
          <Button label="I am under 13" variant="text" onPress={() => setIsBlocked(true)} />
        </>
      }
    >
      <View>
        <ListRow
          icon="account-off-outline"
          accent="blue"
          title="No account"
          subtitle="Nothing to sign up for"
        />
        <ListRow
          icon="cellphone-lock"
          accent="violet"
          title="No cloud copy"
          subtitle="Make an encrypted backup when you choose"
        />
        <ListRow
          icon="leaf"
          accent="orange"
          title="No pressure"
          subtitle="Log when it helps, skip when it does not"
        />
      </View>
    </StepLayout>
  );
}
