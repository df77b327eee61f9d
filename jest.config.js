/** Returns the Jest project that runs `testMatch` under the jest-expo preset of `platform`. */
function createProject(platform, testMatch) {
  const babelOptions = {
    presets: ['expo/internal/babel-preset'],
    // Render-count tests need the same memoization as the release bundle.
    caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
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
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    createProject('android', [
      '<rootDir>/test/**/*.test.tsx',
      '<rootDir>/test/shared/services/*.test.ts',
    ]),
  ],
};
