import { createI18n } from '../../i18n/createI18n';
import { buildTermsTable } from './buildTermsTable';

test('lists a term with its conditions, original words and unconfirmed mark', () => {
  const term = {
    value: {
      kind: 'unitPrice',
      min: 86,
      max: 86,
      unit: 'CNY',
      code: null,
      quantityBreak: 1000,
      taxBasis: 'included',
    },
    product: 'Servo',
    evidence: { language: 'zh', sentence: '好的，含税八十六元。', startIndex: 5, endIndex: 9 },
    isConfirmed: false,
  };

  expect(buildTermsTable([term], createI18n('en').t)[0]).toMatchObject({
    rows: [
      [
        'Unit price · Servo',
        'CNY 86 · from 1,000 units · incl. tax',
        '含税八十六元',
        'Unconfirmed',
      ],
    ],
  });
});
