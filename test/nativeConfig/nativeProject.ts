import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const EXPO_CLI_PATH = path.join(REPOSITORY_ROOT, 'node_modules/expo/bin/cli');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

export interface NativeConfig {
  expo: ExpoConfig;
  ios: { infoPlist: InfoPlist };
  android: {
    manifest: AndroidManifest;
    strings: AndroidConfig.Resources.ResourceXML;
  };
}

/** Copies the inputs of `expo prebuild` to a new temporary directory and returns its path. */
export function createTemporaryProject() {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'do-list-timer-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
    'junction',
  );
  return projectRoot;
}

/** Runs Expo CLI offline and returns its stdout. Omitting `variant` leaves APP_VARIANT unset. */
export function runExpo(projectRoot: string, args: string[], variant?: string) {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectRoot,
    env: { ...process.env, APP_VARIANT: variant, CI: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns the app config and the parsed native files, with every config plugin applied. */
export function readNativeConfig(projectRoot: string, variant?: string): NativeConfig {
  const output = runExpo(projectRoot, ['config', '--type', 'introspect', '--json'], variant);
  const expo = JSON.parse(output);
  return { expo, ...expo._internal.modResults };
}

export function getPermissionAttributes({ android }: NativeConfig) {
  return android.manifest.manifest['uses-permission']!.map((permission) => permission.$);
}

export function getRequestedPermissions(config: NativeConfig) {
  return getPermissionAttributes(config)
    .filter((attributes) => attributes['tools:node'] !== 'remove')
    .map((attributes) => attributes['android:name']);
}

/** Returns the permissions that Gradle removes even when a library's manifest declares them. */
export function getBlockedPermissions(config: NativeConfig) {
  return getPermissionAttributes(config)
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
}

export function getMainApplication({ android }: NativeConfig) {
  return android.manifest.manifest.application![0]!;
}

export function getMainActivity(config: NativeConfig) {
  return getMainApplication(config).activity![0]!;
}

export function getAndroidSchemes(config: NativeConfig) {
  const intentFilters = getMainActivity(config)['intent-filter']!;
  return intentFilters.flatMap(({ data = [] }) => data).map((data) => data.$['android:scheme']);
}

export function getIosSchemes({ ios }: NativeConfig) {
  return ios.infoPlist.CFBundleURLTypes!.flatMap((urlType) => urlType.CFBundleURLSchemes);
}
