import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { NodeFileSystem } from '../../test/NodeFileSystem';
import { BrowserFileSystem } from './BrowserFileSystem';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'file-system-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

async function applyWrites(fileSystem, writes) {
  await fileSystem.deletePath('media');
  const handle = fileSystem.openFile('media/clips/clip.wav');
  for (const [offset, bytes] of writes) handle.writeBytes(offset, bytes);
  const bytes = handle.readBytes(4, 500);
  handle.close();
  return { bytes, entries: await fileSystem.listFiles('media') };
}

test('random-access writes give the same content as on a real file', async () => {
  const writeArbitrary = fc.tuple(fc.nat(200), fc.uint8Array({ minLength: 1 }));
  const browserFileSystem = new BrowserFileSystem();
  const nodeFileSystem = new NodeFileSystem(rootDirectory);

  await fc.assert(
    fc.asyncProperty(fc.array(writeArbitrary), async (writes) => {
      expect(await applyWrites(browserFileSystem, writes)).toEqual(
        await applyWrites(nodeFileSystem, writes),
      );
    }),
  );
});
