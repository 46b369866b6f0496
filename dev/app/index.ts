import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../../frontend/src/App';
import type { Services } from '../../frontend/src/platform/services';
import type * as BrowserModule from './browser/createBrowserServices';
import type * as PhoneModule from './createPhoneServices';

/* eslint-disable @typescript-eslint/no-require-imports -- Each module has import side effects that fail on the other platform, and registration must be synchronous. */
function createServices(): Services {
  return Platform.OS === 'web'
    ? (require('./browser/createBrowserServices') as typeof BrowserModule).createBrowserServices()
    : (require('./createPhoneServices') as typeof PhoneModule).createPhoneServices();
}
/* eslint-enable @typescript-eslint/no-require-imports */

const services = createServices();

registerRootComponent(() => createElement(App, { services }));
