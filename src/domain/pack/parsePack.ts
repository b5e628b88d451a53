import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import { detect as detectEncoding } from 'chardet';

import type { Pack } from './pack';
import { PackError } from './PackError';
import { parseJsonPack } from './parseJsonPack';
import { parseTablePack } from './parseTablePack';
import { readCsvTable } from './readCsvTable';

const FORMAT_SAMPLE_BYTE_COUNT = 1024;
const BINARY_CONTENT = /^%PDF|\0/;

/** Messengers often drop a file's extension, so the content decides when the name does not. */
function detectFormat(fileName: string, bytes: Uint8Array): 'json' | 'csv' {
  const sample = legacyHookDecode(bytes.subarray(0, FORMAT_SAMPLE_BYTE_COUNT));
  if (BINARY_CONTENT.test(sample)) throw new PackError('unsupportedFormat');
  if (/\.[ct]sv$/i.test(fileName)) return 'csv';
  return /\.json$/i.test(fileName) || /^\s*[{[]/.test(sample) ? 'json' : 'csv';
}

function decodeText(
  bytes: Uint8Array,
  encoding: string | null,
  options?: { stream: boolean },
): string {
  try {
    return new TextDecoder(encoding ?? 'utf-8', { fatal: true }).decode(bytes, options);
  } catch (cause) {
    throw new PackError('unsupportedEncoding', {}, { cause });
  }
}

/** Returns a validated pack, or throws a PackError. */
export function parsePack(fileName: string, bytes: Uint8Array): Pack {
  if (detectFormat(fileName, bytes) === 'json') {
    // With `stream`, a file truncated inside a character fails as JSON, which has a position.
    return parseJsonPack(decodeText(bytes, getBOMEncoding(bytes), { stream: true }));
  }
  return parseTablePack(readCsvTable(decodeText(bytes, detectEncoding(bytes))));
}
