import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'node-html-parser';

import { MARKUP_TEXTS } from '../../../../test/factories/markupTexts';
import { renderWord } from './renderWord';

async function renderXml(blocks, jpegs = new Map()) {
  const entries = unzipSync(await renderWord({ title: 'Report', language: 'ko', blocks }, jpegs));
  return strFromU8(entries['word/document.xml']);
}

function readTexts(xml) {
  return parse(xml)
    .getElementsByTagName('w:t')
    .map((element) => element.text);
}

const TABLE = { type: 'table', header: ['Company'], rows: [['Hengli']] };

test('keeps markup as text', async () => {
  expect(readTexts(await renderXml([{ type: 'list', items: MARKUP_TEXTS }]))).toEqual(MARKUP_TEXTS);
});

test('removes characters that XML cannot represent', async () => {
  expect(readTexts(await renderXml([{ type: 'paragraph', text: 'a\u0000b\ud800c' }]))).toEqual([
    'abc',
  ]);
});

test('keeps a line break', async () => {
  expect(await renderXml([{ type: 'paragraph', text: 'first\nsecond' }])).toMatch(
    /first.*<w:br\/>.*second/,
  );
});

test('gives a section heading Word’s built-in style', async () => {
  expect(await renderXml([{ type: 'heading', level: 2, text: 'Overview' }])).toContain(
    '<w:pStyle w:val="Heading1"/>',
  );
});

test('repeats only the header row of a table', async () => {
  expect((await renderXml([TABLE])).match(/<w:tblHeader/g)).toHaveLength(1);
});

test('separates adjacent tables', async () => {
  expect(await renderXml([TABLE, TABLE])).toMatch(/<\/w:tbl><w:p>.*<w:tbl>/);
});

test('keeps a photo’s aspect ratio', async () => {
  const images = [{ photo: { id: 'p1', widthPx: 2000, heightPx: 500 }, caption: 'Booth' }];
  const xml = await renderXml(
    [{ type: 'images', images }],
    new Map([['photos/p1.jpg', new Uint8Array([0xff, 0xd8, 0xff])]]),
  );

  const [, width, height] = /<wp:extent cx="(\d+)" cy="(\d+)"/.exec(xml);
  expect(width / height).toBeCloseTo(4, 1);
});
