import fc from 'fast-check';

import { buildTermDraft, termDraftSchema } from './termDraft';

const PRICE = { kind: 'unitPrice', min: 1, max: 1, unit: 'USD', code: null } as const;

function parseDraft(fields) {
  return termDraftSchema.safeParse({ ...buildTermDraft({ value: PRICE, product: '' }), ...fields });
}

test.each([
  ['1,200', 1200],
  ['1,200.50', 1200.5],
  ['3,5', 3.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['８６０', 860],
])('parses the amount %s', (min, expected) => {
  expect(parseDraft({ min }).data?.value).toMatchObject({ min: expected, max: expected });
});

test.each([
  [{ min: '' }, 'min', 'invalidNumber'],
  [{ min: '-3' }, 'min', 'invalidNumber'],
  [{ min: '1.2.3' }, 'min', 'invalidNumber'],
  [{ min: '5', max: '4' }, 'max', 'invalidRange'],
  [{ quantityBreak: 'many' }, 'quantityBreak', 'invalidNumber'],
  [{ kind: 'deposit', unit: 'percent', min: '130' }, 'min', 'invalidPercent'],
  [{ kind: 'incoterm', code: ' ' }, 'code', 'missingCode'],
])('rejects %j', (fields, field, message) => {
  expect(parseDraft(fields).error?.issues).toMatchObject([{ path: [field], message }]);
});

test('ignores the fields that do not apply to the kind', () => {
  const { data } = parseDraft({
    kind: 'leadTime',
    unit: 'day',
    quantityBreak: 'x',
    taxBasis: 'included',
  });

  expect(data?.value).toEqual({ kind: 'leadTime', min: 1, max: 1, unit: 'day', code: null });
});

test('saving an unchanged draft preserves the value', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), (scaledAmount, quantityBreak) => {
      const amount = scaledAmount / 10_000;
      const content = {
        value: { ...PRICE, min: amount, max: amount, quantityBreak },
        product: 'A',
      };
      expect(termDraftSchema.parse(buildTermDraft(content))).toEqual(content);
    }),
  );
});
