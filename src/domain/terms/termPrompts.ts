import type { Language } from '../language/language';
import type { TermKind } from './term';

/** Asks the counterpart to type a term's value. The texts are model-written. */
const TERM_PROMPTS: Readonly<Record<Language, Readonly<Record<TermKind, string>>>> = {
  zh: {
    unitPrice: '请输入单价',
    moq: '请输入最小起订量',
    leadTime: '请输入交期',
    toolingCost: '请输入模具费',
    sampleCost: '请输入样品费',
    deposit: '请输入定金比例',
    warranty: '请输入质保期',
    incoterm: '请输入贸易条款',
    certification: '请输入认证名称',
  },
  ja: {
    unitPrice: '単価をご入力ください',
    moq: '最小発注数量をご入力ください',
    leadTime: '納期をご入力ください',
    toolingCost: '金型費をご入力ください',
    sampleCost: 'サンプル費をご入力ください',
    deposit: '前金の割合をご入力ください',
    warranty: '保証期間をご入力ください',
    incoterm: '貿易条件をご入力ください',
    certification: '認証名をご入力ください',
  },
  en: {
    unitPrice: 'Please type the unit price',
    moq: 'Please type the minimum order',
    leadTime: 'Please type the lead time',
    toolingCost: 'Please type the tooling cost',
    sampleCost: 'Please type the sample cost',
    deposit: 'Please type the deposit',
    warranty: 'Please type the warranty period',
    incoterm: 'Please type the Incoterm',
    certification: 'Please type the certificate',
  },
  ko: {
    unitPrice: '단가를 입력해 주세요',
    moq: '최소 주문 수량을 입력해 주세요',
    leadTime: '납기를 입력해 주세요',
    toolingCost: '금형비를 입력해 주세요',
    sampleCost: '샘플 비용을 입력해 주세요',
    deposit: '선금 비율을 입력해 주세요',
    warranty: '보증 기간을 입력해 주세요',
    incoterm: '인도 조건을 입력해 주세요',
    certification: '인증 이름을 입력해 주세요',
  },
};

const UNIT_NAMES: Readonly<Record<Language, Readonly<Record<string, string>>>> = {
  zh: { day: '天', businessDay: '工作日', week: '周', month: '月', year: '年', percent: '%' },
  ja: { day: '日', businessDay: '営業日', week: '週間', month: 'か月', year: '年', percent: '%' },
  en: {
    day: 'days',
    businessDay: 'business days',
    week: 'weeks',
    month: 'months',
    year: 'years',
    percent: '%',
  },
  ko: { day: '일', businessDay: '영업일', week: '주', month: '개월', year: '년', percent: '%' },
};

/** Names the unit, because the counterpart may be unable to read the form's labels. */
export function buildTermPrompt(kind: TermKind, unit: string | null, language: Language): string {
  const prompt = TERM_PROMPTS[language][kind];
  return unit === null ? prompt : `${prompt} (${UNIT_NAMES[language][unit] ?? unit})`;
}
