import { TextDecoder } from '@exodus/bytes/encoding.js';

// jschardet needs a global TextDecoder with the legacy encodings, which Hermes does not have.
Object.assign(globalThis, { TextDecoder });
