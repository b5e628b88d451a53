import fc from 'fast-check';

import { buildExhibitor } from '../../../test/factories/entities';
import { INDUSTRY_KEYWORDS } from '../template/industryKeywords';
import { buildSearchIndex, findMatches } from './findMatches';
import { buildSearchKeys } from './searchKeys';

/** Each exhibitor's id is its name. */
function searchFields(fieldSets, request) {
  const entries = fieldSets
    .map((fields) => buildExhibitor({ name: 'Acme', ...fields }))
    .map((exhibitor) => ({ ...exhibitor, ...buildSearchKeys(exhibitor), id: exhibitor.name }));
  const defaults = { query: '', filter: 'all', hallId: null, limit: 50 };
  return findMatches(buildSearchIndex(entries), { ...defaults, ...request });
}

function searchNames(names, query) {
  return searchFields(
    names.map((name) => ({ name })),
    { query },
  ).ids;
}

test.each([
  ['ㅅㅅㅈㅈ', '(주)삼성전자'],
  ['삼성ㅈㅈ', '삼성전자'],
  ['lgㅈㅈ', 'LG전자'],
  ['ㅄㅈㅁ', '부산정밀'],
  ['huichuan', '深圳市汇川技术股份有限公司'],
  ['hui chuan shenzhen', '深圳市汇川技术'],
  ['huichuan', '匯川技術'],
  ['chongqing changan', '重庆长安'],
  ['xiamen', '厦门宏发'],
  ['luyuan', '绿源'],
  ['lvyuan', '绿源'],
  ['모터', '卧龙电机'],
  ['모터', 'マブチモーター'],
  ['motors', '대한모터'],
  ['传感器', 'Acme Sensors'],
  ['서보모터', '恒力伺服电机'],
  ['circuit boards', '深南电路板'],
  ['energy storage', 'Storage for Energy'],
  ['深圳，科技', '深圳市明川科技'],
])('%s matches %s', (query, name) => {
  expect(searchNames([name], query)).toEqual([name]);
});

test.each([
  ['삼성ㅈㅈ', '신세전자'],
  ['xiang', '汇川有限公司'],
  ['모터', '柴油发电机'],
  ['모터', 'Acme Motorcycles'],
  ['motorola', '卧龙电机'],
  ['servo', 'Acme Motors'],
  ['oto', '대한모터'],
])('%s does not match %s', (query, name) => {
  expect(searchNames([name], query)).toEqual([]);
});

test.each([
  ['fields', 'acmechina', { boothCode: '', country: 'China' }],
  ['booths', '110', { boothCode: '101, 102' }],
])('does not match across two %s', (_description, query, fields) => {
  expect(searchFields([fields], { query }).ids).toEqual([]);
});

test.each(['ㅅ', '사', '삼', '삼ㅅ', '삼서', '삼성저', '삼성젅'])(
  'keeps the match while the keyboard composes %s',
  (query) => {
    expect(searchNames(['삼성전자'], query)).toEqual(['삼성전자']);
  },
);

test('reads the last syllable as complete when it has a match', () => {
  expect(searchNames(['기아', '기안'], '기아')).toEqual(['기아']);
});

test('every keyword finds all of its synonyms', () => {
  for (const group of Object.values(INDUSTRY_KEYWORDS).flat()) {
    expect(group.filter((keyword) => searchNames(group, keyword).length < group.length)).toEqual(
      [],
    );
  }
});

test('every name matches itself as a query', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(searchNames([name], name)).toEqual([name]);
    }),
  );
});

test('sorts names regardless of case, accents, punctuation and a leading legal form', () => {
  const expectedNames = ['abb Ltd', 'Abbey', '"Best"', 'Éclair', 'Zeta', '(주)가온', '나래'];

  expect(searchNames([...expectedNames].reverse(), '')).toEqual(expectedNames);
});

test.each([
  ['tek', ['Tektronix', 'Nova Tek', 'Altek']],
  ['huichuan', ['汇川技术', '上海汇川']],
  ['ㅅㅅ', ['㈜삼성', '대한산소']],
])('ranks the matches of %s by name prefix, then word prefix', (query, expectedNames) => {
  expect(searchNames(expectedNames, query)).toEqual(expectedNames);
});

test.each(['B-12', 'A7, B 12', 'B11/B12'])('ranks the exact booth in %s first', (boothCode) => {
  const exhibitors = [
    { name: 'Alpha', boothCode: 'B120' },
    { name: 'Zeta', boothCode },
  ];

  expect(searchFields(exhibitors, { query: 'b12', limit: 1 }).ids).toEqual(['Zeta']);
});

test('lists targets by hall and booth, with unknown locations last', () => {
  const targets = [
    { name: 'F', hallName: 'Hall 2', boothCode: 'A9' },
    { name: 'E', hallName: 'Hall 2', boothCode: 'A-10' },
    { name: 'D', hallName: 'Hall 2', boothCode: '' },
    { name: 'C', hallName: 'Hall 2.1', boothCode: 'A1' },
    { name: 'B', hallName: 'Hall 10', boothCode: 'A1' },
    { name: 'A', hallName: null, boothCode: 'A1' },
  ].map((fields) => ({ ...fields, isTarget: true }));

  expect(searchFields(targets, { filter: 'targets' }).ids).toEqual([...'FEDCBA']);
});

test('lists and counts only the selected hall', () => {
  const exhibitors = [
    { name: 'Alpha', hallId: 'north', isTarget: true },
    { name: 'Beta', hallId: 'south' },
  ];

  expect(searchFields(exhibitors, { hallId: 'south' })).toMatchObject({
    ids: ['Beta'],
    counts: { all: 1, targets: 0, visited: 0, notVisited: 1 },
  });
});
