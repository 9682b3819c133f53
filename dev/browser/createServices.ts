import { wrapExpoDatabase } from '@/shared/database/wrapExpoDatabase';
import type { NetworkStatus, Services } from '@/shared/services/services';
import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';
import barcodeDecoder from 'zxing-wasm/reader/zxing_reader.wasm';

import { createFakeBilling } from '../FakeBilling';
import { createMemoryNotifications } from '../memoryNotifications';
import { createMemoryTokenStorage } from '../memoryTokenStorage';
import { getDevUrls } from '../ports';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileExchange } from './browserFileExchange';
import { createBrowserPhotoStorage } from './browserPhotoStorage';
import { matchNativeInputs } from './matchNativeInputs';

const browserNetworkStatus: NetworkStatus = {
  isOnline: () => navigator.onLine,
  addListener(listener) {
    const controller = new AbortController();
    window.addEventListener('online', listener, { signal: controller.signal });
    window.addEventListener('offline', listener, { signal: controller.signal });
    return () => controller.abort();
  },
};

export async function createServices(): Promise<Services> {
  // expo-camera would otherwise download its barcode decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(barcodeDecoder).uri } });
  matchNativeInputs();
  const urls = getDevUrls(window.location.host);
  return {
    openSqlConnection: async () => wrapExpoDatabase(await openDatabaseAsync('journal.db')),
    photos: await createBrowserPhotoStorage(),
    files: browserFileExchange,
    tokenStorage: createMemoryTokenStorage(),
    notifications: createMemoryNotifications(),
    billing: createFakeBilling(urls.mockServer),
    network: browserNetworkStatus,
    DateTimePicker: BrowserDateTimePicker,
    setSystemTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    api: { baseUrl: urls.server, fetch: window.fetch.bind(window) },
  };
}
