import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import type { NodeFileSystem } from '../NodeFileSystem';

/** The PNG signature and IHDR chunk, which are all that import reads, padded to `byteCount`. */
export function buildPlanBase64(widthPx = 800, heightPx = 600, byteCount = 33) {
  const bytes = Buffer.alloc(byteCount);
  bytes.write('89504e470d0a1a0a0000000d49484452', 'hex');
  bytes.writeUInt32BE(widthPx, 16);
  bytes.writeUInt32BE(heightPx, 20);
  return bytes.toString('base64');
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
