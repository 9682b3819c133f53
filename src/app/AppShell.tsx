import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { useSettingsQuery } from '@/features/preferences/application/useSettings';
import { useServices } from '@/shared/services/services';
import { ThemeProvider, useTheme } from '@/shared/styles/theme';
import { OverlayHost } from '@/shared/ui/OverlayHost';

import { FatalErrorScreen } from './FatalErrorScreen';
import { RootNavigator } from './navigation/RootNavigator';

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

/** Applies the stored theme, then replaces the splash screen with the navigator. */
export function AppShell({ children }: { children?: ReactNode }) {
  const services = useServices();
  const { data: settings, isError, refetch } = useSettingsQuery();
  const theme = settings?.theme;

  useEffect(() => {
    if (!theme) return;
    services.setSystemTheme(theme);
    hideSplashScreen();
  }, [services, theme]);

  if (!settings) {
    return isError ? (
      <FatalErrorScreen
        title="Couldn’t read your journal"
        message="Nothing has been deleted."
        onRetry={refetch}
      />
    ) : null;
  }
  return (
    <ThemeProvider preference={settings.theme}>
      <ThemedStatusBar />
      <RootNavigator isOnboarded={settings.disclaimerAcceptedAt !== null} />
      {children}
      <OverlayHost />
    </ThemeProvider>
  );
}
