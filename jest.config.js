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

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/(ios|android|e2e/output)/'],
  resolver: '<rootDir>/test/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // The first test that renders a screen also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
