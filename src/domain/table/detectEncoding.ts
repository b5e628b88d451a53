import './installTextDecoder';

import { chardet } from 'jschardet';

/** The encodings that the detector may report, each with its WHATWG name. */
const WHATWG_NAMES: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16le',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp949: 'euc-kr',
  gb18030: 'gb18030',
  big5hkscs: 'big5',
  cp932: 'shift_jis',
  euc_jis_2004: 'euc-jp',
  cp1252: 'windows-1252',
};

/** Returns a WHATWG encoding name, or undefined for binary content. */
export function detectEncoding(bytes: Uint8Array): string | undefined {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: Object.keys(WHATWG_NAMES),
    compatNames: false,
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  return encoding === null ? undefined : WHATWG_NAMES[encoding];
}
