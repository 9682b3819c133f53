import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Text } from './Text';
import { shadows } from '../styles/effects';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 2500;
/** For a toast with an action or with more than a few words. */
const LONG_DURATION_MS = 6000;
const SHORT_MESSAGE_LENGTH = 30;
/** Clears the tab bar's raised button and a screen's footer. */
const BOTTOM_OFFSET = 92;

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const isShort = !toast.action && toast.message.length <= SHORT_MESSAGE_LENGTH;
    const timer = setTimeout(hideToast, isShort ? SHORT_DURATION_MS : LONG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <KeyboardStickyView
      style={{
        position: 'absolute',
        pointerEvents: action ? 'auto' : 'none',
        left: 16,
        right: 16,
        bottom: insets.bottom + BOTTOM_OFFSET,
      }}
    >
      <View
        className="min-h-12 flex-row items-center rounded-tile bg-text pl-4"
        style={shadows.hero}
      >
        <Text color="background" className="flex-1 py-3 pr-4">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="min-h-12 justify-center px-4 active:opacity-60"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="label" weight="semibold" color="background" className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </KeyboardStickyView>
  );
}
