/** Han, kana and Hangul, as the content of a regular expression's character class. */
export const CJK_RANGES = '々ぁ-ゖァ-ヺー\\u3400-\\u9fff\\uf900-\\ufaff가-힣';

const CJK_CHARACTER = new RegExp(`[${CJK_RANGES}]`);

export function containsCjk(text: string): boolean {
  return CJK_CHARACTER.test(text);
}

/** Puts the family name first in Chinese, Japanese and Korean, and last otherwise. */
export function joinNameParts(familyName: string, givenName: string): string {
  return containsCjk(familyName) && containsCjk(givenName)
    ? familyName + givenName
    : `${givenName} ${familyName}`.trim();
}
