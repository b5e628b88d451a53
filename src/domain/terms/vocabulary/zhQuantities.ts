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

const DIGIT = '[零一二三四五六七八九]';
const NUMERAL = '[0-9零〇一二两三四五六七八九十百千万]';
const CLASSIFIER =
  '([个件套片颗粒张双副把根辆盏瓶枚组]|台(?!币)|条(?!件|款)|只(?![要是能有收需做])|支(?![持付])|部(?!分)|pcs?)';
/** In 八百一台, 一台 means "each" and is not the last digit of 810. */
const PER_UNIT = `(?<=[百千万]|[二三四五六七八九]十)一(${CLASSIFIER}(?!月|工作|点)|公斤|米|吨|箱|卷)`;
/** In 起订量一千三周交货, the digit after 千 starts the next quantity. */
const NEXT_QUANTITY = `(?<=[百千万]).(到?${NUMERAL})?(天|周|年|个月|个星期|成(?![本品交]))`;
const WORDS_WITH_ONE = `一([般定下些直样共切旦致律边会体流向]|起(?!订)|点(?!${DIGIT})|口价|次性|系列|方面|块儿|分钱)`;

export const ZH_QUANTITIES: QuantityVocabulary = {
  numerals: [
    ...defineDigitRanges(
      ['一[两二]', '[两二]三', '三四', '四五', '五六', '六七', '七八', '八九'].map(
        (digits) => `(?<!点${DIGIT}?)(?!${NEXT_QUANTITY})${digits}`,
      ),
    ),
    [`(?<!点${DIGIT}?)三五`, defineDigit(3, 5)],
    ...defineDigits(
      [
        '[零〇]',
        `(?!${PER_UNIT}|${WORDS_WITH_ONE}|(?<=点${DIGIT}{1,2})一${CLASSIFIER})一`,
        '(二|(?<![十百千万])两|两(?=[百千万]))',
        ...'三四五六七八九',
      ].map((digit) => `(?!${NEXT_QUANTITY})${digit}`),
      0,
    ),
    ...defineMyriadMultipliers(['十', '百(?!分)', '千(?![克瓦米])', '万', '亿']),
    ['(?<=(费|模具?|价|量) [0-9.]{1,4})w', { type: 'groupMultiplier', factor: 10_000 }],
    [`(?<=${NUMERAL})点(?=${DIGIT}|[0-9])`, { type: 'decimalPoint' }],
  ],
  numeralSeparators: [],
  unitPrefixes: [
    ['百分之', defineUnit('percent', 'percent')],
    ...defineUnits('money', {
      CNY: '人民币',
      USD: '美金|美元',
      TWD: '新?台币',
      HKD: '港币',
      JPY: '日币',
      EUR: '欧元',
      yuanSign: '[¥￥]',
    }),
  ],
  unitSuffixes: [
    ['块(?=板|电|屏|芯片|主板|模组|玻璃|手表|pcb)', defineUnit('pieces')],
    ...defineUnits('money', {
      USD: '[块元]?(美金|美元)|美?刀',
      EUR: '块?欧元?(?![姆洲盟])',
      JPY: '日[元币圆]',
      KRW: '韩[元币]',
      GBP: '英镑',
      TWD: '[块元]?新?台币',
      HKD: '[块元]?港[币元纸]|蚊',
      CNY: '(块钱?|元)?人民币',
      yuan: '块钱?|元(?![件器])|圆',
    }),
    ['美分', defineUnit('money', 'USD', 0.01)],
    ['(毛(?![利重])|角(?!度))钱?', defineUnit('money', 'yuan', 0.1)],
    ['分钱|(?<![十百千万0])分(?![钟之公别批为贝])', defineUnit('money', 'yuan', 0.01)],
    ...defineUnits('duration', {
      businessDay: '个?工作[日天]',
      day: '天|个?(自然日|日历[日天])|日(?=内|左右|以内)',
      week: '周(?!年)|个?(星期|礼拜)',
      month: '个月|个(?=半月)',
      year: '年',
    }),
    ['个点|个百分点|趴', defineUnit('percent', 'percent')],
    ['成(?![本品交立])', defineUnit('percent', 'percent', 10)],
    [
      '个?(小时|人|国家|工厂|型号|颜色|车间|客户|系列|员工|工人)|条(生?产)?线',
      defineUnit('measure'),
    ],
    ['打(?=起|[,.，。]|$)', defineUnit('pieces', null, 12)],
    [CLASSIFIER, defineUnit('pieces')],
    ...defineUnits('pieces', {
      kilogram: '公斤|千克',
      ton: '吨',
      meter: '米',
      carton: '箱|盒',
      roll: '卷|盘',
      pallet: '托盘?',
      container: '柜',
    }),
    [
      '千?瓦|伏|安(?![装排])|[毫厘微]米|毫安|平方?米?|分钟|[度克秒寸层轴转次名位家种款倍]',
      defineUnit('measure'),
    ],
  ],
  idioms: [
    ['一半(?=的?([定订]金|预付))|(?<=([定订]金|预付|先付)[是要]?)一半', FIFTY_PERCENT],
    ['全[款额](?=预付)|(?<=预付|先付)全[款额]', HUNDRED_PERCENT],
    ['十天半个?月', defineDuration('day', 10, 15)],
    ['(?<![上下])半个?月', defineDuration('day', 15)],
    ['(?<![上下大])半年', defineDuration('month', 6)],
  ],
  rangeConnectors: [' (到|至|或者?) '],
  halfSuffixes: ['半(?![年个导成])月?'],
  bareDecimals: [
    `(?<=[块毛角])([0-9]{1,2}(?![0-9]|[.][0-9])|(?!${WORDS_WITH_ONE})${DIGIT}((?!${WORDS_WITH_ONE})${DIGIT})?)(?![十百千万k%天周年米吨箱卷盒]|公斤|成(?![本交])|${CLASSIFIER}|[到-]${NUMERAL}{1,3}[天周个])`,
  ],
  nonQuantities: [
    `((19|20)[0-9]{2}|[二一][零〇九]${NUMERAL}{2}) 年`,
    `${NUMERAL}{1,2} 月份?(?![产结销])( ${NUMERAL}{1,3} [日号])?|${NUMERAL}{1,3} (号|折|点(钟|半))`,
    `第${NUMERAL}+|(?<!${NUMERAL} |个)(周|星期|礼拜)[一二三四五六]`,
    `${NUMERAL}{0,6}(几|(?<![位参次层])数(?=[十百千万])|(?<![以加])上(?=[百千万]))[十百千万亿]*`,
    `${NUMERAL}{1,6}个?[多余来](?![少久款])[万亿]?`,
    `${WORDS_WITH_ONE}|[这那哪]一[块个款台套]|[统唯]一(?![百千万年])|千万(?=[不别要记])|万一|十分(?!钟)|三元(?=锂|材料|电)`,
  ],
  hasImplicitMagnitude: true,
};
