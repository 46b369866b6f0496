import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createBaseConfig } from '../../frontend/app.config';

const config: ExpoConfig = {
  ...createBaseConfig('../../frontend/assets'),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
