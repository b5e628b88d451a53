import fc from 'fast-check';

import { buildExhibitor } from '../../../test/factories/entities';
import { buildReportSource, buildTerm, buildVisitRecord } from '../../../test/factories/reports';
import { getBuiltInTemplate } from '../template/builtInTemplates';
import { buildComparison } from './comparison';
import { sortComparisonRows } from './comparisonSort';
import { buildTripReport } from './tripReport';

function buildOffer(id, terms, { categories = ['Motors'], ...visit } = {}) {
  return buildVisitRecord({ exhibitor: buildExhibitor({ id, categories }), terms, visit });
}

function buildPrice(min, { product = '', ...value } = {}) {
  return buildTerm({ min, ...value }, { product });
}

function buildIncoterm(code) {
  return buildTerm({ kind: 'incoterm', code });
}

function buildGroups(...records) {
  return buildComparison(buildTripReport(buildReportSource({ records })).companies);
}

function listRows(...records) {
  return buildGroups(...records).flatMap(({ rows }) => rows);
}

function listCompanyIds(rows) {
  return rows.map(({ company }) => company.id);
}

function listBestIds(...records) {
  return listCompanyIds(
    listRows(...records).filter(({ prices }) => prices.some(({ isBest }) => isBest)),
  );
}

describe('rows', () => {
  test('are grouped by the template, or else by the categories', () => {
    const groups = buildGroups(
      buildOffer('a', [buildPrice(1)]),
      buildOffer('b', [buildPrice(1)], { template: getBuiltInTemplate('robots') }),
    );

    expect(groups.map(({ industry, rows }) => [industry, ...listCompanyIds(rows)])).toEqual([
      ['robots', 'b'],
      ['motors', 'a'],
    ]);
  });

  test('include a company without terms only when it is rated', () => {
    const rows = listRows(
      buildOffer('a', [buildPrice(1)]),
      buildOffer('b', [], { rating: 4 }),
      buildOffer('c', []),
    );

    expect(listCompanyIds(rows)).toEqual(['b', 'a']);
  });

  test('take each kind from the latest visit that states it, and the Incoterm from the price visit', () => {
    const first = buildOffer(
      'a',
      [buildPrice(9), buildIncoterm('FOB'), buildTerm({ kind: 'moq', min: 50 })],
      { startedAt: 1 },
    );
    const second = buildOffer('a', [buildPrice(8)], { startedAt: 2 });

    expect(listRows(first, second, buildOffer('a', [], { startedAt: 3 }))).toMatchObject([
      {
        visitId: second.visit.id,
        prices: [{ term: { value: { min: 8 } } }],
        moqs: [{ value: { min: 50 } }],
        incoterms: [],
      },
    ]);
  });

  test('are split by product and share terms that name no product', () => {
    const moq = buildTerm({ kind: 'moq', min: 50 });
    const offer = buildOffer('a', [
      buildPrice(9, { product: 'Servo' }),
      buildPrice(3, { product: 'Stepper' }),
      moq,
    ]);

    expect(listRows(offer)).toMatchObject([
      { product: 'Servo', moqs: [{ id: moq.id }] },
      { product: 'Stepper', moqs: [{ id: moq.id }] },
    ]);
  });
});

describe('best price', () => {
  test.each([
    ['no product is named', {}, {}],
    ['one product is named', { product: 'Servo' }, {}],
    ['product names differ only in case and spacing', { product: '400 W' }, { product: '400w' }],
    ['a range is entirely lower', { max: 8.5 }, {}],
  ])('is marked when %s', (_, first, second) => {
    expect(
      listBestIds(
        buildOffer('a', [buildPrice(8, first)]),
        buildOffer('b', [buildPrice(9, second)]),
      ),
    ).toEqual(['a']);
  });

  test.each([
    ['currencies differ', [buildPrice(8, { unit: 'USD' })], [buildPrice(9)]],
    ['currencies are unknown', [buildPrice(8, { unit: null })], [buildPrice(9, { unit: null })]],
    [
      'order units differ',
      [buildPrice(8), buildTerm({ kind: 'moq', min: 5, unit: 'kilogram' })],
      [buildPrice(9)],
    ],
    [
      'quantity breaks differ',
      [buildPrice(8, { quantityBreak: 1000 })],
      [buildPrice(9, { quantityBreak: 100 })],
    ],
    ['only one states a tax basis', [buildPrice(8, { taxBasis: 'excluded' })], [buildPrice(9)]],
    [
      'Incoterms differ',
      [buildPrice(8), buildIncoterm('EXW')],
      [buildPrice(9), buildIncoterm('FOB')],
    ],
    [
      'the Incoterm is ambiguous',
      [buildPrice(8), buildIncoterm('FOB'), buildIncoterm('EXW')],
      [buildPrice(9), buildIncoterm('FOB')],
    ],
    [
      'products differ',
      [buildPrice(8, { product: '1.5 kW' })],
      [buildPrice(9, { product: '15 kW' })],
    ],
    ['ranges overlap', [buildPrice(8, { max: 10 })], [buildPrice(9, { max: 11 })]],
    ['prices are equal', [buildPrice(8)], [buildPrice(8)]],
    ['only one company states prices', [buildPrice(8), buildPrice(9)], []],
  ])('is not marked when %s', (_, firstTerms, secondTerms) => {
    expect(listBestIds(buildOffer('a', firstTerms), buildOffer('b', secondTerms))).toEqual([]);
  });

  test('is not marked for unnamed products in the general industry', () => {
    const offers = [8, 9].map((min) => buildOffer(`${min}`, [buildPrice(min)], { categories: [] }));

    expect(listBestIds(...offers)).toEqual([]);
  });

  test('is not marked for unnamed products of different categories in one industry', () => {
    const stepperOffer = buildOffer('a', [buildPrice(8)], { categories: ['Stepper motors'] });
    const servoOffer = buildOffer('b', [buildPrice(90)], { categories: ['Servo motors'] });

    expect(listBestIds(stepperOffer, servoOffer)).toEqual([]);
  });

  test('is the minimum of any distinct prices on one basis', () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(999), { minLength: 2, maxLength: 6 }), (amounts) => {
        const offers = amounts.map((min) => buildOffer(`${min}`, [buildPrice(min)]));

        expect(listBestIds(...offers)).toEqual([`${Math.min(...amounts)}`]);
      }),
    );
  });
});

describe('sortComparisonRows', () => {
  test.each([
    [false, ['cheap', 'expensive', 'usd', 'unknown']],
    [true, ['expensive', 'cheap', 'usd', 'unknown']],
  ])('sorts prices within a currency, unknown last (isReversed: %s)', (isReversed, expectedIds) => {
    const rows = listRows(
      buildOffer('unknown', [], { rating: 5 }),
      buildOffer('expensive', [buildPrice(900)]),
      buildOffer('usd', [buildPrice(120, { unit: 'USD' })]),
      buildOffer('cheap', [buildPrice(80)]),
    );

    expect(listCompanyIds(sortComparisonRows(rows, 'price', isReversed))).toEqual(expectedIds);
  });

  test('compares lead times in calendar days', () => {
    const offers = Object.entries({ businessDay: 20, week: 3, day: 25 }).map(([unit, min]) =>
      buildOffer(unit, [buildTerm({ kind: 'leadTime', min, unit })]),
    );

    expect(listCompanyIds(sortComparisonRows(listRows(...offers), 'leadTime'))).toEqual([
      'week',
      'day',
      'businessDay',
    ]);
  });
});
