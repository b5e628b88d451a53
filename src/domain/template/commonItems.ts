import type { Checkpoint, Question } from './template';

/** Questions shared by several templates, so that their answers are comparable across industries. */
export const COMMON_QUESTIONS = {
  products: {
    id: 'common.products',
    text: {
      en: 'What are your main products?',
      ko: '주력 제품은 무엇인가요?',
      zh: '你们的主要产品是什么？',
      ja: '主力製品は何ですか。',
    },
    termKinds: [],
  },
  factory: {
    id: 'common.factory',
    text: {
      en: 'Do you make this yourselves? Where is the factory?',
      ko: '직접 생산하시나요? 공장은 어디인가요?',
      zh: '这是你们自己生产的吗？工厂在哪里？',
      ja: '自社製造ですか。工場はどちらですか。',
    },
    termKinds: [],
  },
  priceAndMoq: {
    id: 'common.priceAndMoq',
    text: {
      en: 'What are the MOQ and unit price?',
      ko: '최소 주문 수량과 단가는 얼마인가요?',
      zh: '起订量和单价是多少？',
      ja: '最小ロットと単価を教えてください。',
    },
    termKinds: ['moq', 'unitPrice'],
  },
  leadTime: {
    id: 'common.leadTime',
    text: {
      en: 'What is the lead time for samples and production?',
      ko: '샘플과 양산 납기는 얼마나 되나요?',
      zh: '样品和批量的交期分别是多久？',
      ja: 'サンプルと量産の納期はどのくらいですか。',
    },
    termKinds: ['leadTime'],
  },
  samples: {
    id: 'common.samples',
    text: {
      en: 'Can we get samples? Are they charged?',
      ko: '샘플을 받을 수 있나요? 유상인가요?',
      zh: '可以提供样品吗？样品收费吗？',
      ja: 'サンプルをいただけますか。有償ですか。',
    },
    termKinds: ['sampleCost'],
  },
  paymentAndDelivery: {
    id: 'common.paymentAndDelivery',
    text: {
      en: 'What are the payment terms? Is the price EXW or FOB?',
      ko: '결제 조건은 어떻게 되나요? 가격은 EXW인가요, FOB인가요?',
      zh: '付款方式是怎样的？是出厂价还是FOB价？',
      ja: 'お支払い条件を教えてください。価格は工場渡しですか、FOBですか。',
    },
    termKinds: ['deposit', 'incoterm'],
  },
  certificates: {
    id: 'common.certificates',
    text: {
      en: 'Which certificates do you hold?',
      ko: '어떤 인증을 보유하고 있나요?',
      zh: '你们有哪些认证？',
      ja: 'どの認証を取得していますか。',
    },
    termKinds: ['certification'],
  },
  warranty: {
    id: 'common.warranty',
    text: {
      en: 'How long is the warranty? Who provides service abroad?',
      ko: '보증 기간은 얼마나 되나요? 해외 A/S는 누가 하나요?',
      zh: '质保多久？海外售后由谁负责？',
      ja: '保証期間はどのくらいですか。海外でのサポートはどこが担当しますか。',
    },
    termKinds: ['warranty'],
  },
} satisfies Record<string, Question>;

export const COMMON_CHECKPOINTS: readonly Checkpoint[] = [
  { id: 'common.businessCard', label: { en: 'Business card received', ko: '명함 받기' } },
  { id: 'common.price', label: { en: 'Price and MOQ asked', ko: '단가와 MOQ 확인' } },
];
