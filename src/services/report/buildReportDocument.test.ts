import {
  buildClip,
  buildExhibitor,
  buildFollowUp,
  buildShow,
} from '../../../test/factories/entities';
import { buildReportSource, buildTerm, buildVisitRecord } from '../../../test/factories/reports';
import { buildTripReport } from '../../domain/report/tripReport';
import { createI18n } from '../../i18n/createI18n';
import { buildConclusionDraft } from './buildConclusionDraft';
import { buildReportDocument } from './buildReportDocument';
import { buildReportSheets } from './buildReportSheets';
import { buildVisitText } from './buildVisitText';

const i18n = createI18n('en');
const records = [
  buildVisitRecord({
    exhibitor: buildExhibitor({ name: 'Hengli', categories: ['Motors'] }),
    visit: { rating: 5, summary: { text: 'CNY 790.', keyPoints: [{ text: 'Own factory' }] } },
    terms: [buildTerm({ min: 790 }, { isConfirmed: false }), buildTerm({ kind: 'moq', min: 50 })],
    clips: [
      buildClip({ question: { text: { en: 'Price?' } }, transcript: '七百九', translation: '790' }),
      buildClip({ kind: 'memo', transcript: 'Good samples' }),
    ],
    followUps: [buildFollowUp({ dueDate: '2027-03-25' })],
  }),
  buildVisitRecord({
    exhibitor: buildExhibitor({ name: 'Jinhai', categories: ['Motors'] }),
    terms: [buildTerm({ min: 860 })],
  }),
];

function buildReport(source = {}, options = {}) {
  return buildTripReport(buildReportSource({ records, ...source }), options);
}

function listBlocks(source, options) {
  return buildReportDocument(buildReport(source, options), i18n).blocks;
}

function listTableRows(source, options) {
  return listBlocks(source, options).flatMap((block) => block.rows ?? []);
}

function listHeadings(level, source) {
  return listBlocks(source)
    .filter((block) => block.level === level)
    .map(({ text }) => text);
}

function readSheet(sheetName) {
  const [header, ...rows] = buildReportSheets(buildReport(), i18n).find(
    ({ name }) => name === sheetName,
  ).rows;
  return rows.map((row) => Object.fromEntries(header.map((name, index) => [name, row[index]])));
}

describe('buildReportDocument', () => {
  test('numbers all sections in reading order', () => {
    expect(listHeadings(2, { targets: [buildExhibitor()] })).toEqual([
      '1. Overview',
      '2. Conclusion',
      '3. Top-rated companies',
      '4. Visits by day',
      '5. Supplier comparison',
      '6. Companies',
      '7. Follow-ups',
      '8. Targets not visited',
    ]);
  });

  test('omits empty sections without a gap in the numbering', () => {
    const source = { records: [buildVisitRecord()], show: buildShow({ reportConclusion: '' }) };

    expect(listHeadings(2, source)).toEqual(['1. Overview', '2. Visits by day', '3. Companies']);
  });

  test('prints the edited conclusion', () => {
    const show = buildShow({ reportConclusion: 'Order samples from Hengli.' });

    expect(listBlocks({ show })).toContainEqual({ type: 'paragraph', text: show.reportConclusion });
  });

  test('marks best, unconfirmed and unknown values in the comparison', () => {
    expect(listTableRows()).toContainEqual([
      'Hengli',
      'Motors',
      'CNY 790†\n(tax, Incoterm unknown)\n▼ Best price on this basis',
      '50 units',
      'Unknown',
      'Unknown',
      '★★★★★',
    ]);
  });

  test('prints answers only with includesAnswers', () => {
    const expectedRow = ['Price?', '790', '七百九'];

    expect(listTableRows()).not.toContainEqual(expectedRow);
    expect(listTableRows({}, { includesAnswers: true })).toContainEqual(expectedRow);
  });

  test('omits notes that only repeat the key points', () => {
    const visit = {
      notes: 'Own factory',
      summary: { text: '', keyPoints: [{ text: 'Own factory' }] },
    };

    expect(listHeadings(4, { records: [buildVisitRecord({ visit })] })).not.toContain('Notes');
  });

  test('identifies an unnamed quick visit by its start time', () => {
    expect(listHeadings(3, { records: [buildVisitRecord({ exhibitor: null })] })).toEqual([
      'Unnamed company (Mar 16 10:00)',
    ]);
  });
});

describe('buildConclusionDraft', () => {
  test('states the counts, shortlist, best price, unconfirmed terms and follow-ups', () => {
    expect(buildConclusionDraft(buildReport(), i18n).split('\n')).toEqual([
      'Met 2 companies in 1 day',
      'Shortlist for further review: Hengli (5/5)',
      'Lowest price on the same stated terms: Hengli (Motors · CNY 790 · Unconfirmed)',
      'Terms from 1 company are unconfirmed; get a written quotation before ordering',
      '1 follow-up is open (next due Thu, Mar 25, 2027)',
    ]);
  });

  test('omits points that have no data', () => {
    const report = buildReport({ records: [buildVisitRecord()] });

    expect(buildConclusionDraft(report, createI18n('ko'))).toBe('1일간 총 1개 업체 방문 상담');
  });
});

describe('buildReportSheets', () => {
  test('stores comparison amounts as numbers and names the unconfirmed fields', () => {
    expect(readSheet('Comparison')).toMatchObject([
      { Currency: 'CNY', 'Unit price': 790, MOQ: 50, Rating: 5, Unconfirmed: 'Unit price' },
      { 'Unit price': 860, MOQ: 'Unknown', 'Best price': null, Unconfirmed: '' },
    ]);
  });

  test('marks the summary of a visit with unconfirmed terms', () => {
    expect(readSheet('Visits')[0].Summary).toBe('CNY 790. (This visit has unconfirmed terms.)');
  });
});

test('buildVisitText prints every non-empty field of a visit', () => {
  expect(buildVisitText(records[0], i18n).split('\n\n')).toEqual([
    'Hengli\n★★★★★ · A101 · Motors\nTue, Mar 16, 2027 10:00',
    '[Summary]\nCNY 790. (This visit has unconfirmed terms.)',
    '[Terms]\n• Unit price CNY 790 (Unconfirmed)\n• MOQ 50 units',
    '[Key points]\n• Own factory',
    '[Notes]\nVoice memo: Good samples',
    '[Follow-ups]\n☐ Send the drawing (due Thu, Mar 25, 2027)',
  ]);
});
