import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/app/services/createDeviceServices';
import { parseApiUrl } from '@/app/services/parseApiUrl';

const services = createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { services }));
