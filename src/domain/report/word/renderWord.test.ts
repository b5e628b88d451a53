import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'node-html-parser';

import { MARKUP_TEXTS } from '../../../../test/factories/markupTexts';
import { renderWord } from './renderWord';

const JPEGS = new Map([
  ['photos/p1.jpg', new Uint8Array([0xff, 0xd8, 0xff, 1])],
  ['photos/p2.jpg', new Uint8Array([0xff, 0xd8, 0xff, 2])],
]);

function buildImageBlock(...photoIds) {
  const photos = photoIds.map((id) => ({ id, widthPx: 2000, heightPx: 500 }));
  return { type: 'images', images: photos.map((photo) => ({ photo, caption: 'Booth' })) };
}

async function renderEntries(blocks) {
  return unzipSync(await renderWord({ title: 'Report', language: 'ko', blocks }, JPEGS));
}

async function renderXml(blocks) {
  return strFromU8((await renderEntries(blocks))['word/document.xml']);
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
  const xml = await renderXml([buildImageBlock('p1')]);

  const [, width, height] = /<wp:extent cx="(\d+)" cy="(\d+)"/.exec(xml);
  expect(width / height).toBeCloseTo(4, 1);
});

test('links each drawing to its own JPEG file', async () => {
  const entries = await renderEntries([buildImageBlock('p2', 'p1')]);

  const relationships = parse(strFromU8(entries['word/_rels/document.xml.rels']));
  const jpegs = [...strFromU8(entries['word/document.xml']).matchAll(/r:embed="(\w+)"/g)]
    .map(([, id]) => relationships.querySelector(`[Id="${id}"]`).getAttribute('Target'))
    .map((target) => entries[`word/${target}`]);
  expect(jpegs).toEqual([JPEGS.get('photos/p2.jpg'), JPEGS.get('photos/p1.jpg')]);
});

test('rejects a photo without a JPEG file', async () => {
  await expect(renderEntries([buildImageBlock('p3')])).rejects.toThrow('photos/p3.jpg');
});
