import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { loadConfig } from './src/platform/config';
import { createDeviceServices } from './src/platform/createDeviceServices';

const services = createDeviceServices(loadConfig());

registerRootComponent(() => createElement(App, { services }));
