import { buildAlternation, buildWordAlternation } from './patterns';

/** CJK labels are often letter-spaced to align with longer ones: "传 真". */
function buildLabel(latinPatterns: string, cjkWords: string): string {
  const spacedWords = cjkWords.split(/\s+/).map((word) => [...word].join('_?'));
  return `(?:${buildWordAlternation(latinPatterns)}|${buildAlternation(spacedWords.join(' '))})`;
}

export const MOBILE_LABEL = buildLabel(
  'm c mob mobile? mobi1e móvil cell cellphone cellular handy portable [hmc][./]?p whats_?app',
  '手机 手機 移动电话 行動電話 行動 手提 携帯電話 携帯 휴대전화 휴대폰 핸드폰 모바일',
);
const LANDLINE_LABEL = buildLabel(
  't p o d te[l1i] telephone telefono? tél fon phone ph office direct dir did main hotline toll.free',
  '电话 電話 座机 总机 直线 热线 專線 直通 전화 대표전화 대표번호 직통 연락처 사무실',
);
export const FAX_LABEL = buildLabel(
  'f fx f_?[a4]_?[xk] facsimile telefax efax',
  '传真 传真电话 傳真 傳真電話 ファックス ファクス ファクシミリ 팩스 전송 📠',
);
export const WECHAT_LABEL = buildLabel('we_?chat weixin [wv]x(?=_?:)', '微信 위챗');
const EMAIL_LABEL = buildLabel(
  'e e?-?mai[l1] e_mail',
  '邮箱 电子邮箱 邮件 电邮 電郵 信箱 メール 이메일 메일 전자우편',
);
const WEBSITE_LABEL = buildLabel(
  'w web website url homepage internet',
  '网址 网站 官网 網址 ホームページ 홈페이지 웹사이트',
);
export const ADDRESS_LABEL = buildLabel('add addr address', '地址 厂址 住所 所在地 주소');
export const IDENTITY_LABEL = buildLabel(
  'name contact title position company',
  '姓名 联系人 聯絡人 职位 职务 公司 公司名称 氏名 役職 会社名 성명 이름 직위 회사명 상호',
);
/** Labels of numbers and accounts that are not contact fields. */
export const IDENTIFIER_LABEL = buildLabel(
  `qq skype kakao(?:talk)? line_id zip postcode postal box vat ust tax iban account reg
  registration licen[sc]e lic abn acn crn cvr ein hrb kvk uen siret iva iso iatf booth stand patent duns`,
  '邮编 郵編 邮政编码 注册号 註冊號 税号 账号 帐号 代码 統一編號 統編 〒 登録番号 法人番号 사업자 등록번호 우편번호 계좌 은행 카카오톡 카톡',
);

/** What precedes a company's registration number: "Registered in England No.", "Company No.". */
export const REGISTRATION_PHRASE = buildWordAlternation(
  'registered_(?:in|no|number) (?:company|co[.]?|org[.]?|b[.]?r[.]?)_?(?:no|nr|number)',
);

export const PHONE_LABEL = `(?:${MOBILE_LABEL}|${LANDLINE_LABEL})`;
export const ANY_LABEL = `(?:${[
  PHONE_LABEL,
  FAX_LABEL,
  WECHAT_LABEL,
  EMAIL_LABEL,
  WEBSITE_LABEL,
  ADDRESS_LABEL,
  IDENTIFIER_LABEL,
].join('|')})`;
/** What may follow a label: "WeChat ID", "Fax No.", "微信号". */
export const LABEL_SUFFIX = '(?: ?(?:(?:id|no|number)(?![a-z_])|号码|号|號|番号|번호|아이디))?';
