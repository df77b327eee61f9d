import { unionBy } from 'es-toolkit';
import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

// USE_EXACT_ALARM exists from API level 33. `android.permissions` cannot set `maxSdkVersion`.
const EXACT_ALARM_PERMISSIONS = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  {
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  },
];

/** Declares the permissions without which expo-notifications schedules an inexact alarm. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = unionBy(
      EXACT_ALARM_PERMISSIONS,
      manifest['uses-permission'] ?? [],
      (permission) => permission.$['android:name'],
    );
    return modConfig;
  });

export default withExactAlarms;
