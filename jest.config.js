// Name prefixes of the packages that publish Flow, JSX or ES modules, which Jest must transform.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@exodus/bytes',
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'burnt',
  'expo',
  'image-dimensions',
  'jsonc-parser',
  'lucide-react-native',
  'marked',
  'pretendard',
  'react-native',
  'standard-navigation',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(ios|android|e2e/output|bench/output)/'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: './test/babel.config.js' }],
    '\\.mjs$': ['babel-jest', { configFile: './test/babel.config.js' }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // The first test that renders a screen also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/src/(adapters|ui)/**'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'react-native',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx', '**/src/(adapters|ui)/**/*.test.ts'],
      resolver: '<rootDir>/test/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/setupReactNative.ts'],
    },
  ],
};
