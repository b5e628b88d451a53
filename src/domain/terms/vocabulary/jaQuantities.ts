import {
  defineDigit,
  defineDigitRanges,
  defineDigits,
  defineDuration,
  defineMyriadMultipliers,
  defineUnit,
  defineUnits,
  FIFTY_PERCENT,
  HUNDRED_PERCENT,
  type QuantityVocabulary,
} from '../grammar/quantityVocabulary';

const DIGITS = '一二三四五六七八九';
const NUMERAL = `[0-9〇${DIGITS}十百千万]`;
const MONTH_COUNTER = '[ヶケヵカか箇]月';

export const JA_QUANTITIES: QuantityVocabulary = {
  numerals: [
    // 二、三週間 and 2、3週間.
    ...defineDigitRanges(
      [...DIGITS.slice(1)].map(
        (digit, index) =>
          `(?<!点)${DIGITS.charAt(index)}[、,・]?${digit}|${index + 1}[、,，]${index + 2}(?![0-9,.])`,
      ),
    ),
    ...defineDigits(['[〇零]', ...DIGITS], 0),
    ['ひと(?=つ)', defineDigit(1)],
    ...defineMyriadMultipliers([...'十百千万億']),
    [`(?<=${NUMERAL})[点・](?=[〇${DIGITS}](?![十百千万]))`, { type: 'decimalPoint' }],
  ],
  numeralSeparators: [],
  unitPrefixes: [],
  unitSuffixes: [
    ...defineUnits('money', {
      JPY: '円',
      USD: '(米|us|アメリカ)ドル',
      TWD: '台湾(ドル|元)',
      HKD: '香港ドル',
      CNY: '人民元',
      EUR: 'ユーロ',
      KRW: 'ウォン',
      GBP: 'ポンド',
      dollar: 'ドル',
      yuan: '元',
    }),
    ['セント', defineUnit('money', 'dollar', 0.01)],
    ['銭', defineUnit('money', 'JPY', 0.01)],
    ...defineUnits('duration', {
      businessDay: `営業日|稼働日|(?<=(営業日で|実働)(${NUMERAL}|~){1,5})日`,
      day: '日間?',
      week: '週間?',
      month: `${MONTH_COUNTER}間?`,
      year: '年間?',
    }),
    ['パーセント|パー(?!ツ)', defineUnit('percent', 'percent')],
    ['割', defineUnit('percent', 'percent', 10)],
    ['[個台本枚点組着足基式面つ]|セット|ピース|ユニット', defineUnit('pieces')],
    ...defineUnits('pieces', {
      kilogram: 'キロ(グラム)?(?![ワメ])',
      ton: 'トン',
      meter: 'メートル',
      carton: '箱|ケース|カートン',
      roll: '巻|リール|ロール',
      pallet: 'パレット',
      container: 'コンテナ',
    }),
    [
      '時間|[ヶカか][国所]|ミリ|センチ|ボルト|ワット|種類|[名人社件度回倍色軸層秒分]',
      defineUnit('measure'),
    ],
  ],
  idioms: [
    ['半[額分](?=[をは]?(前金|前払|先払))|(?<=前金[はで])半[額分]', FIFTY_PERCENT],
    ['全額(?=を?(前金|前払|先払))', HUNDRED_PERCENT],
    ['半年', defineDuration('month', 6)],
    ['半月', defineDuration('day', 15)],
    ['ひと月半', defineDuration('month', 1.5)],
    ['ひと月', defineDuration('month', 1)],
    ['ふた月', defineDuration('month', 2)],
  ],
  rangeConnectors: ['から、?|ないし|か|ー'],
  halfSuffixes: [`半(?![年導額分金])|(?<=年)[6六]${MONTH_COUNTER}`],
  bareDecimals: [],
  nonQuantities: [
    `((19|20)[0-9]{2}|(令和|平成|昭和)${NUMERAL}{1,3})年`,
    `(${NUMERAL}{1,2}|[来今先毎翌])月(の?${NUMERAL}{1,3}日)?`,
    `${NUMERAL}{1,3}(日(?=に(?!な)|まで|締|付)|時(?!間)|番|号)|第${NUMERAL}+`,
    `${NUMERAL}{0,3}(?<![注低小個ト])[数何][十百千万]+|十数|十分|万が?一|一[番応般度部緒旦括方体切律]`,
  ],
  hasImplicitMagnitude: false,
};
