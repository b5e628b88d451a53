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

const UNIT_NAMES: Readonly<Record<string, Readonly<Record<Language, string>>>> = {
  day: { zh: '天', ja: '日', en: 'days', ko: '일' },
  businessDay: { zh: '工作日', ja: '営業日', en: 'business days', ko: '영업일' },
  week: { zh: '周', ja: '週間', en: 'weeks', ko: '주' },
  month: { zh: '月', ja: 'か月', en: 'months', ko: '개월' },
  year: { zh: '年', ja: '年', en: 'years', ko: '년' },
  percent: { zh: '%', ja: '%', en: '%', ko: '%' },
  kilogram: { zh: '公斤', ja: 'kg', en: 'kg', ko: 'kg' },
  ton: { zh: '吨', ja: 'トン', en: 'tons', ko: '톤' },
  meter: { zh: '米', ja: 'm', en: 'm', ko: 'm' },
  carton: { zh: '箱', ja: '箱', en: 'cartons', ko: '박스' },
  roll: { zh: '卷', ja: '巻', en: 'rolls', ko: '롤' },
  pallet: { zh: '托盘', ja: 'パレット', en: 'pallets', ko: '팔레트' },
  container: { zh: '集装箱', ja: 'コンテナ', en: 'containers', ko: '컨테이너' },
};

/** Names the unit, because the counterpart may be unable to read the form's labels. */
export function buildTermPrompt(kind: TermKind, unit: string | null, language: Language): string {
  const prompt = TERM_PROMPTS[language][kind];
  return unit === null ? prompt : `${prompt} (${UNIT_NAMES[unit]?.[language] ?? unit})`;
}
