import type { SqlConnection } from '@/shared/database/sqlConnection';
import type { DateTimePickerProps, Services } from '@/shared/services/services';
import { View } from 'react-native';

import { createMemoryNotifications } from '../memoryNotifications';
import { createMemoryTokenStorage } from '../memoryTokenStorage';
import { createMemoryPhotoStorage } from './memoryPhotoStorage';
import { createTestBilling } from './testBilling';

/** A test selects a value with `fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', date)`. */
function TestDateTimePicker(_props: DateTimePickerProps) {
  return <View testID="dateTimePicker" />;
}

/** An API that answers every request with `handleRequest`. */
export function createTestApi(
  handleRequest: (request: Request) => Response | Promise<Response>,
): Services['api'] {
  return { baseUrl: 'https://api.test', fetch: async (input) => handleRequest(new Request(input)) };
}

export const OFFLINE_NETWORK: Services['network'] = {
  isOnline: () => false,
  addListener: () => () => undefined,
};

/** By default the phone is online and the server is unreachable. */
export function createTestServices(connection: SqlConnection): Services {
  return {
    openSqlConnection: async () => connection,
    photos: createMemoryPhotoStorage(),
    files: {
      pickFile: async () => null,
      shareFile: async () => undefined,
      openLocalFile: async (uri) => new Blob([uri]),
      clearTemporaryFiles: async () => undefined,
    },
    tokenStorage: createMemoryTokenStorage(),
    notifications: createMemoryNotifications(),
    billing: createTestBilling(),
    network: { ...OFFLINE_NETWORK, isOnline: () => true },
    DateTimePicker: TestDateTimePicker,
    setSystemTheme: () => undefined,
    api: createTestApi(() => Promise.reject(new TypeError('Network request failed'))),
  };
}
