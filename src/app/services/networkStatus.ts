import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkStatus } from '@/shared/services/services';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo probes a Google address, which would be a request to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let isOnline = true;
  const listeners = new Set<() => void>();
  NetInfo.addEventListener((state) => {
    isOnline = state.isConnected !== false;
    listeners.forEach((listener) => listener());
  });
  // iOS sends no event for a change that happens while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return {
    isOnline: () => isOnline,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
