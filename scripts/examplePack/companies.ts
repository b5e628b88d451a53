/** Name parts for fictional companies. Any match with a real company is accidental. */
const INDUSTRY_NAMES = {
  Robots: { zh: '机器人', ja: 'ロボティクス', ko: '로보틱스', en: 'Robotics' },
  'Machine vision': { zh: '视觉科技', ja: 'ビジョン', ko: '비전', en: 'Vision' },
  'Servo motors': { zh: '伺服电机', ja: '電機', ko: '모터', en: 'Servo' },
  Reducers: { zh: '精密传动', ja: '精機', ko: '감속기', en: 'Gear' },
  Connectors: { zh: '连接器', ja: 'コネクタ', ko: '커넥터', en: 'Connectors' },
  PCB: { zh: '电路', ja: 'サーキット', ko: '서키트', en: 'Circuits' },
  Sensors: { zh: '传感技术', ja: 'センサ', ko: '센서', en: 'Sensors' },
  Semiconductors: { zh: '半导体', ja: '半導体', ko: '반도체', en: 'Semiconductor' },
  Batteries: { zh: '新能源', ja: '電池', ko: '에너지', en: 'Energy' },
  'CNC machining': { zh: '精密机械', ja: '製作所', ko: '정밀', en: 'Precision' },
  'Injection moulding': { zh: '模塑', ja: '金型', ko: '몰드', en: 'Moulding' },
};
export type Category = keyof typeof INDUSTRY_NAMES;

const CHINESE_CITIES = Object.entries({
  Suzhou: '苏州',
  Shenzhen: '深圳',
  Ningbo: '宁波',
  Dongguan: '东莞',
  Hangzhou: '杭州',
  Wuxi: '无锡',
  Xiamen: '厦门',
});
const CHINESE_BRANDS = Object.entries({
  Lanqiao: '岚桥',
  Hengyue: '恒樾',
  Ruiheng: '锐珩',
  Qiming: '祺茗',
  Boyuan: '铂沅',
  Jingche: '晶澈',
  Yunsong: '云淞',
  Tuolan: '拓澜',
  Xinpu: '芯浦',
  Haozhan: '昊湛',
  Chenyi: '辰屹',
  Mingxi: '铭溪',
  Zhuoyan: '卓岩',
});
const JAPANESE_BRANDS = Object.entries({
  Kirisawa: '霧沢',
  Aonami: '青波',
  Hoshimine: '星峰',
  Tsukihara: '月原',
  Kazemori: '風森',
  Yukishiro: '雪代',
  Asanagi: '朝凪',
});
const KOREAN_BRANDS = Object.entries({
  Hangyeol: '한결',
  Nuribit: '누리빛',
  Saeon: '새온',
  Garamsol: '가람솔',
  Miriul: '미리울',
  Dodam: '도담',
  Onsaemi: '온새미',
});
const WESTERN_BRANDS = [
  { brand: 'Müllerbach', suffix: 'GmbH', country: 'Germany' },
  { brand: 'Éclaron', suffix: 'SAS', country: 'France' },
  { brand: 'Alderpeak', suffix: 'Inc.', country: 'United States' },
  { brand: 'Valdirone', suffix: 'S.r.l.', country: 'Italy' },
  { brand: 'Sjöhamn', suffix: 'AB', country: 'Sweden' },
  { brand: 'Grünwyl', suffix: 'AG', country: 'Switzerland' },
  { brand: 'Peñalta', suffix: 'S.L.', country: 'Spain' },
];

interface Company {
  readonly name: string;
  readonly country: string;
  readonly brand: string;
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

function createChineseCompany(index: number, category: Category): Company {
  const [, city] = getCyclicItem(CHINESE_CITIES, index);
  const [brand, localBrand] = getCyclicItem(CHINESE_BRANDS, index);
  return {
    name: `${city}${localBrand}${INDUSTRY_NAMES[category].zh}有限公司`,
    country: 'China',
    brand,
  };
}

function createChineseExporter(index: number, category: Category): Company {
  const [city] = getCyclicItem(CHINESE_CITIES, index);
  const [brand] = getCyclicItem(CHINESE_BRANDS, index);
  return {
    name: `${city} ${brand} ${INDUSTRY_NAMES[category].en} Co., Ltd.`,
    country: 'China',
    brand,
  };
}

function createJapaneseCompany(index: number, category: Category): Company {
  const [brand, localBrand] = getCyclicItem(JAPANESE_BRANDS, index);
  return { name: `株式会社${localBrand}${INDUSTRY_NAMES[category].ja}`, country: 'Japan', brand };
}

function createKoreanCompany(index: number, category: Category): Company {
  const [brand, localBrand] = getCyclicItem(KOREAN_BRANDS, index);
  return { name: `${localBrand}${INDUSTRY_NAMES[category].ko}(주)`, country: 'South Korea', brand };
}

function createWesternCompany(index: number, category: Category): Company {
  const { brand, suffix, country } = getCyclicItem(WESTERN_BRANDS, index);
  return { name: `${brand} ${INDUSTRY_NAMES[category].en} ${suffix}`, country, brand };
}

// The table lengths (11, 13 and 7) are coprime, so a name does not repeat within a hall.
const COMPANY_FACTORIES = [
  createChineseExporter,
  createChineseCompany,
  createJapaneseCompany,
  createChineseExporter,
  createKoreanCompany,
  createChineseCompany,
  createWesternCompany,
  createChineseExporter,
  createChineseCompany,
  createChineseExporter,
  createChineseCompany,
];

export function createCompany(index: number, category: Category) {
  const { name, country, brand } = getCyclicItem(COMPANY_FACTORIES, index)(index, category);
  const hostLabel = `${brand}-${INDUSTRY_NAMES[category].en}`
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '');
  return { name, country, categories: [category], website: `${hostLabel.toLowerCase()}.example` };
}
