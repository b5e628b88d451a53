import type { Language } from '../language/language';
import type { PhraseContent } from './phrase';

/** In the order of a booth conversation. */
export const STARTER_PHRASES = [
  {
    en: 'May I record this for my notes?',
    ko: '기록용으로 녹음해도 될까요?',
    zh: '为了方便记录，我可以录音吗？',
    ja: '記録のために録音してもよろしいですか。',
  },
  {
    en: 'May I take a photo?',
    ko: '사진을 찍어도 될까요?',
    zh: '可以拍照吗？',
    ja: '写真を撮ってもよろしいですか。',
  },
  {
    en: 'Do you make this yourselves? Where is the factory?',
    ko: '직접 생산하시나요? 공장은 어디인가요?',
    zh: '这是你们自己生产的吗？工厂在哪里？',
    ja: '自社製造ですか。工場はどちらですか。',
  },
  {
    en: 'Do you export to Korea? Is there a distributor?',
    ko: '한국 수출 실적이나 대리점이 있나요?',
    zh: '有出口韩国吗？在韩国有代理商吗？',
    ja: '韓国への輸出実績や代理店はありますか。',
  },
  {
    en: 'What is the minimum order?',
    ko: '최소 주문 수량은 얼마인가요?',
    zh: '起订量是多少？',
    ja: '最小ロットはいくつですか。',
  },
  {
    en: 'What is the unit price by quantity?',
    ko: '수량별 단가는 얼마인가요?',
    zh: '不同数量的单价分别是多少？',
    ja: '数量別の単価を教えてください。',
  },
  {
    en: 'Is tax included? EXW or FOB?',
    ko: '세금 포함인가요? EXW인가요, FOB인가요?',
    zh: '含税吗？是出厂价还是FOB价？',
    ja: '税込みですか。工場渡しですか、FOBですか。',
  },
  {
    en: 'Lead time for samples and production?',
    ko: '샘플과 양산 납기는 얼마나 되나요?',
    zh: '样品和批量的交期分别是多久？',
    ja: 'サンプルと量産の納期はどのくらいですか。',
  },
  {
    en: 'Are samples charged?',
    ko: '샘플은 유상인가요?',
    zh: '样品收费吗？',
    ja: 'サンプルは有償ですか。',
  },
  {
    en: 'Can you customise? What does tooling cost?',
    ko: '맞춤 제작이 되나요? 금형비는 얼마인가요?',
    zh: '可以定制吗？模具费多少？',
    ja: 'カスタム対応は可能ですか。金型費はいくらですか。',
  },
  {
    en: 'What are the payment terms?',
    ko: '결제 조건은 어떻게 되나요?',
    zh: '付款方式是怎样的？',
    ja: 'お支払い条件を教えてください。',
  },
  {
    en: 'Which certificates does this model hold?',
    ko: '이 모델은 어떤 인증이 있나요?',
    zh: '这个型号有哪些认证？',
    ja: 'この型式はどの認証を取得していますか。',
  },
  {
    en: 'What is your monthly capacity?',
    ko: '월 생산 능력은 얼마인가요?',
    zh: '月产能是多少？',
    ja: '月産能力はどのくらいですか。',
  },
  {
    en: 'How long is the warranty?',
    ko: '보증 기간은 얼마나 되나요?',
    zh: '质保多久？',
    ja: '保証期間はどのくらいですか。',
  },
  {
    en: 'Please type that number here.',
    ko: '숫자를 여기에 입력해 주세요.',
    zh: '请把数字输在这里。',
    ja: 'その数字をここに入力してください。',
  },
] as const satisfies readonly Record<Language, string>[];

export function listStarterPhrases(language: Language, targetLanguage: Language): PhraseContent[] {
  return STARTER_PHRASES.map((texts) => ({
    text: texts[language],
    language,
    translation: texts[targetLanguage],
    targetLanguage,
  }));
}
