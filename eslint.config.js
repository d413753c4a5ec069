const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

const DEVICE_MODULES = [
  '@react-native-async-storage/*',
  'expo-audio',
  'expo-battery',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  'expo-sensors',
  'expo-speech-recognition',
  'expo-sqlite',
  'react-native-volume-manager',
];
const FRAMEWORK_MODULES = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', 'zustand'];

/** Directories of app/, top layer first. A directory imports only from its own and lower layers. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'theme'],
  ['stores'],
  ['engine'],
  ['db', 'i18n'],
  ['services'],
  ['domain'],
  ['astronomy'],
];
const FRAMEWORK_FREE_DIRECTORIES = ['engine', 'db', 'services', 'domain', 'astronomy'];

const PRODUCTION_PATTERNS = [
  { regex: '^dev/', message: 'Production code must not import dev/.' },
  { regex: '^\\.\\./', message: 'Import from app/... instead of a parent directory.' },
];
const NATIVE_PATTERNS = [
  { regex: '^app/native/', message: 'Only the entry points import app/native/.' },
  { group: DEVICE_MODULES, message: 'Only app/native/ imports a device module.' },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...PRODUCTION_PATTERNS, ...patterns] }],
    },
  };
}

function createDirectoryPattern(importer, directories) {
  return {
    regex: `^app/(${directories.join('|')})/`,
    message: `app/${importer}/ must not import from ${directories.join(', ')}.`,
  };
}

function createLayerConfig(directory, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const isUiLayer = layerIndex < LAYERS.findIndex((layer) => layer.includes('stores'));
  const bannedDirectories = isUiLayer ? [...higherDirectories, 'engine', 'db'] : higherDirectories;
  const patterns = [...NATIVE_PATTERNS, createDirectoryPattern(directory, bannedDirectories)];
  if (FRAMEWORK_FREE_DIRECTORIES.includes(directory)) {
    patterns.push({
      group: FRAMEWORK_MODULES,
      message: `app/${directory}/ must not import React or Expo.`,
    });
  }
  return restrictImports([`app/${directory}/**`], patterns);
}

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const BROWSER_GLOBALS = ['window', 'document', 'localStorage'];
const MISSING_IN_HERMES = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', '**/.expo', 'app/db/migrations', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^(app|dev)/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These rules parse every imported package, and tsc reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['app/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-empty': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network request.' })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'A phone has no browser globals.' })),
        { name: 'Temporal', message: MISSING_IN_HERMES },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'downloadFileAsync', message: 'The app makes no network request.' },
        { property: 'toSorted', message: MISSING_IN_HERMES },
        ...['Object', 'Map'].map((object) => ({
          object,
          property: 'groupBy',
          message: MISSING_IN_HERMES,
        })),
        ...['PluralRules', 'RelativeTimeFormat', 'DurationFormat', 'ListFormat', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'app/ must not test for the web platform.' },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Visible text goes through i18next.' },
      ],
    },
  },
  { files: ['app/logger.ts'], rules: { 'no-console': 'off' } },
  restrictImports(['index.ts'], []),
  restrictImports(['app/*.{ts,tsx}'], NATIVE_PATTERNS),
  restrictImports(
    ['app/native/**'],
    [createDirectoryPattern('native', ['navigation', 'screens', 'components', 'stores', 'engine'])],
  ),
  LAYERS.flatMap((layer, index) => layer.map((directory) => createLayerConfig(directory, index))),
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  prettierConfig,
]);
