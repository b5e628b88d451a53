import { classifyLabel } from './classifyLabel';

const LABELS = {
  name: [
    'Company Name',
    '公司名称 Company Name',
    '참가업체명',
    '出展社名',
    'Firmenname',
    'Nom de l’exposant',
    'attributes.name',
  ],
  booth: [
    'BOOTH#',
    'stall_no',
    'Hall / Stand',
    '부스 번호',
    '攤位號碼',
    '小間番号',
    'Stand-Nr.',
    'N° de stand',
  ],
  hall: ['hall_no', '전시홀', '展馆', 'ホール', 'Halle', 'stands.hall'],
  country: ['Country/Region', '국가명', '国家/地区', '国・地域', 'Land', 'Pays', 'address.country'],
  categories: [
    'Product Categories',
    '주요 전시품목',
    '主营产品',
    '出展分野',
    'Produktgruppen',
    'Secteur d’activité',
  ],
  website: ['Company website', '홈페이지', '公司网址', 'ＵＲＬ', 'Webseite', 'Site web'],
};

describe.each(Object.entries(LABELS))('%s', (field, labels) => {
  test.each(labels)('recognizes %s', (label) => {
    expect(classifyLabel(label)?.field).toBe(field);
  });
});

test.each([
  'Contact Name',
  'exhibitor_id',
  'Exhibitor No.',
  'Company Profile',
  '展位面积',
  '담당자명',
  '',
])('does not recognize %j', (label) => {
  expect(classifyLabel(label)).toBeNull();
});
