import 'react-native-gesture-handler/jestSetup';

import { closeConfirmation } from '@/shared/ui/ConfirmDialog';
import { hideToast } from '@/shared/ui/Toast';
import { resetRegisteredStores } from '@/shared/utils/storeReset';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  const getRandomBytes = (byteCount: number) => new Uint8Array(crypto.randomBytes(byteCount));
  return {
    randomUUID: crypto.randomUUID,
    getRandomBytes,
    getRandomBytesAsync: async (byteCount: number) => getRandomBytes(byteCount),
  };
});
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'GB', decimalSeparator: '.', digitGroupingSeparator: ',' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));
// FlashList renders no rows until it has measured a non-zero size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasure = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasure(844),
    measureFirstChildLayout: createMeasure(844),
    measureItemLayout: createMeasure(64),
  };
});

setUpReanimated();

let consoleMessages: unknown[][] = [];

beforeEach(async () => {
  resetRegisteredStores();
  await AsyncStorage.clear();
  hideToast();
  closeConfirmation(false);
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...message) => consoleMessages.push(message));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
