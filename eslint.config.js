const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** For each directory in src/, the other directories that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  domain: [],
  platform: ['domain'],
  i18n: ['domain'],
  adapters: ['platform', 'domain'],
  database: ['domain'],
  services: ['database', 'platform', 'i18n', 'domain'],
  ui: [],
  hooks: ['services', 'domain'],
  features: ['domain', 'platform', 'i18n', 'database', 'services', 'ui', 'hooks', 'routes.ts'],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers],
  message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'libraries'}.`,
}));

const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'));
const featureZones = featureNames.map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [featureName, ...featureNames.map((name) => `${name}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

const entryOnlyZones = [
  { target: './src', from: ['./dev', './test', './server'] },
  { target: './src/*.{ts,tsx}', from: './src/adapters/**' },
  { target: './src/!(adapters)/**', from: './modules/**' },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'WebAssembly', 'Worker'].map((name) => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'RegExp', property: 'escape' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Uint8Array', property: 'fromBase64' },
      { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      // React Native's AbortSignal polyfill predates these members.
      { object: 'AbortSignal', allowProperties: [] },
      { property: 'throwIfAborted' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
    {
      object: 'Date',
      property: 'parse',
      message: 'Engines accept different formats; use date-fns.',
    },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
  ],
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['ios', 'android', 'dist', '**/.expo', 'e2e/output', 'bench/output'] },
  expoConfig,
  {
    // By default the import graph expires after 30 seconds, and no-cycle rebuilds it mid-run.
    settings: { 'import/cache': { lifetime: Infinity }, 'import/ignore': ['node_modules'] },
    rules: {
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These rules parse every imported package to repeat checks that TypeScript makes.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...hermesRules,
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...entryOnlyZones] },
      ],
    },
  },
  {
    files: ['src/{domain,services}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|react-native|expo)(-|/|$)', message: 'Use a Platform interface.' },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
