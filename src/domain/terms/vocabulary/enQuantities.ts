import {
  defineDigit,
  defineDigitRanges,
  defineDigits,
  defineDuration,
  defineTens,
  defineUnit,
  defineUnits,
  FIFTY_PERCENT,
  HUNDRED_PERCENT,
  type QuantityVocabulary,
} from '../grammar/quantityVocabulary';

const DIGITS = 'one|two|three|four|five|six|seven|eight|nine';
const TEENS = 'eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen';
const TENS = 'ten|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety';
const TWO_DIGIT_WORDS = `(${TEENS}|(${TENS})( (${DIGITS}))?)`;
const MULTIPLIERS = '(hundred|thousand|million|billion|dozen|grand)';
const MONTHS =
  '(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)';
/** Words that typed notes join to a number. After any other letter, digits are an identifier. */
const JOINED_WORDS =
  '(moq|min|lt|l/t|tt|t/t|price|qty|usd|rmb|cny|eur|jpy|krw|twd|ntd?|hkd|gbp|fob|exw|cif|ddp)';
const PIECES = 'pieces?|pcs?|units?|sets?|items?|parts|boards?|sheets?|(?<![.][0-9]{1,3} )ea';

const CURRENCY_CODES = {
  USD: 'usd [$]|usd|us [$]',
  TWD: 'twd|ntd|nt [$]|nt',
  HKD: 'hkd|hk [$]',
  SGD: 'sgd|s[$]',
  AUD: 'aud|au?[$]',
  CAD: 'ca?[$]',
  CNY: '(cny|rmb|cn) [¥￥]|cny|rmb',
  JPY: 'jpy? [¥￥]|jpy',
  EUR: 'eur|€',
  GBP: 'gbp|£',
  KRW: 'krw|[₩￦]',
  CHF: 'chf',
  INR: 'inr|₹',
  THB: 'thb',
  VND: 'vnd',
};

/** English, digits and symbols. Every language includes these, since speakers switch to English. */
export const EN_QUANTITIES: QuantityVocabulary = {
  numerals: [
    ['[0-9]{1,3}(,[0-9]{3}){1,4}(?![0-9])([.][0-9]+)?', { type: 'literal' }],
    ['[0-9]+,[0-9]{1,2}(?= (€|eur))|(?<=(€|eur) )[0-9]+,[0-9]{2}(?![0-9])', { type: 'literal' }],
    ['[0-9]+([.][0-9]+)?|(?<=[$€£\\s])[.][0-9]+', { type: 'literal' }],
    ...defineDigitRanges(
      ['one two', 'two three', 'three four', 'four five'].map(
        (words) => `${words}(?= (day|week|month))`,
      ),
    ),
    ...defineDigits(['zero|(?<=point )oh', ...DIGITS.split('|')], 0),
    ...defineDigits(TEENS.split('|'), 11),
    ...defineTens(TENS.split('|')),
    ['and a half', { type: 'half' }],
    ['(a )?couple( of)?', defineDigit(2)],
    ['half an?(?= (million|dollar|euro|dozen))', defineDigit(0.5)],
    [`a(?= (${MULTIPLIERS}|day|week|month|year|dollar|buck|euro))|a single`, defineDigit(1)],
    [`point(?= (zero|oh|${DIGITS}|${TEENS}|${TENS}))`, { type: 'decimalPoint' }],
    ['hundred', { type: 'multiplier', factor: 100 }],
    ['dozen', { type: 'multiplier', factor: 12 }],
    [
      'million|(?<=[0-9一二两三四五六七八九十] )kk|(?<=[$€£][0-9.]{1,6})m',
      { type: 'groupMultiplier', factor: 1e6 },
    ],
    [
      `thousand|(?<=([0-9一二两三四五六七八九十]|a|hundred|${DIGITS}|${TEENS}|${TENS}) )(k|grand)`,
      { type: 'groupMultiplier', factor: 1e3 },
    ],
    ['billion', { type: 'groupMultiplier', factor: 1e9 }],
  ],
  numeralSeparators: [
    '(?<=hundred|thousand)(?<!between[a-z\\s]{1,24})\\sand\\s(?!a\\s)(?=[a-z])',
    '(?<=[a-z]) (?!a\\s)(?=[a-z])',
    '(?<=[0-9])\\s',
  ],
  unitPrefixes: defineUnits('money', { ...CURRENCY_CODES, dollar: '[$]', yenSign: '[¥￥]' }),
  unitSuffixes: [
    ['euro cents?', defineUnit('money', 'EUR', 0.01)],
    ['us cents?|cents? us', defineUnit('money', 'USD', 0.01)],
    ['cents?|¢', defineUnit('money', 'dollar', 0.01)],
    ...defineUnits('money', {
      USD: '(us|u[.]s[.]|american) dollars?|dollars? usd?|us(?! [$])',
      TWD: '(nt|(new )?taiwan(ese)?) dollars?',
      HKD: '(hk|hong kong) dollars?',
      SGD: 'singapore dollars?',
      AUD: 'australian dollars?',
      CAD: 'canadian( dollars?)?|cad',
      CNY: 'renminbi|chinese yuan|yuan rmb',
      JPY: '(japanese )?yen',
      KRW: "(korean )?won(?!')",
      EUR: 'euros?',
      GBP: '(british )?pounds?( sterling)?|quid',
      CHF: '(swiss )?francs?',
      INR: 'rupees?',
      THB: 'baht',
      dollar: 'dollars?|bucks?|[$](?![0-9])',
      yuan: 'yuan|kuai',
    }),
    // In "MOQ 500 USD 3.20" the code belongs to the second number.
    ...defineUnits('money', CURRENCY_CODES).map(
      ([code, unit]) =>
        [`(?<!\\s)(${code})|(${code})(?![0-9]|\\s[0-9]+([.][0-9]|/|$| (each|per)))`, unit] as const,
    ),
    ...defineUnits('duration', {
      businessDay: '(business|working|work) days?|wd',
      day: '(calendar )?days?|(?<=[0-9]{2}|[4-9])d',
      week: 'weeks?|wks?',
      month: 'months?|mos?|mths?',
      year: 'years?|yrs?|y',
    }),
    [
      '%|per cent|pct|(?<=20)/80|(?<=30)/70|(?<=40)/60|(?<=50)/50',
      defineUnit('percent', 'percent'),
    ],
    [`${PIECES}|pairs?`, defineUnit('pieces')],
    ...defineUnits('pieces', {
      kilogram: 'kgs?|kilos?|kilograms?',
      ton: '(metric )?(tons?|tonnes?)',
      meter: 'meters?|metres?|m',
      carton: 'cartons?|ctns?|box(es)?|cases',
      roll: 'rolls?|reels?',
      pallet: 'pallets?',
      container: '(full )?containers?',
    }),
    [
      'hours?|hrs?|minutes?|seconds?|volts?|watts?|amps?|degrees?|mm|cm|kw|rpm|°|(?<=[0-9])[a-z]+',
      defineUnit('measure'),
    ],
  ],
  idioms: [
    ['half(?= (up front|down|in advance|(as a )?deposit))', FIFTY_PERCENT],
    ['(full payment|(?<=(pay|paid|payment) )in full)(?= (up front|in advance))', HUNDRED_PERCENT],
    ['half a year', defineDuration('month', 6)],
    ['half a month', defineDuration('day', 15)],
    ['a fortnight', defineDuration('week', 2)],
    ['a day or two', defineDuration('day', 1, 2)],
    ['a week or two', defineDuration('week', 1, 2)],
    ['a month or two', defineDuration('month', 1, 2)],
  ],
  rangeConnectors: ['\\s?[-~]\\s?(?!to)', ' (to|or) ', '(?<=between[^,]{1,24}) and '],
  halfSuffixes: [' and a half'],
  bareDecimals: [
    `(?<=dollars?|euros?|bucks?|pounds?|yuan)\\s(${TWO_DIGIT_WORDS}|[0-9]{2}(?= (each|per|a\\s|[.,](?![0-9])|$)))`,
  ],
  nonQuantities: [
    '[0-9]{13,}|[0-9]{1,4}([-/.][0-9]{1,4}){2,}|[0-9]{1,2}:[0-9]{2}(?![0-9.])|0[0-9]+',
    '([1-9]|1[0-2])/[0-9]{1,2}(?![0-9])|[0-9]+(st|nd|rd|th)',
    `${MONTHS} [0-9]{1,4}(?![0-9,.%]{0,4} (${PIECES}|day|week|dollar))(, 20[0-9]{2})?|[0-9]{1,2} (of )?(?!may)${MONTHS}`,
    `(?<=[a-z]-?|#)(?<!(?<![a-z])${JOINED_WORDS}-?)[0-9]+([.][0-9]+)?`,
    `(a few|few|several|tens of) ${MULTIPLIERS}( ${MULTIPLIERS})?`,
    `(?<=(this|that|which|each|no|(the|a|this|that)\\s(?!moq|minimum)[a-z]{2,9})\\s)(?<!\\s(is|of|for|at)\\s)one(?! (${MULTIPLIERS}|point|year|month|week|dollar|euro))`,
    '(?<=(dollars?|euros?|bucks?|[$€£][0-9.]{1,8})\\s)a dozen',
    'one (of|time|off|moment|second|more|thing)',
    // "Three fifty" is either 3.50 or 350.
    `(${DIGITS}|${TEENS})\\b ${TWO_DIGIT_WORDS}(?! days)|(${TENS})\\s${TWO_DIGIT_WORDS}`,
  ],
  hasImplicitMagnitude: false,
};
