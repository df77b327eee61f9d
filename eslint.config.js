const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** For each feature, the other features that it may import. A route joins the rest. */
const FEATURE_DEPENDENCIES = {
  quickAdd: ['tasks', 'timer'],
  tasks: ['timer'],
  settings: ['alerts', 'timer'],
  alerts: ['timer'],
  timer: [],
  drawing: [],
  statistics: [],
};

const ENTRY_FILES = ['index.tsx', 'App.tsx', 'routeContext.ts'];
const LAYERS = ['app', 'features', 'shared'];

const layerZones = [
  { target: [...LAYERS, ...ENTRY_FILES], from: ['dev', 'test'] },
  { target: 'shared', from: ['app', 'features'] },
  { target: 'features', from: 'app' },
  ...Object.entries(FEATURE_DEPENDENCIES).map(([feature, dependencies]) => ({
    target: `features/${feature}`,
    from: 'features',
    except: [feature, ...dependencies],
  })),
];

const HERMES_MESSAGE = 'Hermes does not implement this API, and Jest cannot detect that.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`), ...ENTRY_FILES],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'fetch'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by subpath: Metro bundles every module that the package root exports.',
        })),
      ],
    },
  },
]);
