import { Appearance } from 'react-native';

import type { Services } from '@/shared/services/services';

import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceFileExchange } from './deviceFileExchange';
import { createDeviceNotifications } from './deviceNotifications';
import { devicePhotoStorage, openDeviceSqlConnection } from './deviceStorage';
import { keychainTokenStorage } from './keychainTokenStorage';
import { createNetworkStatus } from './networkStatus';
import { createStoreBilling } from './storeBilling';

export function createDeviceServices(apiUrl: string): Services {
  return {
    openSqlConnection: openDeviceSqlConnection,
    photos: devicePhotoStorage,
    files: deviceFileExchange,
    tokenStorage: keychainTokenStorage,
    notifications: createDeviceNotifications(),
    billing: createStoreBilling(),
    network: createNetworkStatus(),
    DateTimePicker: DeviceDateTimePicker,
    setSystemTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    api: { baseUrl: apiUrl, fetch },
  };
}
