import { rmSync } from 'node:fs';

import {
  createTemporaryProject,
  getAndroidSchemes,
  getIosSchemes,
  getRequestedPermissions,
  type NativeConfig,
  readNativeConfig,
} from './nativeProject';

let projectRoot: string;

beforeAll(() => {
  projectRoot = createTemporaryProject();
});

afterAll(() => {
  rmSync(projectRoot, { recursive: true });
});

test('rejects an unknown APP_VARIANT', () => {
  expect(() => readNativeConfig(projectRoot, 'dev')).toThrow(
    'Unsupported APP_VARIANT "dev"; expected production or development',
  );
});

describe('APP_VARIANT=development', () => {
  let config: NativeConfig;

  beforeAll(() => {
    config = readNativeConfig(projectRoot, 'development');
  });

  test('has its own name', () => {
    expect(config.ios.infoPlist.CFBundleDisplayName).toBe('Do List Timer Dev');
    expect(config.android.strings.resources.string).toContainEqual({
      $: { name: 'app_name' },
      _: 'Do List Timer Dev',
    });
  });

  test('has its own identifier', () => {
    expect(config.expo.ios?.bundleIdentifier).toBe('com.dolisttimer.app.dev');
    expect(config.expo.android?.package).toBe('com.dolisttimer.app.dev');
  });

  test.each(['dolisttimer-dev', 'exp+do-list-timer'])('registers the scheme %s', (scheme) => {
    expect(getIosSchemes(config)).toContain(scheme);
    expect(getAndroidSchemes(config)).toContain(scheme);
  });

  test('does not register the production scheme', () => {
    expect(getIosSchemes(config)).not.toContain('dolisttimer');
    expect(getAndroidSchemes(config)).not.toContain('dolisttimer');
  });

  test('keeps INTERNET for the connection to Metro', () => {
    expect(getRequestedPermissions(config)).toContain('android.permission.INTERNET');
  });
});
