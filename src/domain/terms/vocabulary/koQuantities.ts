import {
  defineDigit,
  defineDigitRanges,
  defineDigits,
  defineDuration,
  defineMyriadMultipliers,
  defineTens,
  defineUnit,
  defineUnits,
  FIFTY_PERCENT,
  HUNDRED_PERCENT,
  type QuantityVocabulary,
} from '../grammar/quantityVocabulary';

const DIGITS = '일이삼사오육칠팔구';
const MULTIPLIERS = '십백천만억';
const COUNTER =
  '(개(?![월국사소발])|대(?![략비신리량해표응])|장(?![비점기])|매(?![출우달월])|세트|셋트|피스|켤레|벌|병|본(?!사))';
const DAY = '일(?![반단본괄체]|부(?!터)|정(?!도)| 때| 경우)';
const WEEK = '주(일|간)?(?![문세시소])';
const MONTH = '달(?![러라성])';
const NATIVE_UNIT = `(${COUNTER}|${MONTH}|박스|상자|롤|명|곳|가지|군데|시간|번)`;
const UNIT = `(${NATIVE_UNIT}|${DAY}|${WEEK}|개월|년|영업일|원|달러|불|엔|위안|유로|센트|프로|퍼센트|%|톤|킬로|미터|팔레트|컨테이너)`;
const ENDING = '([^가-힣]|$|[이입인요에예은을도]|정도|부터|까지|쯤|으로|가량)';

/** Numeral syllables are also ordinary words, so each requires a continuation of the quantity. */
const DIGIT_CONTINUATION = `(?= ([${MULTIPLIERS}]|점 [영${DIGITS}]|${UNIT}|(?<![십백] 일)에서 [${DIGITS}십]))`;
const MULTIPLIER_CONTINUATION = `(?=[${DIGITS}${MULTIPLIERS}점]|${UNIT}|${ENDING})`;

export const KO_QUANTITIES: QuantityVocabulary = {
  numerals: [
    ...defineDigitRanges(
      ['일이', '이삼', '삼사', '사오', '오[육륙]', '육칠', '칠팔', '팔구'].map(
        (digits, index) => `(?<!점 )(${digits}|${index + 1}, ${index + 2})${DIGIT_CONTINUATION}`,
      ),
    ),
    ...defineDigitRanges(['한두', '두 세', '서너', '너덧|네댓|네다섯', '대여섯', '예닐곱']),
    ['두어|둘(?=이?요)', defineDigit(2)],
    ['하나(?=[에당도만]|부터|라도)', defineDigit(1)],
    ...defineTens([
      `열(?= (${UNIT}|[한두세네]|다섯|여섯|일곱|여덟|아홉))`,
      '스[물무]',
      '서른',
      '마흔',
      '쉰',
      '예순',
      '일흔',
      '여든',
      '아흔',
    ]),
    ...defineDigits(
      ['한', '두', '[세석]', '[네넉]', '다섯', '여섯', '일곱', '여덟', '아홉'].map(
        (word) => `${word}(?= (${NATIVE_UNIT}|${WEEK}|팔레트|컨테이너))`,
      ),
      1,
    ),
    ['영(?= 점)|(?<=점 )영', defineDigit(0)],
    ...defineDigits(
      [...DIGITS].map(
        (digit) =>
          `${digit}${DIGIT_CONTINUATION}|(?<=점 )${digit}(?=[${DIGITS}])|(?<=십)(?![일이])${digit}(?=${ENDING})`,
      ),
      1,
    ),
    ...defineMyriadMultipliers([...MULTIPLIERS].map((word) => word + MULTIPLIER_CONTINUATION)),
    [`(?<=[영십${DIGITS}] )점(?= [영${DIGITS}])`, { type: 'decimalPoint' }],
  ],
  numeralSeparators: ['\\s'],
  unitPrefixes: defineUnits('money', { USD: '미화', yuanSign: '[¥￥]' }),
  unitSuffixes: [
    ...defineUnits('money', {
      KRW: '원(?![래자])',
      USD: '(미국|미|us) 달러',
      TWD: '대만 달러',
      HKD: '홍콩 달러',
      JPY: '엔(?![진지])|円',
      EUR: '유로',
      GBP: '파운드',
      CNY: '인민폐',
      dollar: '달러|딸라|불(?![가량과])',
      yuan: '위안|위엔|元',
    }),
    ['센트', defineUnit('money', 'dollar', 0.01)],
    ...defineUnits('duration', {
      businessDay: `영업일|근무일|워킹 데이|(?<=(영업일|근무일|워킹 데이) (기준)?(으?로)? [0-9~십${DIGITS}-]{1,5} )일`,
      day: DAY,
      week: WEEK,
      month: `개월|${MONTH}`,
      year: '년',
    }),
    ['퍼센트|프로(?![그젝토세모])|퍼', defineUnit('percent', 'percent')],
    [`${COUNTER}|ea|(?<=하나)`, defineUnit('pieces')],
    ...defineUnits('pieces', {
      kilogram: '킬로(그램)?(?![와미])|키로',
      ton: '톤',
      meter: '미터',
      carton: '박스|상자|카톤',
      roll: '롤|릴',
      pallet: '팔레트|파렛트',
      container: '컨테이너',
    }),
    ['개[국사소]|시간|가지|군데|볼트|와트|밀리|센티|[명곳번평층축회분]', defineUnit('measure')],
  ],
  idioms: [
    [
      '절반(?=[은을]? (선금|계약금))|(?<=(선금|계약금)[은이]? )(절반|반(?![드품도영환]))',
      FIFTY_PERCENT,
    ],
    ['전액(?=을? 선(불|금|입금|결제))', HUNDRED_PERCENT],
    ['하루 이틀', defineDuration('day', 1, 2)],
    ['사나흘', defineDuration('day', 3, 4)],
    ...['하루', '이틀', '사흘', '나흘', '닷새', '엿새'].map(
      (word, index) => [word, defineDuration('day', index + 1)] as const,
    ),
    ['열흘', defineDuration('day', 10)],
    ['보름', defineDuration('day', 15)],
    ['반 년', defineDuration('month', 6)],
  ],
  rangeConnectors: [' (에서|내지|이?나|또는) '],
  halfSuffixes: [' 반(?![드품도영])|(?<=년) [6육] 개월'],
  bareDecimals: [],
  nonQuantities: [
    '(19|20)[0-9]{2} 년|[0-9]{1,2}(일(?=에(?!서)|까지|자|부터)|시(?!간)|분기|차)',
    `([0-9]{1,2}월|[${DIGITS}유시십]{1,2}월|(다음|이번) 달)( [0-9${DIGITS}십]{1,3} 일)?`,
    `(몇 |(?<![가-힣])수)[${MULTIPLIERS}]+|[0-9]+여`,
    `(?<=[가-힣])(?<![는은당])[${DIGITS}${MULTIPLIERS}한두세네열]`,
    `[${DIGITS}] ${NATIVE_UNIT}|[사구]원|만[일에]|이 (원|일(?=[을은이]))|일일이`,
    '오일(?! (정도|이내|안에|걸|이면|이요|입니다))',
  ],
  hasImplicitMagnitude: false,
};
