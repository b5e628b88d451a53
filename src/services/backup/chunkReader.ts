import { buf as updateCrc32 } from 'crc-32';

import { assertNotAborted } from '../../domain/pack/forEachInChunks';
import type { ParseOptions } from '../../domain/pack/pack';
import type { ReadableFileHandle } from '../../platform/FileSystem';

const CHUNK_BYTE_COUNT = 1024 * 1024;

export interface ByteRange {
  readonly offset: number;
  readonly byteCount: number;
}

/** Passes `range` to `processChunk` one chunk at a time, and returns its signed CRC-32. */
export type ReadChunks = (
  input: Pick<ReadableFileHandle, 'readBytes'>,
  range: ByteRange,
  processChunk: (chunk: Uint8Array<ArrayBuffer>, offsetInRange: number) => void,
) => Promise<number>;

export function sumByteCounts(items: readonly { readonly byteCount: number }[]): number {
  return items.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Progress is the fraction of `totalByteCount` that all calls of the returned function have read. */
export function createChunkReader(
  totalByteCount: number,
  { signal, onProgress }: ParseOptions = {},
): ReadChunks {
  let readByteCount = 0;
  let reportedByteCount = 0;

  return async (input, range, processChunk) => {
    let checksum = 0;
    for (let offset = 0; offset < range.byteCount; offset += CHUNK_BYTE_COUNT) {
      assertNotAborted(signal);
      const byteCount = Math.min(CHUNK_BYTE_COUNT, range.byteCount - offset);
      const chunk = input.readBytes(range.offset + offset, byteCount);
      if (chunk.length !== byteCount) throw new Error(`Read ${chunk.length} of ${byteCount} bytes`);
      checksum = updateCrc32(chunk, checksum);
      processChunk(chunk, offset);

      readByteCount += byteCount;
      if (readByteCount - reportedByteCount < CHUNK_BYTE_COUNT) continue;
      reportedByteCount = readByteCount;
      onProgress?.(readByteCount / totalByteCount);
      // File handles are synchronous; yielding to the event loop keeps the screen responsive.
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    return checksum;
  };
}
