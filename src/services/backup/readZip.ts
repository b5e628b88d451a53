import { strFromU8 } from 'fflate';

import { BackupError } from '../../domain/backup/BackupError';
import type { ReadableFileHandle } from '../../platform/FileSystem';
import type { ByteRange, ReadChunks } from './chunkReader';

// fflate reads the central directory only from an archive in memory. Its streaming reader finds
// the end of an entry by scanning for a signature, which uncompressed audio can contain.

// Each record's signature, fixed size and field offsets, from section 4.3 of PKWARE's APPNOTE.
const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30, nameLength: 26, extraLength: 28 };
const CENTRAL_HEADER = {
  signature: 0x02014b50,
  byteCount: 46,
  checksum: 16,
  compressedSize: 20,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const END_RECORD = { signature: 0x06054b50, byteCount: 22, entryCount: 10, directoryOffset: 16 };

export interface ZipEntry extends ByteRange {
  readonly name: string;
  /** A signed CRC-32. */
  readonly checksum: number;
}

function assertIntact(condition: unknown, message: string): asserts condition {
  if (!condition) throw new BackupError('corruptArchive', message);
}

/** Returns null unless a whole record with the layout's signature is at `offset`. */
function readRecord(
  archive: ReadableFileHandle,
  offset: number,
  { signature, byteCount }: { signature: number; byteCount: number },
): DataView | null {
  if (offset < 0 || offset + byteCount > archive.getByteCount()) return null;
  const bytes = archive.readBytes(offset, byteCount);
  const record = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return record.getUint32(0, true) === signature ? record : null;
}

/** `endOffset` follows the header's name and extra field. */
function readHeader(archive: ReadableFileHandle, offset: number, layout: typeof LOCAL_HEADER) {
  const record = readRecord(archive, offset, layout);
  if (!record) return null;
  const nameOffset = offset + layout.byteCount;
  const nameLength = record.getUint16(layout.nameLength, true);
  return {
    record,
    // Valid names are ASCII, and Latin-1 decodes any other bytes without an error.
    name: strFromU8(archive.readBytes(nameOffset, nameLength), true),
    endOffset: nameOffset + nameLength + record.getUint16(layout.extraLength, true),
  };
}

/** Returns null unless the file starts like a zip archive. The rest may be truncated. */
export function readFirstEntryName(archive: ReadableFileHandle): string | null {
  return readHeader(archive, 0, LOCAL_HEADER)?.name ?? null;
}

/** Lists the entries of an archive from writeZip: uncompressed, with no ZIP64 records or comment. */
export function readZipEntries(archive: ReadableFileHandle): ZipEntry[] {
  const endRecordOffset = archive.getByteCount() - END_RECORD.byteCount;
  const endRecord = readRecord(archive, endRecordOffset, END_RECORD);
  assertIntact(endRecord, 'The end of central directory record is missing');

  const entries: ZipEntry[] = [];
  let offset = endRecord.getUint32(END_RECORD.directoryOffset, true);
  while (entries.length < endRecord.getUint16(END_RECORD.entryCount, true)) {
    const header = readHeader(archive, offset, CENTRAL_HEADER);
    assertIntact(header, `No central directory header is at offset ${offset}`);
    const { record, name, endOffset } = header;
    const localHeaderOffset = record.getUint32(CENTRAL_HEADER.localHeaderOffset, true);
    const localHeader = readHeader(archive, localHeaderOffset, LOCAL_HEADER);
    assertIntact(localHeader?.name === name, `Entry ${name} has no matching local header`);
    const byteCount = record.getUint32(CENTRAL_HEADER.compressedSize, true);
    assertIntact(localHeader.endOffset + byteCount <= offset, `Entry ${name} is out of bounds`);

    const checksum = record.getInt32(CENTRAL_HEADER.checksum, true);
    entries.push({ name, offset: localHeader.endOffset, byteCount, checksum });
    offset = endOffset + record.getUint16(CENTRAL_HEADER.commentLength, true);
  }
  assertIntact(offset === endRecordOffset, 'The central directory does not match its entry count');
  const names = new Set(entries.map(({ name }) => name));
  assertIntact(names.size === entries.length, 'Two entries have the same name');
  return entries;
}

/** Streams `entry` to `writeBytes`, then verifies its checksum. */
export async function extractEntry(
  archive: ReadableFileHandle,
  entry: ZipEntry,
  readChunks: ReadChunks,
  writeBytes: (chunk: Uint8Array, offset: number) => void,
): Promise<void> {
  const checksum = await readChunks(archive, entry, writeBytes);
  assertIntact(checksum === entry.checksum, `Entry ${entry.name} fails its CRC-32 check`);
}
