import fc from 'fast-check';

import { SUPPLIER_ANSWERS } from '../../../dev/fakes/supplierAnswers';
import { buildClip } from '../../../test/factories/entities';
import { extractSummary } from './extractSummary';

const PRICE_QUESTION = {
  id: 'price',
  text: { en: 'What is the unit price?' },
  termKinds: ['unitPrice'],
};

function summarizeClips(clips, { notes = '', language = 'en' } = {}) {
  const summary = extractSummary({
    clips: clips.map((clip) => buildClip(clip)),
    notes,
    language,
    generatedAt: 0,
    utcOffsetMinutes: 0,
  });
  const getTexts = (items) => items.map(({ text }) => text);
  return {
    ...summary,
    keyPoints: getTexts(summary.keyPoints),
    followUps: getTexts(summary.followUps),
  };
}

function summarizeSupplierAnswers(language) {
  const clips = Object.values(SUPPLIER_ANSWERS).map((answer) => ({
    transcript: answer.zh,
    translation: answer[language],
  }));
  return summarizeClips(clips, { language });
}

test('selects the commercial terms of an English translation', () => {
  expect(summarizeSupplierAnswers('en')).toMatchObject({
    introduction: 'Makes servo motors from 400 W to 2 kW.',
    keyPoints: [
      'The unit price of the 750 W model is 850 yuan including tax.',
      'The minimum order is 50 units.',
      'Samples ship in 7 days.',
      'The lead time for production is 4 weeks after the deposit.',
      'This model has CE and UL certification.',
    ],
    followUps: ['Receive a quotation'],
  });
});

test('selects the commercial terms of a Korean translation', () => {
  expect(summarizeSupplierAnswers('ko')).toMatchObject({
    introduction: '400W부터 2kW까지의 서보 모터를 주로 생산합니다.',
    keyPoints: ['850위안', '50대', '7일', '4주', '인증'].map((term) =>
      expect.stringContaining(term),
    ),
    followUps: ['견적서 받기'],
  });
});

test('does not let a long price list displace the lead time', () => {
  const priceList = [1, 2, 3, 4, 5, 6]
    .map((model) => `Model ${model} is ${model}00 yuan.`)
    .join(' ');
  const { keyPoints } = summarizeClips([
    { translation: `${priceList} The lead time is four weeks.` },
  ]);
  expect(keyPoints).toContain('The lead time is four weeks.');
});

test('prefixes a bare answer with its question', () => {
  const { remark } = summarizeClips([
    { question: PRICE_QUESTION, translation: 'Well. About 860.' },
  ]);
  expect(remark).toBe('“What is the unit price? About 860.”');
});

test('reports nothing for a question that has no answer', () => {
  const summary = summarizeClips([
    { question: PRICE_QUESTION },
    { translation: 'What is the lead time?' },
  ]);
  expect(summary).toMatchObject({ remark: null, keyPoints: [] });
});

test('omits small talk and repeated sentences', () => {
  const clips = [
    { translation: 'Hello, welcome to our booth today. We make motors. OK. The MOQ is 50.' },
  ];
  expect(summarizeClips(clips, { notes: 'the MOQ is 50' }).keyPoints).toEqual(['The MOQ is 50.']);
});

test('uses the transcript when it is in the interface language', () => {
  const { remark } = summarizeClips([{ sourceLanguage: 'en', transcript: 'The MOQ is 50.' }]);
  expect(remark).toBe('“The MOQ is 50.”');
});

test('omits a Chinese transcript that has no translation', () => {
  expect(summarizeClips([{ transcript: '起订量是50台。' }])).toMatchObject({
    remark: null,
    keyPoints: [],
  });
});

test('takes a remark, key points and follow-ups from notes', () => {
  expect(
    summarizeClips([], { notes: 'Solid demo\nSmall team\nAsk for the CAD files' }),
  ).toMatchObject({
    remark: 'Solid demo.',
    keyPoints: ['Small team'],
    followUps: ['Ask for the CAD files'],
  });
});

test('truncates unpunctuated text between words', () => {
  const [keyPoint] = summarizeClips([
    { translation: 'We make motors.' },
    { translation: '123456789012 '.repeat(100) },
  ]).keyPoints;
  expect(keyPoint).toMatch(/^(123456789012 ){20}123456789012…$/);
});

test('returns a bounded number of distinct key points taken verbatim from the input', () => {
  fc.assert(
    fc.property(fc.array(fc.string(), { maxLength: 20 }), (lines) => {
      const notes = lines.join('\n');
      const { keyPoints } = summarizeClips([], { notes });
      expect(keyPoints.length).toBeLessThanOrEqual(5);
      expect([...new Set(keyPoints)].filter((text) => notes.includes(text))).toEqual(keyPoints);
    }),
  );
});
