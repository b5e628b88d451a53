import type { ColumnField } from './table';

export type LabelField = Exclude<ColumnField, 'localName'>;

/** A label is one stem with any number of affixes before and after it. */
interface FieldVocabulary {
  /** In order of preference, for a table that has several columns for the field. */
  readonly stems: readonly string[];
  readonly affixes: readonly string[];
}

/** Terms are lowercase and have no accents or punctuation. */
function splitTerms(...lines: string[]): string[] {
  return lines.flatMap((line) => line.split(' '));
}

export const ENGLISH_MARKERS = splitTerms(
  'english englisch anglais eng en 영문 영어 英文 英語 英语',
);

export const LOCAL_MARKERS = splitTerms(
  'local native original chinese korean japanese german french deutsch francais',
  'chn kor jpn cn zh tw ko kr ja jp',
  '국문 한글 한국어 중문 중국어 일문 일본어 현지어 현지 中文 日文 和文 日本語',
);

export const COMPANY_STEMS = splitTerms(
  'exhibitor company companies organization organisation firm vendor supplier manufacturer',
  '참가업체 참가기업 참가사 전시업체 출품업체 출품사 업체 회사 기업 상호 기관 법인 출판사',
  '参展商 参展企业 参展单位 参展公司 展商 公司 企业 单位 厂商 客户',
  '參展商 參展廠商 參展公司 廠商 企業 單位',
  '出展者 出展社 出展企業 出展会社 会社 社名 団体',
  'aussteller firma firmen unternehmen exposant societe entreprise raisonsociale',
);

const NAME_TERMS = 'name nom 명칭 이름 명 名称 名稱 名前 名';
const NUMBER_TERMS = 'number nummer numero num no nr n code 번호 号码 號碼 编号 編號 番号 号 號';
const OWNER_TERMS = 'company exhibitor firmen 회사 업체 기업 公司 企业 企業 会社';

/** Plural endings, articles and prepositions, which every field accepts as affixes. */
export const GRAMMATICAL_AFFIXES = splitTerms('s of the in der des de du la l d fr');

export const HEADER_SYNONYMS: Record<LabelField, FieldVocabulary> = {
  name: {
    stems: [...COMPANY_STEMS, ...splitTerms(NAME_TERMS, 'brand 브랜드 品牌 marke marque title')],
    affixes: splitTerms(
      NAME_TERMS,
      'exhibitor exhibiting exh business account legal display trading full 全称 全稱 表記',
    ),
  },
  booth: {
    stems: splitTerms(
      'booth stand stall 부스 展位 展台 摊位 攤位 小間 ブース emplacement',
      'location standort 위치 位置',
    ),
    affixes: splitTerms(NUMBER_TERMS, 'exhibitor all id hall halle location 위치 位置 展馆'),
  },
  hall: {
    stems: splitTerms(
      'hall halle 홀 전시홀 전시관 전시장 展馆 展館 展厅 展廳 馆 館 館別 ホール 展示ホール',
      'venue building 会場 场馆 pavillon pavilion',
    ),
    affixes: splitTerms(NUMBER_TERMS, NAME_TERMS, 'exhibition exhibit messe'),
  },
  country: {
    stems: splitTerms(
      'country countries nation nationality 국가 국적 나라 国家 國家 国别 國別 国籍 国 land pays',
      'region 国家地区 地区 地區',
    ),
    affixes: splitTerms(
      NAME_TERMS,
      OWNER_TERMS,
      'code origin origine herkunft or region area 地域',
    ),
  },
  categories: {
    stems: splitTerms(
      'category categories 카테고리 분류 분야 类别 類別 分类 分類 カテゴリー カテゴリ 分野',
      'kategorie kategorien produktgruppe produktgruppen warengruppe warengruppen categorie',
      'productgroup industry industries sector 업종 산업 行业 產業 業種 branche branchen secteur activite',
      'product exhibits 품목 전시품 제품 产品 產品 展品 製品 品目 produkt produkte produit tag',
    ),
    affixes: splitTerms(
      NAME_TERMS,
      OWNER_TERMS,
      'main primary business product produkt produit and service type list activite',
      '주요 전시 출품 취급 참가 제품 품목 산업 사업 출판',
      '主营 主要 所属 产品 產品 展品 行业 范围 出展 展示 製品',
    ),
  },
  website: {
    stems: splitTerms(
      'website homepage web www 홈페이지 웹사이트 网址 网站 官网 網址 網站',
      'ホームページ ウェブサイト サイト webseite internet internetseite siteweb siteinternet url domain',
    ),
    affixes: splitTerms(OWNER_TERMS, 'official url link address adresse 주소 官方 公式'),
  },
  x: { stems: ['x'], affixes: [] },
  y: { stems: ['y'], affixes: [] },
};
