import { View } from 'react-native';

import { useSettings } from '@/features/preferences/application/useSettings';
import { useAppNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { HeroCard, ListCard, SectionTitle } from '@/shared/ui/Card';
import { HeroScreen } from '@/shared/ui/HeroScreen';
import { IconTile } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/Toast';

import { useAccess } from '../../application/useAccess';
import { useBillingAction, useManageSubscription } from '../../application/useBilling';
import type { AccessStatus } from '../../domain/access';
import { BILLING_MESSAGES, formatAccessSummary } from '../accessText';
import { ConfirmSubscriptionButton } from '../components/ConfirmSubscriptionButton';
import { UsageCard } from '../components/UsageCard';

const EXPLANATIONS: Record<AccessStatus, string> = {
  active: 'Billed every 3 months by your app store, where you can cancel at any time.',
  unverified: BILLING_MESSAGES.unverified,
  pending: BILLING_MESSAGES.pending,
  expired: 'AI features are locked. Everything in your journal is still yours to read and edit.',
  none: 'Your journal is free, with no time limit. Full Access adds photo, label and description scans, and Ask.',
};

function ManageButton() {
  const { mutate, isPending } = useManageSubscription();
  const showFailure = () => showToast('Couldn’t open the store. Try again from the store’s app.');
  return (
    <Button
      label="Manage subscription"
      variant="secondary"
      isLoading={isPending}
      onPress={() => mutate(undefined, { onError: showFailure })}
    />
  );
}

function RestoreButton() {
  const { mutate, isPending } = useBillingAction();
  const restorePurchases = () =>
    mutate('restore', {
      onSuccess(outcome) {
        if (outcome === 'restored') showToast('Full Access is active');
        if (outcome === 'notFound') showToast(BILLING_MESSAGES.notFound);
      },
      onError: () => showToast(BILLING_MESSAGES.restoreFailed),
    });
  return (
    <Button
      label="Restore purchases"
      variant="text"
      isLoading={isPending}
      onPress={restorePurchases}
    />
  );
}

function StatusCard() {
  const navigation = useAppNavigation();
  const access = useAccess();
  const { status } = access;
  const canSubscribe = status === 'none' || status === 'expired';
  return (
    <HeroCard className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile name="star-four-points-outline" accent="yellow" />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {status === 'none' ? 'Free plan' : 'Full Access'}
          </Text>
          {status !== 'none' && <Text color="textSecondary">{formatAccessSummary(access)}</Text>}
        </View>
      </View>
      <Text color="textSecondary">{EXPLANATIONS[status]}</Text>
      {status === 'unverified' && <ConfirmSubscriptionButton />}
      {canSubscribe && (
        <Button label="See Full Access" onPress={() => navigation.navigate('Paywall')} />
      )}
      {/* An ended subscription may be on hold, and its payment method is fixed in the store. */}
      {status !== 'none' && <ManageButton />}
      {canSubscribe && <RestoreButton />}
    </HeroCard>
  );
}

export function SubscriptionScreen() {
  const navigation = useAppNavigation();
  const { status } = useAccess();
  const { aiEnabled } = useSettings();
  return (
    <HeroScreen header={{ title: 'Subscription', hasBackButton: true }}>
      <StatusCard />
      {status === 'active' && (
        <>
          <SectionTitle>Fair use</SectionTitle>
          <UsageCard />
        </>
      )}
      <ListCard>
        <ListRow
          icon="creation-outline"
          accent="violet"
          title="AI settings"
          subtitle={aiEnabled ? 'AI features are on' : 'AI features are off'}
          onPress={() => navigation.navigate('AiSettings')}
        />
        <ListRow
          icon="file-document-outline"
          accent="blue"
          title="Terms"
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon="shield-check-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
    </HeroScreen>
  );
}
