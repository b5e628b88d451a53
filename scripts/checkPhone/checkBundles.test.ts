import { checkBundleSources } from './checkBundles';

const PHONE_SOURCES = ['/index.ts', '/src/adapters/createPhonePlatform.ts'];

test('accepts a dependency that has its own dev directory', () => {
  expect(checkBundleSources([...PHONE_SOURCES, '/node_modules/library/dev/index.js'])).toEqual([]);
});

test.each(['/dev/fakes/FakeClock.ts', '/examples/pack.json', '/test/factories/show.ts'])(
  'rejects a bundle that contains %s',
  (sourcePath) => {
    expect(checkBundleSources([...PHONE_SOURCES, sourcePath])).toEqual([
      `bundle contains development code ${sourcePath}`,
    ]);
  },
);

test('rejects a bundle without the phone adapters', () => {
  expect(checkBundleSources(['/index.ts'])).toEqual([expect.stringContaining('bundle lacks')]);
});
