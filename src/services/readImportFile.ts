import { buildTablePack } from '../domain/pack/buildTablePack';
import type { Pack, ParseOptions } from '../domain/pack/pack';
import { PackError } from '../domain/pack/PackError';
import { assertPackSize, type ReadOptions, readPackSource } from '../domain/pack/readPackSource';
import { scaleProgress } from '../domain/pack/scaleProgress';
import type { Table, TableSettings } from '../domain/table/table';
import type { ExternalFile } from '../platform/FileSystem';
import type { Services } from './Services';

/** A table whose settings the user can still correct. */
export interface TableDraft {
  readonly kind: 'table';
  readonly table: Table;
  readonly settings: TableSettings;
  /** The pack that `settings` give, or the reason that they give none. */
  readonly result: Pack | PackError;
}

export async function buildTableDraft(
  table: Table,
  settings: TableSettings,
  options: ParseOptions,
): Promise<TableDraft> {
  const result = await buildTablePack(table, settings, options).catch((error: unknown) => {
    if (error instanceof PackError) return error;
    throw error;
  });
  return { kind: 'table', table, settings, result };
}

/** Reads and validates `file` without writing anything. Unreadable content rejects with PackError. */
export async function readImportFile(
  { platform }: Pick<Services, 'platform'>,
  file: ExternalFile,
  { encoding, ...options }: ReadOptions = {},
): Promise<TableDraft | { readonly kind: 'pack'; readonly pack: Pack }> {
  assertPackSize(file.byteCount);
  const bytes = await platform.fileSystem.readExternalFile(file.uri);
  const source = await readPackSource(file.name, bytes, {
    ...scaleProgress(options, 0, 0.5),
    encoding,
  });
  if (source.kind === 'pack') return source;
  return buildTableDraft(source.table, source.settings, scaleProgress(options, 0.5, 1));
}
