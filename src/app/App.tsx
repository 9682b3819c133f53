import '@/shared/styles/global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, type Services } from '@/shared/services/services';
import { fontAssets } from '@/shared/styles/typography';
import { iconFontAssets } from '@/shared/ui/Icon';

import { AppShell } from './AppShell';
import { createQueryClient } from './createQueryClient';
import { JournalProvider } from './JournalProvider';
import { RenderErrorBoundary } from './RenderErrorBoundary';

void preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Rendered over the navigator, inside every provider. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <RenderErrorBoundary>
                <JournalProvider>
                  <AppShell>{children}</AppShell>
                </JournalProvider>
              </RenderErrorBoundary>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
