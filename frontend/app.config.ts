import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'app.understory.mobile';
const LIGHT_BACKGROUND_COLOR = '#FBF7F0';
const DARK_BACKGROUND_COLOR = '#191512';
const ICON_BACKGROUND_COLOR = '#2B2019';
const ACCENT_COLOR = '#9F4C24';
const FACE_ID_PERMISSION = 'Understory uses Face ID to keep your journal and report private.';

function listPlugins(assetDirectory: string): NonNullable<ExpoConfig['plugins']> {
  return [
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-notifications',
      { icon: `${assetDirectory}/notification-icon.png`, color: ACCENT_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash.png`,
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: {
          image: `${assetDirectory}/splash-dark.png`,
          backgroundColor: DARK_BACKGROUND_COLOR,
        },
      },
    ],
  ];
}

/** Returns the settings that every build shares; assetDirectory is relative to the project root. */
export function createBaseConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Understory',
    slug: 'understory',
    scheme: 'understory',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    primaryColor: ACCENT_COLOR,
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_IDENTIFIER,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
      // The local database holds journal text.
      allowBackup: false,
      // Declared by the template or by a library, and unused. DETECT_SCREEN_CAPTURE must stay:
      // expo-screen-capture registers a callback that requires it when the module loads.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: listPlugins(assetDirectory),
    extra: {},
  };
}

function getApiUrl(): string {
  const apiUrl = String(process.env.UNDERSTORY_API_URL ?? '');
  if (!/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
    throw new Error(
      `UNDERSTORY_API_URL must be an https URL, such as https://api.example.com; got "${apiUrl}"`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

export default function createReleaseConfig(): ExpoConfig {
  const apiUrl = getApiUrl();
  const sentryDsn = String(process.env.UNDERSTORY_SENTRY_DSN ?? '');
  const baseConfig = createBaseConfig('./assets');
  if (!sentryDsn) {
    return { ...baseConfig, extra: { apiUrl } };
  }
  return {
    ...baseConfig,
    // Uploads source maps during a native build; needs SENTRY_ORG, SENTRY_PROJECT and
    // SENTRY_AUTH_TOKEN.
    plugins: [...(baseConfig.plugins ?? []), '@sentry/react-native/expo'],
    extra: { apiUrl, sentryDsn },
  };
}
