import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/shared/styles/theme';
import { Button } from '@/shared/ui/Button';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { StateView } from '@/shared/ui/StateView';

interface FatalErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Needs neither the database nor the navigator. */
export function FatalErrorScreen({ title, message, onRetry }: FatalErrorScreenProps) {
  const insets = useSafeAreaInsets();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider preference="system">
      <Screen>
        <View style={{ height: insets.top }} />
        <ScrollBody>
          <StateView icon="alert-circle-outline" accent="yellow" title={title} message={message}>
            <Button label="Retry" onPress={onRetry} />
          </StateView>
        </ScrollBody>
      </Screen>
    </ThemeProvider>
  );
}
