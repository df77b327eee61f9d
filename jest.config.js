/** Returns the babel-jest transform that matches Metro's for `platform`. */
function createTransform(platform, supportsReactCompiler) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler };
  return ['babel-jest', { presets: ['babel-preset-expo'], caller }];
}

/** Returns the Jest project that runs `testMatch` under the jest-expo preset of `platform`. */
function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      // React Compiler runs on the app's own files, so render counts match the release bundle.
      '^(?!.*node_modules).*\\.tsx?$': createTransform(platform, true),
      '\\.[jt]sx?$': createTransform(platform, false),
    },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Metro uses this entry. In the precompiled one, Babel cannot find the worklets.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.ts'],
  };
}

module.exports = {
  // The first screen test of a run also waits for Babel to transform the app.
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    createProject('android', [
      '<rootDir>/test/**/*.test.tsx',
      '<rootDir>/test/shared/services/*.test.ts',
    ]),
  ],
};
