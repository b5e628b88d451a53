import { EMPTY_CONTACT_FIELDS } from './contact';
import { suggestExhibitors } from './suggestExhibitors';

const EXHIBITORS = [
  ['huaxin', 'Shenzhen Huaxin Precision Co., Ltd.', '深圳市华鑫精密机械有限公司', null],
  ['huaxinMotor', 'Huaxin Motor', null, null],
  ['daehan', '㈜대한모션', null, 'https://www.dhmotion.co.kr/en'],
  ['ruida', 'Ningbo Ruida', null, 'https://nbrd.en.alibaba.com'],
  ['hanbit', '한빛정밀', null, 'blog.naver.com/hanbit'],
  ['generic', 'Shanghai Automation Co., Ltd.', null, 'other.co.kr'],
].map(([id, name, localName, website]) => ({ id, name, localName, website }));

test.each([
  [
    'an equal name, without partial matches',
    { company: 'SHENZHEN HUAXIN PRECISION CO.,LTD' },
    ['huaxin'],
  ],
  ['a short Chinese name', { localCompany: '华鑫精密' }, ['huaxin']],
  ['another spelling of the legal form', { company: '대한모션 주식회사' }, ['daehan']],
  ['the domain of an email address', { emails: ['kim@mail.dhmotion.co.kr'] }, ['daehan']],
  ['a domain that equals a brand', { website: 'www.huaxin.cn' }, ['huaxin', 'huaxinMotor']],
  ['a marketplace storefront', { website: 'nbrd.alibaba.com' }, ['ruida']],
])('matches by %s', (_, fields, expectedIds) => {
  const suggestions = suggestExhibitors({ ...EMPTY_CONTACT_FIELDS, ...fields }, EXHIBITORS);
  expect(suggestions.map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['a mail provider', { emails: ['kim@naver.com'] }],
  ['another storefront on the same marketplace', { website: 'acme.en.alibaba.com' }],
  ['generic words', { company: 'Shenzhen Precision Technology Co., Ltd.' }],
  ['empty fields', {}],
])('suggests nothing for %s', (_, fields) => {
  expect(suggestExhibitors({ ...EMPTY_CONTACT_FIELDS, ...fields }, EXHIBITORS)).toEqual([]);
});
