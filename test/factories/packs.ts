import { crc32, deflateSync } from 'node:zlib';

import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import type { NodeFileSystem } from '../NodeFileSystem';

function buildPngChunk(type: string, data: Buffer) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A black PNG of one bit a pixel, padded to `byteCount` when that is given. */
export function buildPlanBase64(widthPx = 800, heightPx = 600, byteCount?: number) {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(widthPx, 0);
  header.writeUInt32BE(heightPx, 4);
  header.writeUInt8(1, 8);
  const scanlines = Buffer.alloc((1 + Math.ceil(widthPx / 8)) * heightPx);
  const parts = [
    Buffer.from('89504e470d0a1a0a', 'hex'),
    buildPngChunk('IHDR', header),
    buildPngChunk('IDAT', deflateSync(scanlines)),
    buildPngChunk('IEND', Buffer.alloc(0)),
  ];
  return Buffer.concat(parts, byteCount).toString('base64');
}

export const PACK_SHOW = {
  name: 'Osaka Parts Fair',
  startDate: '2027-05-12',
  endDate: '2027-05-14',
  city: 'Osaka',
};

export function buildPackJson(overrides = {}) {
  const pack = {
    show: PACK_SHOW,
    halls: [{ id: 'h1', name: 'Hall 1', planImageBase64: buildPlanBase64() }],
    exhibitors: [{ name: 'Kita Gears', booth: 'A01', hall: 'h1', x: 10, y: 20 }],
    ...overrides,
  };
  return JSON.stringify(pack, null, 2);
}

/** Makes the next file picker call return a file with `content`. */
export function enqueuePackFile(
  platform: FakePlatform<{ fileSystem: NodeFileSystem }>,
  fileName: string,
  content: Uint8Array | string,
) {
  platform.filePicker.enqueueDocument(platform.fileSystem.createExternalFile(fileName, content));
}
