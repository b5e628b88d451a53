const LEADING_LEGAL_FORMS = [
  '[(（][주유사재株有][)）]',
  '[㈜㈱㈲]',
  '주식회사',
  '유한회사',
  '사단법인',
  '재단법인',
  '株式会社',
  '有限会社',
  '合同会社',
];
const LEADING_LEGAL_FORM = new RegExp(`^\\s*(?:${LEADING_LEGAL_FORMS.join('|')})\\s*(?=\\S)`);
const CHINESE_LEGAL_FORM = /(?:股份)?有限(?:责任|責任)?公司/g;

/** Removes the legal form that precedes a Korean or Japanese name, as in "(주)대한모션". */
export function removeLeadingLegalForm(name: string): string {
  return name.replace(LEADING_LEGAL_FORM, '');
}

/** Replaces each character of a Chinese legal form with a space, which preserves offsets. */
export function maskChineseLegalForm(name: string): string {
  return name.replace(CHINESE_LEGAL_FORM, (legalForm) => ' '.repeat(legalForm.length));
}
