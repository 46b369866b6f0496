import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseConfig } from '../../frontend/app.config';

const config: ExpoConfig = {
  ...baseConfig,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
