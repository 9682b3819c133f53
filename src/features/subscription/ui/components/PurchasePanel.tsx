import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, Pressable, View } from 'react-native';

import { useAppNavigation } from '@/shared/navigation/routes';
import { useIsOnline } from '@/shared/services/useIsOnline';
import { useTheme } from '@/shared/styles/theme';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Text } from '@/shared/ui/Text';

import { ConfirmSubscriptionButton } from './ConfirmSubscriptionButton';
import { useAccess } from '../../application/useAccess';
import { useBillingAction, useOffer } from '../../application/useBilling';
import { BILLING_MESSAGES } from '../accessText';

function AnnouncedNotice({ children }: { children: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return <Notice accent="yellow">{children}</Notice>;
}

function PriceLoadingIndicator() {
  const { colors } = useTheme();
  return (
    <View className="min-h-[115px] items-center justify-center gap-2">
      <ActivityIndicator aria-label="Loading" color={colors.primaryText} />
      <Text color="textSecondary">Getting the price from the store…</Text>
    </View>
  );
}

interface OfferSectionProps {
  isBusy: boolean;
  isPurchasing: boolean;
  onSubscribe: () => void;
}

function OfferSection({ isBusy, isPurchasing, onSubscribe }: OfferSectionProps) {
  const isOnline = useIsOnline();
  const { data: offer, isError, isFetching, refetch } = useOffer();
  if (!isOnline) {
    return (
      <Notice icon="wifi-off" accent="blue">
        Needs internet. Connect to see the price and subscribe.
      </Notice>
    );
  }
  if (!offer && isFetching) return <PriceLoadingIndicator />;
  if (!offer) {
    return (
      <>
        <AnnouncedNotice>
          {isError
            ? 'Couldn’t reach the store to get the price.'
            : 'Full Access isn’t available from the store on this phone. Check that you are signed in and purchases are allowed.'}
        </AnnouncedNotice>
        <Button label="Try again" variant="secondary" onPress={refetch} />
      </>
    );
  }
  return (
    <>
      <View>
        <Text color="textSecondary" className="text-center" style={{ lineHeight: 34 }}>
          <Text variant="figure">{offer.price}</Text> every 3 months
        </Text>
        <Text variant="caption" color="textMuted" className="text-center">
          Renews automatically. Cancel at any time.
        </Text>
      </View>
      <Button
        label="Subscribe"
        isLoading={isPurchasing}
        isDisabled={isBusy && !isPurchasing}
        onPress={onSubscribe}
      />
    </>
  );
}

interface FooterLinkProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

function FooterLink({ label, onPress, isDisabled }: FooterLinkProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 justify-center px-3 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Text weight="medium" color="primaryText" style={{ fontSize: 13 }}>
        {label}
      </Text>
    </Pressable>
  );
}

function getActionMessage(action: ReturnType<typeof useBillingAction>): string | null {
  const isPurchase = action.variables === 'purchase';
  if (action.isError) return BILLING_MESSAGES[isPurchase ? 'purchaseFailed' : 'restoreFailed'];
  if (action.data === 'notFound') return BILLING_MESSAGES.notFound;
  return isPurchase && action.data === 'cancelled' ? BILLING_MESSAGES.purchaseCancelled : null;
}

/** The price, the purchase button or the state that replaces it, and the stores' required links. */
export function PurchasePanel() {
  const navigation = useAppNavigation();
  const { status } = useAccess();
  const action = useBillingAction();
  const runningAction = action.isPending ? action.variables : null;
  const message = getActionMessage(action);

  const renderPurchaseState = () => {
    // The App Store reports a pending purchase only as the result of `purchase`.
    if (status === 'pending' || action.data === 'pending') {
      return <AnnouncedNotice>{BILLING_MESSAGES.pending}</AnnouncedNotice>;
    }
    const isPaid = status === 'unverified' || action.data === 'purchased';
    if (isPaid && status !== 'active' && !runningAction) {
      return (
        <>
          <AnnouncedNotice>{BILLING_MESSAGES.unverified}</AnnouncedNotice>
          <ConfirmSubscriptionButton />
        </>
      );
    }
    return (
      <>
        {message && <AnnouncedNotice>{message}</AnnouncedNotice>}
        <OfferSection
          isBusy={action.isPending || status === 'active'}
          isPurchasing={runningAction === 'purchase'}
          onSubscribe={() => action.mutate('purchase')}
        />
      </>
    );
  };

  return (
    <>
      {renderPurchaseState()}
      <View className="-mb-2 -mt-1 flex-row flex-wrap justify-center">
        <FooterLink
          label={runningAction === 'restore' ? 'Restoring…' : 'Restore purchases'}
          isDisabled={action.isPending}
          onPress={() => action.mutate('restore')}
        />
        <FooterLink label="Terms" onPress={() => navigation.navigate('Terms')} />
        <FooterLink label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </>
  );
}
