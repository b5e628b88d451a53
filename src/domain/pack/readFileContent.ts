import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';

import { readCsvTable } from '../table/readCsvTable';
import type { Table } from '../table/table';
import type { Pack } from './pack';
import { PackError } from './PackError';
import { parseJsonFile } from './parseJsonFile';
import type { ReadOptions } from './readPackSource';

const FORMAT_SAMPLE_BYTE_COUNT = 1024;

/** A zip archive (.xlsx, .ods) and a compound file (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** Does not match a title such as `[2027] Exhibitors`. */
const JSON_START = /^\s*(?:\{|\[\s*[[\]{"])/;
const MARKUP_START = /^\s*<(?:[!?]|html|head|meta|style|body|table)/i;

/** Messengers often drop a file's extension, so the content decides when the name does not. */
function detectFormat(fileName: string, bytes: Uint8Array): 'workbook' | 'json' | 'text' {
  if (
    WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))
  ) {
    return 'workbook';
  }
  const sample = legacyHookDecode(bytes.subarray(0, FORMAT_SAMPLE_BYTE_COUNT));
  if (/\.[ct]sv$/i.test(fileName)) return 'text';
  return /\.json$/i.test(fileName) || JSON_START.test(sample) ? 'json' : 'text';
}

function decodeJsonText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file truncated inside a character fails as JSON, which has a position.
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes, {
      stream: true,
    });
  } catch (cause) {
    throw new PackError('unsupportedEncoding', {}, { cause });
  }
}

async function readWorkbook(content: Uint8Array | string, encoding: string | null): Promise<Table> {
  const { readWorkbookSheets } = await import('../table/readWorkbookSheets');
  return { sheets: readWorkbookSheets(content), encoding };
}

async function readTextTable(bytes: Uint8Array, selectedEncoding?: string): Promise<Table> {
  const { detectEncoding } = await import('../table/detectEncoding');
  const encoding = selectedEncoding ?? detectEncoding(bytes);
  if (!encoding) throw new PackError('unsupportedFormat');
  const text = legacyHookDecode(bytes, encoding);
  // The "Excel download" of many web sites is an HTML table.
  return MARKUP_START.test(text)
    ? readWorkbook(text.trimStart(), encoding)
    : { ...readCsvTable(text), encoding };
}

/** The spreadsheet library and the encoding detector load only for a file that needs them. */
export async function readFileContent(
  fileName: string,
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<Pack | Table> {
  switch (detectFormat(fileName, bytes)) {
    case 'workbook':
      return readWorkbook(bytes, null);
    case 'json':
      return parseJsonFile(decodeJsonText(bytes), options);
    case 'text':
      return readTextTable(bytes, options.encoding);
  }
}
