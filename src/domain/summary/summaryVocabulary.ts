import type { InterfaceLanguage } from '../language/language';

/** Regular expression sources. English entries match whole words; Korean entries match stems. */
export type Vocabulary = Readonly<Record<InterfaceLanguage, readonly string[]>>;

/** In descending order of importance to a buyer. */
export const SUMMARY_TOPICS = [
  'price',
  'moq',
  'leadTime',
  'certification',
  'samples',
  'payment',
  'tooling',
  'warranty',
  'capacity',
] as const;
export type SummaryTopic = (typeof SUMMARY_TOPICS)[number];

export const TOPIC_VOCABULARY: Readonly<Record<SummaryTopic, Vocabulary>> = {
  price: {
    en: [
      'pric(?:e[sd]?|ing)',
      'discounts?',
      'yuan|yen|dollars?|euros?',
      'rmb|cny|usd|jpy|krw|eur',
      'fob|exw|cif|ddp',
    ],
    ko: ['단가', '가격', '할인', '개당', '위안', '달러', '[\\d십백천만] ?(?:원|엔|유로)', '[$€¥₩]'],
  },
  moq: {
    en: ['moq', 'minimum (?:order|quantity|lot|is)', 'min\\.? order', 'no minimum'],
    ko: ['최소 ?(?:주문|수량|발주|로트|구매)', '엠오큐'],
  },
  leadTime: {
    en: [
      'lead[ -]?times?',
      'delivery (?:times?|is|takes|in|within)',
      'in stock',
      '(?:ships?|shipping|delivers?) (?:in|within)',
    ],
    ko: ['납기', '리드 ?타임', '(?:납품|배송) ?(?:기간|시간)', '재고'],
  },
  certification: {
    en: ['certifi(?:ed|cates?|cations?)', 'ce|ul|kcs?|ccc|rohs|fcc', '(?:iso|iatf) ?\\d{4,5}'],
    ko: ['인증'],
  },
  samples: { en: ['samples?', 'prototypes?'], ko: ['샘플', '시제품', '견본'] },
  payment: {
    en: ['payments?', 'deposit', 'letter of credit', 't/t'],
    ko: ['결제', '선금', '잔금', '계약금', '신용장'],
  },
  tooling: { en: ['tooling', 'nre', 'mou?ld (?:fees?|costs?)'], ko: ['금형 ?비', '개발비'] },
  warranty: { en: ['warranty'], ko: ['보증(?!금)'] },
  capacity: {
    en: ['(?:monthly|annual|production) (?:capacity|output)'],
    ko: ['생산 ?능력', '생산량', '캐파'],
  },
};

/** Statements of what the company makes or sells. */
export const INTRODUCTION_VOCABULARY: Vocabulary = {
  en: [
    '(?:^|(?:we|they|company) (?:mainly |also )?)(?:make|manufacture|produce|build|sell|develop)s?(?! sure)',
    'speciali[sz](?:es?|ing) in',
    'main products?',
    'product (?:range|line)',
    '(?:manufacturer|maker|supplier|distributor) of',
  ],
  ko: [
    '주력',
    '주요 ?제품',
    '제품군',
    '전문(?:으로| ?업체| ?기업)',
    '제조 ?(?:사|업체)',
    '(?:생산|제조|판매)(?:합니다|해요|하고|하며|함)',
    '만듭니다|만들어요|만들고',
  ],
};

const ENGLISH_ACTIONS =
  'send|e-?mail|share|forward|quote|call|contact|confirm|check|arrange|prepare|schedule|get back|follow up';

/** Promises and requests, by either party. */
export const COMMITMENT_VOCABULARY: Vocabulary = {
  en: [
    `(?:will|\\w{1,4}['’]ll|going to|let me|please|(?:can|could) you|(?:promised|agreed|needs?) to) (?:\\w{1,12} )?(?:${ENGLISH_ACTIONS})`,
    `(?:will|\\w{1,4}['’]ll) (?:give you|let you know|be sent)`,
    `i can (?:${ENGLISH_ACTIONS})`,
  ],
  ko: [
    '(?:보내|전달|송부|발송|연락|회신|확인|공유|알려|준비)(?:해)? ?(?:드리겠|드릴|하겠|할게|보겠|겠|주기로|준다고|하기로|기로|주세요|주시겠|주실)',
    '(?:견적서?|자료|도면)[을를]? 드(?:리겠|릴게)',
    '보낼(?:게| 예정)',
  ],
};

/** Reminders in the user's own notes and memos. */
export const REMINDER_VOCABULARY: Vocabulary = {
  en: [
    '^(?:send|ask|get|request|call|confirm|check|arrange|schedule|compare)(?!:)',
    '^to-?do',
    'follow[ -]up',
    'remember to',
    '^worth (?:an? )?(?:\\w+ )?(?:audit|visit|trial|call|checking|testing)',
    'needs? (?:checking|confirming|confirmation|review)',
  ],
  ko: [
    '(?:보내기|받기|하기|보기|[할낼볼을] ?것|요청|(?:확인|검토) ?필요)\\.?$',
    '(?:확인|요청|연락|검토)해야',
    '보내야',
  ],
};

export const NEGATION_VOCABULARY: Vocabulary = {
  en: [`(?:will|\\w{1,4}['’]ll) (?:not|never)`, 'not going to', `(?:no|not|don['’]t) need to`],
  ko: ['(?:못|안) (?:보내|드리|드릴)', '수(?:는|가)? 없'],
};

/** Greetings, thanks and hesitations. */
export const SMALL_TALK_VOCABULARY: Vocabulary = {
  en: [
    'hello|hi|welcome|goodbye|bye',
    'thanks?(?! to)',
    'nice to meet',
    'good (?:morning|afternoon|question)',
    '(?:one|a) (?:moment|second)',
    'let me (?:see|think)',
    'have a seat',
  ],
  ko: [
    '안녕',
    '감사합니다|감사해요|고맙습니다',
    '반갑',
    '환영',
    '어서 오',
    '잠시만|잠깐만',
    '좋은 질문',
  ],
};

/** Words that add nothing to the value of a warranty or certification term. */
export const RESTATEMENT_VOCABULARY: Vocabulary = {
  en: [
    'the|this|it|we|our|an?|and|of|for|is|are|has|have|models?|products?',
    'certifi(?:ed|cates?|cations?)|warranty|period|months?|years?',
  ],
  ko: ['모델|제품|인증|보증|기간|개월|년', '받았습니다|있습니다|입니다', '[이가은는을를와과및]'],
};

/** Compiles both languages into one pattern, because notes mix them. */
export function compileVocabulary({ en, ko }: Vocabulary): RegExp {
  return new RegExp(`\\b(?:${en.join('|')})(?![a-z])|${ko.join('|')}`, 'i');
}
