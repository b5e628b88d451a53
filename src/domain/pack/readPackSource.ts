import { detectTableSettings } from '../table/detectTableSettings';
import type { Table, TableSettings } from '../table/table';
import { assertNotAborted } from './forEachInChunks';
import { BYTES_PER_MEGABYTE, MAX_PACK_MEGABYTES, type Pack, type ParseOptions } from './pack';
import { PackError } from './PackError';

export type PackSource =
  | { readonly kind: 'pack'; readonly pack: Pack }
  | { readonly kind: 'table'; readonly table: Table; readonly settings: TableSettings };

export interface ReadOptions extends ParseOptions {
  /** A WHATWG name that replaces the detected encoding of a text table. */
  readonly encoding?: string;
}

/** Call before reading a file, which is parsed in memory. */
export function assertPackSize(byteCount: number): void {
  if (byteCount > MAX_PACK_MEGABYTES * BYTES_PER_MEGABYTE) throw new PackError('fileTooLarge');
}

/** Returns a validated pack, or a table with its detected settings. Rejects with a PackError. */
export async function readPackSource(
  fileName: string,
  bytes: Uint8Array,
  options: ReadOptions = {},
): Promise<PackSource> {
  const { readFileContent } = await import('./readFileContent');
  const content = await readFileContent(fileName, bytes, options);
  assertNotAborted(options.signal);
  if (!('sheets' in content)) return { kind: 'pack', pack: content };
  const settings = detectTableSettings(content);
  if (content.sheets.every(({ rows }) => rows.length <= settings.headerRowCount)) {
    throw new PackError('noExhibitors');
  }
  return { kind: 'table', table: content, settings };
}
