import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The root of a screen: a Header, then one ScrollBody or FixedBody. */
export function Screen({ children }: { children: ReactNode }) {
  return <View className="flex-1 bg-background">{children}</View>;
}

/** Padding that keeps the end of scrolled content clear of the home indicator or the raised "+". */
export function useContentBottomPadding(hasFooter = false): number {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  if (hasFooter) return 16;
  return isAboveTabBar ? 32 : insets.bottom + 16;
}

export function Footer({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      {children}
    </View>
  );
}

interface BodyProps {
  children: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard while it is open. */
  footer?: ReactNode;
}

/** Scrolling content that keeps the focused field visible. */
export function ScrollBody({ children, footer }: BodyProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = useContentBottomPadding(Boolean(footer));
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 24}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, gap: 10, padding: 16, paddingBottom }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

/** For content that scrolls by itself, such as a list. It shrinks while the keyboard is open. */
export function FixedBody({ children, footer }: BodyProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={{ flex: 1 }}
    >
      <View className="flex-1">{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}
