import type { Language } from '../../src/domain/language/language';
import { type AnswerTopic, SUPPLIER_ANSWERS } from '../fakes/supplierAnswers';

// Fictional, model-written content with the same meaning in each language.

export type Translations = Readonly<Record<Language, string>>;

interface Product extends Translations {
  readonly basePriceYuan: number;
  readonly baseMoq: number;
}

export interface Offer {
  readonly product: Translations;
  readonly priceYuan: number;
  readonly moq: number;
  readonly leadTimeWeeks: number;
  readonly certification: string;
  readonly warrantyMonths: number;
  readonly isQuotedInDollars: boolean;
  readonly promisesDatasheet: boolean;
}

const YUAN_PER_DOLLAR = 7;

// prettier-ignore
export const PRODUCTS_BY_CATEGORY: Readonly<Record<string, Product>> = {
  Robots: { en: 'SCARA robots', ko: '스카라 로봇', zh: '水平多关节机器人', ja: 'スカラロボット', basePriceYuan: 28000, baseMoq: 2 },
  'Machine vision': { en: 'industrial cameras', ko: '산업용 카메라', zh: '工业相机', ja: '産業用カメラ', basePriceYuan: 2400, baseMoq: 10 },
  'Servo motors': { en: 'servo motors', ko: '서보 모터', zh: '伺服电机', ja: 'サーボモーター', basePriceYuan: 850, baseMoq: 50 },
  Reducers: { en: 'harmonic reducers', ko: '하모닉 감속기', zh: '谐波减速器', ja: '波動歯車減速機', basePriceYuan: 1300, baseMoq: 20 },
  Connectors: { en: 'waterproof connectors', ko: '방수 커넥터', zh: '防水连接器', ja: '防水コネクタ', basePriceYuan: 18, baseMoq: 1000 },
  PCB: { en: 'multilayer boards', ko: '다층 기판', zh: '多层线路板', ja: '多層基板', basePriceYuan: 36, baseMoq: 500 },
  Sensors: { en: 'laser sensors', ko: '레이저 센서', zh: '激光传感器', ja: 'レーザーセンサー', basePriceYuan: 420, baseMoq: 100 },
  Semiconductors: { en: 'motor driver chips', ko: '모터 드라이버 칩', zh: '电机驱动芯片', ja: 'モータードライバーIC', basePriceYuan: 21, baseMoq: 3000 },
  Batteries: { en: 'lithium battery packs', ko: '리튬 배터리 팩', zh: '锂电池组', ja: 'リチウム電池パック', basePriceYuan: 1900, baseMoq: 50 },
  'CNC machining': { en: 'aluminium housings', ko: '알루미늄 하우징', zh: '铝合金外壳', ja: 'アルミ筐体', basePriceYuan: 95, baseMoq: 200 },
  'Injection moulding': { en: 'plastic covers', ko: '플라스틱 커버', zh: '塑料外罩', ja: '樹脂カバー', basePriceYuan: 16, baseMoq: 2000 },
};

export const VISIT_NOTES = [
  {
    en: 'The engineer answered every question without checking. Worth a factory audit.',
    ko: '기술 담당자가 모든 질문에 즉답함. 공장 실사 검토 필요.',
  },
  {
    en: 'Good finish on the display unit. Dimensions match our current part.',
    ko: '전시품 마감 양호. 현재 사용 중인 부품과 치수 호환됨.',
  },
  {
    en: 'Busy booth; spoke only to sales. Took a catalogue.',
    ko: '부스가 혼잡해 영업 담당자만 면담. 카탈로그 수령.',
  },
  {
    en: 'Already supplies two Korean equipment makers.\nNo local service partner yet.',
    ko: '국내 장비 업체 2곳에 납품 중.\n국내 A/S 협력사는 아직 없음.',
  },
  {
    en: 'Seemed open to a 5~10% discount on an annual contract.',
    ko: '연간 계약 시 5~10% 할인 여지 있어 보임.',
  },
  { en: '', ko: '' },
] as const;

const DATASHEET_PROMISE: Translations = {
  zh: '明天我把规格书发给你。',
  ja: '明日、仕様書をお送りします。',
  en: 'I will send you the datasheet tomorrow.',
  ko: '내일 사양서를 보내 드리겠습니다.',
};

function describePrice({ priceYuan, isQuotedInDollars }: Offer): Translations {
  const priceDollars = Math.round(priceYuan / YUAN_PER_DOLLAR);
  return isQuotedInDollars
    ? {
        zh: `FOB单价是${priceDollars}美元。`,
        ja: `単価はFOBで${priceDollars}ドルです。`,
        en: `The unit price is ${priceDollars} US dollars FOB.`,
        ko: `단가는 FOB 기준 ${priceDollars}달러입니다.`,
      }
    : {
        zh: `单价是${priceYuan}元一个，含税。`,
        ja: `単価は1個あたり税込${priceYuan}元です。`,
        en: `The price is ${priceYuan} yuan per piece including tax.`,
        ko: `단가는 세금 포함 개당 ${priceYuan}위안입니다.`,
      };
}

export function describeOffer(offer: Offer): Record<AnswerTopic, Translations> {
  const { product, moq, leadTimeWeeks, certification, warrantyMonths } = offer;
  const price = describePrice(offer);
  return {
    productRange: {
      zh: `我们主要生产${product.zh}，都是自己的工厂做的。`,
      ja: `主に${product.ja}を自社工場で製造しています。`,
      en: `We mainly make ${product.en} in our own factory.`,
      ko: `자체 공장에서 ${product.ko} 제품을 주로 생산합니다.`,
    },
    price: {
      zh: `${price.zh}起订量是${moq}个。`,
      ja: `${price.ja}最小ロットは${moq}個です。`,
      en: `${price.en} The minimum order is ${moq} pieces.`,
      ko: `${price.ko} 최소 주문 수량은 ${moq}개입니다.`,
    },
    leadTime: {
      zh: `批量交期是收到定金后${leadTimeWeeks}周。`,
      ja: `量産の納期は前金の入金後${leadTimeWeeks}週間です。`,
      en: `The lead time for production is ${leadTimeWeeks} weeks after the deposit.`,
      ko: `양산 납기는 선금 입금 후 ${leadTimeWeeks}주입니다.`,
    },
    certificates: {
      zh: `这个型号有CE和${certification}认证。质保是${warrantyMonths}个月。`,
      ja: `この型式はCEと${certification}の認証を取得済みです。保証期間は${warrantyMonths}か月です。`,
      en: `This model has CE and ${certification} certification. The warranty is ${warrantyMonths} months.`,
      ko: `이 모델은 CE와 ${certification} 인증을 받았습니다. 보증 기간은 ${warrantyMonths}개월입니다.`,
    },
    quotation: offer.promisesDatasheet ? DATASHEET_PROMISE : SUPPLIER_ANSWERS.quotation,
  };
}
