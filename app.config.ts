import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { firebaseFiles } from './plugins/firebaseFiles';

const APP_ID = 'com.packreel.app';
const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');
const SOUNDS_DIRECTORY = './assets/sounds';

// The `accent` and `background` tokens of src/ui/tokens.ts.
const ACCENT_COLOR = '#FFD23F';
const BACKGROUND_COLORS = { light: '#E9ECE7', dark: '#141715' };

const isDevelopment = process.env.APP_VARIANT === 'development';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

// Expo sets this mode for a release bundle, which would otherwise build and then fail at launch.
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(`a release build needs an HTTPS origin in EXPO_PUBLIC_API_URL, got "${apiUrl}"`);
}

function readPermissionPrompts(language: string): Record<string, string> {
  const filePath = path.join(LOCALES_DIRECTORY, language, 'permissions.json');
  const prompts = JSON.parse(readFileSync(filePath, 'utf8'));
  return {
    NSCameraUsageDescription: prompts.camera,
    NSLocalNetworkUsageDescription: prompts.localNetwork,
  };
}

function getLocalizedPrompts(): ExpoConfig['locales'] {
  const languages = readdirSync(LOCALES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => path.basename(filePath) === 'permissions.json')
    .map((filePath) => path.dirname(filePath));
  return Object.fromEntries(
    languages.map((language) => [
      // iOS identifies Chinese by script.
      language === 'zh' ? 'zh-Hans' : language,
      { ios: readPermissionPrompts(language) },
    ]),
  );
}

const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  './plugins/withFirebaseConfigure.ts',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const config: ExpoConfig = {
  name: 'Packreel',
  slug: 'packreel',
  scheme: 'packreel',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: getLocalizedPrompts(),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...readPermissionPrompts('en'),
      CFBundleAllowMixedLocalizations: true,
      // Android needs no counterpart: only its debug manifest allows cleartext.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles.android,
    // A restored backup would give two phones one device id and one outbox.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // Expo's template and libraries declare these for features that the app doesn't use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-localization',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        sounds: readdirSync(path.join(__dirname, SOUNDS_DIRECTORY)).map(
          (fileName) => `${SOUNDS_DIRECTORY}/${fileName}`,
        ),
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    './plugins/withForegroundService.ts',
    ...(firebaseFiles.android || firebaseFiles.ios ? firebasePlugins : []),
  ],
};

export default config;
