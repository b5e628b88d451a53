import { EMPTY_CONTACT_DETAILS } from '../visit/visitContact';
import { mergeContactDetails } from './mergeContactDetails';

const CHINESE_SIDE = { name: '林伟', title: '销售经理', phones: ['138 0000 1111'] };

function mergeFields(first, second) {
  return mergeContactDetails(
    { ...EMPTY_CONTACT_DETAILS, ...first },
    { ...EMPTY_CONTACT_DETAILS, ...second },
  );
}

test('merges the two sides of a bilingual card', () => {
  const englishSide = { name: 'Lin Wei', title: 'Sales Manager', phones: ['+86 13800001111'] };

  expect(mergeFields(CHINESE_SIDE, englishSide)).toMatchObject({
    name: 'Lin Wei',
    localName: '林伟',
    title: '销售经理 / Sales Manager',
    phones: ['138 0000 1111'],
  });
});

test('matches a name in either word order', () => {
  expect(mergeFields({ name: 'Lin Wei' }, { name: 'Wei LIN', wechatId: 'lw88' })).toMatchObject({
    name: 'Lin Wei',
    wechatId: 'lw88',
  });
});

test.each([
  ['two names share a phone', CHINESE_SIDE, { ...CHINESE_SIDE, name: '王芳' }],
  [
    'two phones share an email address',
    { ...CHINESE_SIDE, emails: ['sales@a.example'] },
    { name: 'Amy Wang', phones: ['139 0000 2222'], emails: ['sales@a.example'] },
  ],
  ['a value would be lost', { name: 'Lin', wechatId: 'a' }, { name: 'Lin', wechatId: 'b' }],
  ['both are empty', {}, {}],
])('returns null when %s', (_, first, second) => {
  expect(mergeFields(first, second)).toBeNull();
});
