import { useState, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from './Gradient';
import { BackButton, Header, type HeaderProps } from './Header';
import { Footer, Screen, useContentBottomPadding } from './Screen';
import { Text } from './Text';

const OVERLAP_HEIGHT = 56;
const COMPACT_HEADER_OFFSET = 16;

interface CompactHeaderProps {
  title: string;
  summary?: string;
  hasBackButton?: boolean;
}

/** Covers the status bar once the full header has scrolled under it. */
export function CompactHeader({ title, summary, hasBackButton }: CompactHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <Gradient
      className="absolute inset-x-0 top-0 rounded-b-hero px-5 pb-2"
      style={{ paddingTop: insets.top + 4 }}
    >
      <View className="min-h-10 flex-row items-center gap-3">
        {hasBackButton && <BackButton />}
        <Text variant="heading" color="onHeader" className="flex-1" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.4}>
          {summary}
        </Text>
      </View>
    </Gradient>
  );
}

export function useCompactHeader() {
  const [isCompact, setIsCompact] = useState(false);
  const handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    setIsCompact(event.nativeEvent.contentOffset.y > COMPACT_HEADER_OFFSET);
  return { isCompact, handleScroll };
}

interface HeroProps {
  header: HeaderProps;
  children: ReactNode;
}

/** A header whose first child overlaps it. Also usable as the header of a virtualized list. */
export function HeroSection({ header, children }: HeroProps) {
  return (
    <>
      <Header {...header} overlapHeight={OVERLAP_HEIGHT} />
      <View className="gap-2.5 px-4" style={{ marginTop: -OVERLAP_HEIGHT }}>
        {children}
      </View>
    </>
  );
}

interface HeroScreenProps extends HeroProps {
  /** Displayed beside the title in the compact header. */
  summary?: string;
  footer?: ReactNode;
}

/** A screen whose header scrolls away with the content. */
export function HeroScreen({ header, summary, footer, children }: HeroScreenProps) {
  const { isCompact, handleScroll } = useCompactHeader();
  const paddingBottom = useContentBottomPadding(Boolean(footer));
  return (
    <Screen>
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      >
        <HeroSection header={header}>{children}</HeroSection>
      </ScrollView>
      {isCompact && (
        <CompactHeader
          title={header.title}
          summary={summary}
          hasBackButton={header.hasBackButton}
        />
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </Screen>
  );
}
