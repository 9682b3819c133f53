import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSettings } from '@/features/preferences/application/useSettings';
import { useAppNavigation } from '@/shared/navigation/routes';
import { ListCard } from '@/shared/ui/Card';
import { Gradient } from '@/shared/ui/Gradient';
import { CompactHeader, useCompactHeader } from '@/shared/ui/HeroScreen';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { Footer, Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/Toast';

import { useAccess } from '../../application/useAccess';
import { FAIR_USE_TEXT } from '../accessText';
import { PurchasePanel } from '../components/PurchasePanel';

/** Window heights divided by the font scale. Below them, the part would crowd out the features. */
const MIN_HEIGHT_FOR_ICON = 700;
const MIN_HEIGHT_FOR_FIXED_FOOTER = 500;

function PaywallHero({ hasIcon }: { hasIcon: boolean }) {
  const insets = useSafeAreaInsets();
  return (
    <Gradient
      className="items-center rounded-b-sheet px-5 pb-16"
      style={{ paddingTop: insets.top + (hasIcon ? 28 : 12) }}
    >
      {hasIcon && (
        <View className="mb-2 h-[76px] w-[76px] items-center justify-center rounded-hero bg-headerOverlay">
          <Icon name="creation" size={44} color="onHeader" />
        </View>
      )}
      <Text role="heading" variant="figure" color="onHeader" maxFontSizeMultiplier={1.1}>
        Full Access
      </Text>
      <Text color="onHeader" className="pt-1 text-center" maxFontSizeMultiplier={1.4}>
        Log a meal from a photo or a sentence
      </Text>
    </Gradient>
  );
}

function FeatureList() {
  return (
    <ListCard>
      <ListRow
        icon="camera-outline"
        accent="orange"
        title="Photo"
        subtitle="Foods and portions from one picture"
      />
      <ListRow
        icon="text"
        accent="blue"
        title="Describe"
        subtitle="“Two eggs and a slice of toast”"
      />
      <ListRow
        icon="text-box-search-outline"
        accent="yellow"
        title="Label"
        subtitle="Reads the nutrition table for you"
      />
      <ListRow
        icon="message-text-outline"
        accent="violet"
        title="Ask"
        subtitle="General answers about food and fitness"
      />
    </ListCard>
  );
}

/** Covers a purchase, a restore, and a pending purchase that is approved while the screen is open. */
function useLeaveWhenSubscribed(): void {
  const navigation = useAppNavigation();
  const { status } = useAccess();
  const { aiEnabled } = useSettings();
  useFocusEffect(
    useCallback(() => {
      if (status !== 'active') return;
      // `popTo` replaces this screen unless AI Settings is already below it.
      if (!aiEnabled) return navigation.popTo('AiSettings');
      showToast('Full Access is active');
      navigation.goBack();
    }, [aiEnabled, navigation, status]),
  );
}

export function PaywallScreen() {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const { isCompact, handleScroll } = useCompactHeader();
  useLeaveWhenSubscribed();

  const isFooterFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER;
  const footer = (
    <Footer>
      <PurchasePanel />
    </Footer>
  );
  return (
    <Screen>
      <ScrollView onScroll={handleScroll} scrollEventThrottle={16} bounces={false}>
        <PaywallHero hasIcon={height / fontScale >= MIN_HEIGHT_FOR_ICON} />
        <View className="-mt-11 gap-3 px-4 pb-4">
          <FeatureList />
          <Text variant="caption" color="textSecondary" className="px-2 text-center">
            Up to {FAIR_USE_TEXT}. Needs internet. Estimates can be wrong.
          </Text>
          <Notice icon="shield-check-outline">Your journal stays free, with or without it.</Notice>
        </View>
        {!isFooterFixed && footer}
      </ScrollView>
      {isCompact && <CompactHeader title="Full Access" />}
      <View className="absolute right-5" style={{ top: insets.top + 4 }}>
        <IconButton icon="close" label="Close" tone="header" onPress={navigation.goBack} />
      </View>
      {isFooterFixed && footer}
    </Screen>
  );
}
