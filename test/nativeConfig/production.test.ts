import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import brandColors from '@/assets/brandColors.json';

import {
  createTemporaryProject,
  getAndroidSchemes,
  getBlockedPermissions,
  getIosSchemes,
  getMainActivity,
  getMainApplication,
  getPermissionAttributes,
  getRequestedPermissions,
  type NativeConfig,
  readNativeConfig,
  runExpo,
} from './nativeProject';

const SOUND_FILES = ['beep.wav', 'bell.wav', 'chime.wav'];
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_SOURCES = 'ios/DoListTimer';
const IOS_ENTITLEMENTS = `${IOS_SOURCES}/DoListTimer.entitlements`;
const XCODE_PROJECT = 'ios/DoListTimer.xcodeproj/project.pbxproj';

let projectRoot: string;
let config: NativeConfig;

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

beforeAll(() => {
  projectRoot = createTemporaryProject();
  runExpo(projectRoot, ['prebuild', '--no-install']);
  config = readNativeConfig(projectRoot);
});

afterAll(() => {
  rmSync(projectRoot, { recursive: true });
});

test('enables React Compiler', () => {
  expect(config.expo.experiments?.reactCompiler).toBe(true);
});

test('disables the sitemap route', () => {
  expect(config.expo.extra?.router.sitemap).toBe(false);
});

describe('Android', () => {
  test('has the production name', () => {
    expect(config.android.strings.resources.string).toContainEqual({
      $: { name: 'app_name' },
      _: 'Do List Timer',
    });
  });

  test('has the production identifier', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(
      "applicationId 'com.dolisttimer.app'",
    );
  });

  test('registers no development scheme', () => {
    expect(getAndroidSchemes(config)).toEqual(['dolisttimer']);
  });

  test('requests only high-rate sensors, audio settings, exact alarms and vibration', () => {
    expect(getRequestedPermissions(config).sort()).toEqual([
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('limits SCHEDULE_EXACT_ALARM to API level 32', () => {
    expect(getPermissionAttributes(config)).toContainEqual({
      'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
      'android:maxSdkVersion': '32',
    });
  });

  test.each([
    'android.permission.INTERNET',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.ACTIVITY_RECOGNITION',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('blocks %s', (permission) => {
    expect(getBlockedPermissions(config)).toContain(permission);
  });

  test.each(['android.permission.POST_NOTIFICATIONS', 'android.permission.RECEIVE_BOOT_COMPLETED'])(
    'lets expo-notifications merge in %s',
    (permission) => {
      expect(getBlockedPermissions(config)).not.toContain(permission);
    },
  );

  test('declares no background audio service', () => {
    expect(getMainApplication(config)).not.toHaveProperty('service');
  });

  test('disables backup', () => {
    expect(getMainApplication(config).$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes the database from %s', (tagName) => {
    const resourceId = getMainApplication(config).$['android:dataExtractionRules']!;
    const rules = readProjectFile(`${ANDROID_RESOURCES}/${resourceId.replace('@', '')}.xml`);

    const section = rules.slice(rules.indexOf(`<${tagName}>`), rules.indexOf(`</${tagName}>`));

    expect(section).toContain('<exclude domain="database" path="."/>');
  });

  test('raises the database size limit to 1024 MB', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=1024$/m,
    );
  });

  test('supports every orientation', () => {
    expect(getMainActivity(config).$['android:screenOrientation']).toBe('unspecified');
  });

  test('disables right-to-left layout', () => {
    expect(config.android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  test('bundles the notification sounds', () => {
    expect(readdirSync(path.join(projectRoot, ANDROID_RESOURCES, 'raw')).sort()).toEqual(
      SOUND_FILES,
    );
  });

  test.each([
    ['values', brandColors.light.background],
    ['values-night', brandColors.dark.background],
  ])('sets the window background in %s to %s', (directory, expectedColor) => {
    const styles = readProjectFile(`${ANDROID_RESOURCES}/values/styles.xml`);
    const colors = readProjectFile(`${ANDROID_RESOURCES}/${directory}/colors.xml`);

    const [, colorName] = styles.match(/"android:windowBackground">@color\/(\w+)/)!;

    expect(colors).toContain(`<color name="${colorName}">${expectedColor}</color>`);
  });
});

describe('iOS', () => {
  test('has the production name', () => {
    expect(config.ios.infoPlist.CFBundleDisplayName).toBe('Do List Timer');
  });

  test('has the production identifier', () => {
    expect(readProjectFile(XCODE_PROJECT)).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.dolisttimer\.app"?;/,
    );
  });

  test('registers no development scheme', () => {
    expect(getIosSchemes(config)).toEqual(['dolisttimer', 'com.dolisttimer.app']);
  });

  test('has the time-sensitive entitlement', () => {
    expect(readProjectFile(IOS_ENTITLEMENTS)).toMatch(
      /<key>com\.apple\.developer\.usernotifications\.time-sensitive<\/key>\s*<true\/>/,
    );
  });

  test('has no push entitlement', () => {
    expect(readProjectFile(IOS_ENTITLEMENTS)).not.toContain('aps-environment');
  });

  test.each(['NSMicrophoneUsageDescription', 'NSMotionUsageDescription', 'UIBackgroundModes'])(
    'omits %s',
    (key) => {
      expect(config.ios.infoPlist).not.toHaveProperty(key);
    },
  );

  test("has the build phase that removes the development launcher's keys from a release", () => {
    expect(readProjectFile(XCODE_PROJECT)).toContain('Strip Local Network Keys for Release');
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists every orientation in %s',
    (key) => {
      expect(config.ios.infoPlist[key]).toEqual([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationPortraitUpsideDown',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]);
    },
  );

  test('targets iPhone and iPad', () => {
    expect(readProjectFile(XCODE_PROJECT)).toContain('TARGETED_DEVICE_FAMILY = "1,2";');
  });

  test('allows split view', () => {
    expect(config.ios.infoPlist.UIRequiresFullScreen).toBe(false);
  });

  test('follows the system appearance', () => {
    expect(config.ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  // This delegate also sets `AppDelegate.window`, to which react-native-snackbar adds its view.
  test("declares a scene manifest with Expo's scene delegate", () => {
    expect(config.ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
  });

  test('disables shake to edit', () => {
    expect(readProjectFile(`${IOS_SOURCES}/AppDelegate.swift`)).toContain(
      'application.applicationSupportsShakeToEdit = false',
    );
  });

  test.each(SOUND_FILES)('bundles %s', (fileName) => {
    expect(readProjectFile(XCODE_PROJECT)).toContain(`${fileName} in Resources`);
  });

  test('declares no data collection or tracking in the privacy manifest', () => {
    const privacyManifest = readProjectFile(`${IOS_SOURCES}/PrivacyInfo.xcprivacy`);

    expect(privacyManifest).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(privacyManifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });
});
