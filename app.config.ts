import type { ExpoConfig } from 'expo/config';

import brandColors from './assets/brandColors.json';
import packageJson from './package.json';

interface Variant {
  name: string;
  identifier: string;
  scheme: string;
  usesDevelopmentServer: boolean;
}

const VARIANTS: Record<string, Variant> = {
  production: {
    name: 'Do List Timer',
    identifier: 'com.dolisttimer.app',
    scheme: 'dolisttimer',
    usesDevelopmentServer: false,
  },
  development: {
    name: 'Do List Timer Dev',
    identifier: 'com.dolisttimer.app.dev',
    scheme: 'dolisttimer-dev',
    usesDevelopmentServer: true,
  },
};

/** Required only by the connection to Metro and by React Native's debug overlay. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** Gradle merges these in from library manifests, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  // expo-file-system
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-sensors
  'android.permission.ACTIVITY_RECOGNITION',
  // firebase-messaging, through expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  // installreferrer, through expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function getVariant(variantName: string): Variant {
  const variant = VARIANTS[variantName];
  if (!variant) {
    const expectedNames = Object.keys(VARIANTS).join(' or ');
    throw new Error(`Unsupported APP_VARIANT "${variantName}"; expected ${expectedNames}`);
  }
  return variant;
}

const { name, identifier, scheme, usesDevelopmentServer } = getVariant(
  process.env.APP_VARIANT ?? 'production',
);

const config: ExpoConfig = {
  name,
  // The development build's launch URL derives from the slug, so dev/app.json has the same one.
  slug: 'do-list-timer',
  version: packageJson.version,
  scheme,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: brandColors.light.accent,
  icon: './assets/images/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: identifier,
    buildNumber: '1',
    supportsTablet: true,
    requireFullScreen: false,
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/iconDark.png',
      tinted: './assets/images/iconTinted.png',
    },
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // `pod install` appends the required-reason APIs that the libraries declare.
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: identifier,
    versionCode: 1,
    allowBackup: false,
    backgroundColor: brandColors.light.background,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptiveIconForeground.png',
      monochromeImage: './assets/images/adaptiveIconMonochrome.png',
      backgroundColor: brandColors.light.accent,
    },
    permissions: [
      // Without it, expo-sensors samples every 200 ms on Android 12+, too slowly to detect a shake.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: usesDevelopmentServer
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
  },
  plugins: [
    // Mods run in reverse order, so this entry must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    './plugins/withoutShakeToEdit',
    './plugins/withoutDataExtraction',
    './plugins/withExactAlarms',
    ['./plugins/withAsyncStorageSize', { megabytes: 1024 }],
    ['./plugins/withDarkWindowBackground', { color: brandColors.dark.background }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // An app built with Xcode 27 crashes at launch without a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: usesDevelopmentServer }],
    // The interface is English only; Android would mirror it under a right-to-left system locale.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notificationIcon.png',
        color: brandColors.light.accent,
        sounds: [
          './assets/sounds/bell.wav',
          './assets/sounds/chime.wav',
          './assets/sounds/beep.wav',
        ],
      },
    ],
    ['expo-router', { sitemap: false }],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: brandColors.light.background,
        dark: {
          image: './assets/images/splashDark.png',
          backgroundColor: brandColors.dark.background,
        },
      },
    ],
  ],
};

export default config;
