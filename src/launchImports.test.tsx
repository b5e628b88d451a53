const DEFERRED_LIBRARIES = [
  '@e965/xlsx',
  '@exodus/bytes/encoding.js',
  'docx',
  'jschardet',
  'libphonenumber-js',
  'marked',
  'papaparse',
  'pinyin-pro',
  'vcf',
  'write-excel-file/universal-single-thread',
];

const loadedLibraries = [];
for (const library of DEFERRED_LIBRARIES) {
  jest.doMock(library, () => {
    loadedLibraries.push(library);
    return jest.requireActual(library);
  });
}
// An import statement would load these modules before the libraries are instrumented.
const { renderApp } = require('../test/renderApp');
const { transliterateText } = require('./domain/search/transliterate');

test('loads a deferred library on first use, not at launch', async () => {
  await renderApp();
  expect(loadedLibraries).toEqual([]);

  transliterateText('汇川');

  expect(loadedLibraries).toEqual(['pinyin-pro']);
});
