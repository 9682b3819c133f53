import { createDeviceServices } from '@/app/services/createDeviceServices';
import type { Services } from '@/shared/services/services';
import Constants from 'expo-constants';

import { createFakeBilling } from './FakeBilling';
import { getDevUrls } from './ports';

export async function createServices(): Promise<Services> {
  const bundlerAddress = Constants.expoConfig?.hostUri;
  if (!bundlerAddress) throw new Error('expoConfig.hostUri is undefined: load the app from Metro');
  const urls = getDevUrls(bundlerAddress);
  return { ...createDeviceServices(urls.server), billing: createFakeBilling(urls.mockServer) };
}
