import { configure } from '@testing-library/react-native';

// Screens wait for real SQLite and real files, which can be slow on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
