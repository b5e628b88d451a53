import type { Language } from '../../src/domain/language/language';

export const ANSWER_TOPICS = [
  'productRange',
  'price',
  'leadTime',
  'certificates',
  'quotation',
] as const;
export type AnswerTopic = (typeof ANSWER_TOPICS)[number];

/** Fictional, model-written answers with the same meaning in each language. */
export const SUPPLIER_ANSWERS: Readonly<Record<AnswerTopic, Readonly<Record<Language, string>>>> = {
  productRange: {
    zh: '我们主要生产400瓦到2千瓦的伺服电机。工厂在苏州，驱动器也是自己做的。',
    ja: '主に400Wから2kWのサーボモーターを製造しています。工場は蘇州にあり、ドライバーも自社製です。',
    en: 'We mainly make servo motors from 400 W to 2 kW. Our factory is in Suzhou, and we build the drives ourselves.',
    ko: '400W부터 2kW까지의 서보 모터를 주로 생산합니다. 공장은 쑤저우에 있고 드라이브도 직접 만듭니다.',
  },
  price: {
    zh: '750瓦的单价是850元，含税。起订量是50台。',
    ja: '750Wモデルの単価は税込850元です。最小ロットは50台です。',
    en: 'The unit price of the 750 W model is 850 yuan including tax. The minimum order is 50 units.',
    ko: '750W 모델의 단가는 세금 포함 850위안입니다. 최소 주문 수량은 50대입니다.',
  },
  leadTime: {
    zh: '样品7天可以发货。批量交期是收到定金后4周。',
    ja: 'サンプルは7日で出荷できます。量産の納期は前金の入金後4週間です。',
    en: 'Samples ship in 7 days. The lead time for production is 4 weeks after the deposit.',
    ko: '샘플은 7일이면 출고됩니다. 양산 납기는 선금 입금 후 4주입니다.',
  },
  certificates: {
    zh: '这个型号有CE和UL认证。质保是18个月。',
    ja: 'この型式はCEとULの認証を取得済みです。保証期間は18か月です。',
    en: 'This model has CE and UL certification. The warranty is 18 months.',
    ko: '이 모델은 CE와 UL 인증을 받았습니다. 보증 기간은 18개월입니다.',
  },
  quotation: {
    zh: '法兰可以按你们的图纸定制。下周五之前我把报价单发给你。',
    ja: 'フランジは御社の図面に合わせてカスタムできます。来週の金曜日までに見積書をお送りします。',
    en: 'The flange can be customised to your drawing. I will send you a quotation by next Friday.',
    ko: '플랜지는 도면에 맞춰 맞춤 제작할 수 있습니다. 다음 주 금요일까지 견적서를 보내 드리겠습니다.',
  },
};
