import fc from 'fast-check';

import { CHINESE_CARDS } from '../../../test/cards/chineseCards';
import { ENGLISH_CARDS } from '../../../test/cards/englishCards';
import { JAPANESE_CARDS } from '../../../test/cards/japaneseCards';
import { KOREAN_CARDS } from '../../../test/cards/koreanCards';
import { layOutCard } from '../../../test/cards/layOutCard';
import { EMPTY_CONTACT_FIELDS } from './contact';
import { parseBusinessCard } from './parseBusinessCard';

const parseLayout = (layout) => parseBusinessCard(layOutCard(layout));

describe.each([
  ['Chinese', CHINESE_CARDS],
  ['Japanese', JAPANESE_CARDS],
  ['Korean', KOREAN_CARDS],
  ['English', ENGLISH_CARDS],
])('%s cards', (_, cards) => {
  test.each(cards)('reads a card with $description', ({ layout, expected }) => {
    expect(parseLayout(layout)).toEqual({ ...EMPTY_CONTACT_FIELDS, ...expected });
  });

  test('ignores the order of the recognized lines', () => {
    for (const { layout } of cards) {
      expect(parseBusinessCard(layOutCard(layout).reverse())).toEqual(parseLayout(layout));
    }
  });
});

test.each([
  'Fax: 021-5888 1234 / 5888 1235',
  '(F) 02-555-1234',
  '+1 212 555 0100 (fax)',
  'Fax No. 03-1234-5678',
  'FAX03-1234-5678',
  '传真(Fax)：0755-23456782',
  '传真电话：0755-23456782',
  '팩스번호 02-555-1234',
  'Office Fax: 212 555 0100',
  'eFax 212 555 0100',
  '〒144-0052',
  '2027.03.05-08',
  '134-81-56789',
  'Registered in England and Wales No. 07123456',
  'Company No. 07123456',
  'Company number: 07123456',
  'ACN 004 123 456',
  'KvK 34123456',
])('finds no phone in "%s"', (text) => {
  expect(parseLayout(text).phones).toEqual([]);
});

test.each([
  ['Company No. 07123456 Tel: 020 7946 0100', '020 7946 0100'],
  ['Registered in England +44 20 7946 0100', '+44 20 7946 0100'],
])('reads the phone beside the registration in "%s"', (text, expected) => {
  expect(parseLayout(text).phones).toEqual([expected]);
});

test.each([
  ['微信 WeChat: lily_2020', 'lily_2020'],
  ['WeChat/Skype: tomzhang88', 'tomzhang88'],
  ['WeChat: m_zhang88', 'm_zhang88'],
  ['微信：wxid_8k2m1', 'wxid_8k2m1'],
  ['WhatsApp/WeChat: 138-0013-8000', '13800138000'],
  ['13800138000 (WeChat)', '13800138000'],
  ['Scan to add WeChat', ''],
  ['WeChat Official Account', ''],
])('reads the WeChat ID of "%s" as "%s"', (text, expected) => {
  expect(parseLayout(text).wechatId).toBe(expected);
});

test.each([
  ['김민수 과장', '김민수', '과장'],
  ['김민수과장', '김민수', '과장'],
  ['최 영 호 | 부 장', '최영호', '부장'],
  ['刘洋（总经理）', '刘洋', '总经理'],
  ['副总经理：赵敏', '赵敏', '副总经理'],
  ['代表取締役社長 小鳥遊 誠', '小鳥遊 誠', '代表取締役社長'],
  ['Jane Doe Senior Sales Manager', 'Jane Doe', 'Senior Sales Manager'],
  ['Jane Doe | Founder / CEO', 'Jane Doe', 'Founder / CEO'],
  ['Kim In Ho - Team Leader', 'Kim In Ho', 'Team Leader'],
  ['Regional Sales Manager', '', 'Regional Sales Manager'],
  ['高级工程师', '', '高级工程师'],
  ['전무이사', '', '전무이사'],
])('separates the name and the title in "%s"', (text, name, title) => {
  expect(parseLayout(text)).toMatchObject({ name, title });
});

test('returns empty fields when no text was recognized', () => {
  expect(parseBusinessCard([])).toEqual(EMPTY_CONTACT_FIELDS);
});

test('returns empty fields for text that is not a card', () => {
  expect(parseLayout('Servo Motor\nRated torque 2.4 Nm\n3000 rpm')).toEqual(EMPTY_CONTACT_FIELDS);
});

test('returns every field for arbitrary text and boxes', () => {
  const coordinate = fc.nat(300);
  const line = fc.record({
    text: fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('Fax', '王', '株式会社', '™')),
    box: fc.record({ x: coordinate, y: coordinate, width: coordinate, height: coordinate }),
  });
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      expect(Object.keys(parseBusinessCard(lines))).toEqual(Object.keys(EMPTY_CONTACT_FIELDS));
    }),
  );
});
