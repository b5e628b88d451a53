import { Zip, type ZipInputFile } from 'fflate';

import type { ParseOptions } from '../../domain/pack/pack';
import type { FileSystem, ReadableFileHandle } from '../../platform/FileSystem';
import { createChunkReader, type ReadChunks, sumByteCounts } from './chunkReader';

/** An entry's name and its content, which is a file or an array in memory. */
export type ZipSource = { readonly name: string; readonly byteCount: number } & (
  { readonly path: string } | { readonly bytes: Uint8Array }
);

async function openSource(
  fileSystem: FileSystem,
  source: ZipSource,
): Promise<Omit<ReadableFileHandle, 'getByteCount'>> {
  if ('bytes' in source) {
    return {
      readBytes: (offset, byteCount) => source.bytes.slice(offset, offset + byteCount),
      close: () => undefined,
    };
  }
  // openFile would recreate a file that was deleted after it was listed.
  if (!(await fileSystem.fileExists(source.path))) {
    throw new Error(`Cannot archive ${source.path}: the file does not exist`);
  }
  return fileSystem.openFile(source.path);
}

async function appendEntry(
  fileSystem: FileSystem,
  zip: Zip,
  source: ZipSource,
  readChunks: ReadChunks,
): Promise<void> {
  const { name, byteCount } = source;
  const entry: ZipInputFile = { filename: name, size: byteCount, crc: 0, compression: 0 };
  zip.add(entry);
  const input = await openSource(fileSystem, source);
  try {
    entry.crc = await readChunks(input, { offset: 0, byteCount }, (chunk) =>
      entry.ondata?.(null, chunk, false),
    );
    entry.ondata?.(null, new Uint8Array(), true);
  } finally {
    input.close();
  }
}

/** Streams `sources`, uncompressed, to a new file at `outputPath`. Memory use is one chunk. */
export async function writeZip(
  fileSystem: FileSystem,
  sources: readonly ZipSource[],
  outputPath: string,
  options?: ParseOptions,
): Promise<{ byteCount: number }> {
  const readChunks = createChunkReader(sumByteCounts(sources), options);
  const output = fileSystem.openFile(outputPath);
  try {
    let byteCount = 0;
    const zip = new Zip((error, bytes) => {
      if (error) throw error;
      output.writeBytes(byteCount, bytes);
      byteCount += bytes.length;
    });
    for (const source of sources) await appendEntry(fileSystem, zip, source, readChunks);
    zip.end();
    return { byteCount };
  } finally {
    output.close();
  }
}
