import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'fr.adret.app';
const PAGE_COLOR = '#0C1F3F';

const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
// Passkeys are bound to the server's host, which serves both .well-known files.
const passkeyDomain = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;

const config: ExpoConfig = {
  name: 'Adret',
  slug: 'adret',
  scheme: 'adret',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The cache holds households' names and incomes.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PAGE_COLOR,
    },
    // Libraries and the template declare these, and Adret uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-font',
    '@config-plugins/react-native-pdf',
    ['./plugins/withAsyncStorageSize', { sizeMb: 500 }],
    // This plugin uploads source maps during a release build, and fails without a token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
