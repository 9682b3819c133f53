import { App } from '@/app/App';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

import { DevPanel } from './panel/DevPanel';

// Device adapters throw when imported without their native modules, so the import is dynamic.
const DevApp = lazy(async () => {
  const { createServices } =
    Platform.OS === 'web'
      ? await import('./browser/createServices')
      : await import('./createPhoneServices');
  const services = await createServices();
  return {
    default: () => (
      <App services={services}>
        <DevPanel />
      </App>
    ),
  };
});

registerRootComponent(() => <DevApp />);
