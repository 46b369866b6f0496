import Constants from 'expo-constants';

import { loadConfig } from '../../frontend/src/platform/config';
import { createDeviceServices } from '../../frontend/src/platform/createDeviceServices';
import type { Services } from '../../frontend/src/platform/services';
import { getDevApiUrl } from './devApiUrl';
import { FakeBilling } from './fakes/FakeBilling';

/** Builds the real services, with sandbox billing and the development API. */
export function createPhoneServices(): Services {
  const hostUri = Constants.expoConfig?.hostUri;
  if (hostUri === undefined) {
    throw new Error('expoConfig.hostUri is missing; load the app from `npm run dev`');
  }
  const apiUrl = getDevApiUrl(new URL(`http://${hostUri}`).hostname);
  return { ...createDeviceServices({ ...loadConfig(), apiUrl }), billing: new FakeBilling() };
}
