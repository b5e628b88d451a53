import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for real SQLite and real files, which can be slow on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// @exodus/bytes detects Node.js and expects its decoder, which jest-expo replaces with a UTF-8 one.
globalThis.TextDecoder = TextDecoder;
