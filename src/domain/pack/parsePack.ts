import { buildTablePack } from './buildTablePack';
import type { Pack } from './pack';
import { readPackSource } from './readPackSource';

/** Returns a validated pack, using the detected settings for a table. Rejects with a PackError. */
export async function parsePack(fileName: string, bytes: Uint8Array): Promise<Pack> {
  const source = await readPackSource(fileName, bytes);
  return source.kind === 'pack' ? source.pack : buildTablePack(source.table, source.settings);
}
