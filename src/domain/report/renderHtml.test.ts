import fc from 'fast-check';
import { parse } from 'node-html-parser';

import { splitPrintableLines } from './plainText';
import { renderHtml } from './renderHtml';

const MARKUP_FRAGMENTS = [
  ...'\\`*_[]()<>|~#&!-+=:.;"\n\t 1a가直',
  '<script>',
  '&amp;',
  '&#60;',
  '**',
  '---',
  '===',
  '1. ',
  '[x] ',
  '    ',
  'www.a_b.com',
  'a@b.co',
  '\u0000',
];
const markupText = fc
  .array(fc.constantFrom(...MARKUP_FRAGMENTS), { minLength: 1, maxLength: 12 })
  .map((fragments) => fragments.join(''))
  .filter((text) => splitPrintableLines(text).length > 0);

function renderBody(blocks, dataUris = new Map()) {
  return parse(renderHtml({ title: 'Report', language: 'ko', blocks }, dataUris)).querySelector(
    'body',
  );
}

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

test.each([
  ['heading', (text) => ({ type: 'heading', level: 3, text })],
  ['paragraph', (text) => ({ type: 'paragraph', text })],
  ['caption', (text) => ({ type: 'caption', text })],
  ['list', (text) => ({ type: 'list', items: [text] })],
  ['checklist', (text) => ({ type: 'checklist', items: [{ text, isDone: false }] })],
  ['facts', (text) => ({ type: 'facts', items: [{ label: '', value: text }] })],
  ['table', (text) => ({ type: 'table', header: [''], rows: [[text]] })],
])('displays any text in a %s unchanged', (_type, createBlock) => {
  fc.assert(
    fc.property(markupText, (text) => {
      const expected = splitPrintableLines(text).join('');
      expect(removeWhitespace(renderBody([createBlock(text)]).text)).toBe(
        removeWhitespace(expected),
      );
    }),
    { numRuns: 500 },
  );
});

test('does not strike through text between two Korean ranges', () => {
  const body = renderBody([{ type: 'paragraph', text: '납기 4~6주, 수량 10~20개' }]);

  expect(body.querySelector('p').innerHTML).toBe('납기 4~6주, 수량 10~20개');
});

test('keeps a line break inside a table cell', () => {
  const body = renderBody([{ type: 'table', header: ['Notes'], rows: [['first\nsecond']] }]);

  expect(body.querySelector('td').innerHTML).toBe('first<br>second');
});

test('inlines a photo from its data URI', () => {
  const images = [{ photo: { id: 'p1' }, caption: 'Booth' }];
  const body = renderBody(
    [{ type: 'images', images }],
    new Map([['photos/p1.jpg', 'data:image/jpeg;base64,AAAA']]),
  );

  expect(body.querySelector('img').getAttribute('src')).toBe('data:image/jpeg;base64,AAAA');
});

test('groups consecutive headings with the block that they introduce', () => {
  const body = renderBody([
    { type: 'heading', level: 3, text: 'Hengli' },
    { type: 'heading', level: 4, text: 'Notes' },
    { type: 'paragraph', text: 'Quiet' },
    { type: 'heading', level: 3, text: 'Ruida' },
  ]);

  expect(body.querySelectorAll('section').map(({ text }) => removeWhitespace(text))).toEqual([
    'HengliNotesQuiet',
    'Ruida',
  ]);
});

test('tags Chinese text in a Korean document', () => {
  const body = renderBody([{ type: 'paragraph', text: '원문 起订量' }]);

  expect(body.querySelector('[lang="zh-Hans"]').text).toBe('起订量');
});
