import { Platform, type TextStyle } from 'react-native';

/** One family per weight: Android cannot select a weight within a font loaded at run time. */
export const fontFamilies = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const textVariants = {
  largeTitle: { fontSize: 30, lineHeight: 36, letterSpacing: -0.6, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, weight: 'bold' },
  headline: { fontSize: 17, lineHeight: 22, letterSpacing: -0.1, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: 0, weight: 'regular' },
  footnote: { fontSize: 14, lineHeight: 19, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'semibold' },
} as const;

/** WCAG requires 200%; the largest iOS sizes, above 300%, would push fixed bars off the screen. */
export const MAX_FONT_SIZE_MULTIPLIER = 2;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof textVariants;
export type TextLanguage = 'zh' | 'ja' | 'en' | 'ko';

const SYSTEM_FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;
/** Han characters have regional glyphs, and iOS otherwise selects them by device language. */
const IOS_HAN_FONT_FAMILIES = { zh: 'PingFang SC', ja: 'Hiragino Sans' } as const;

const HANGUL_PATTERN = /[\uAC00-\uD7A3]/;
const KANA_PATTERN = /[\u3041-\u30FA]/;
const HAN_PATTERN = /[\u3400-\u9FFF]/;

/** Returns the language whose system font `text` needs, since Pretendard has no Han glyphs. */
export function detectFontLanguage(text: string): TextLanguage | undefined {
  if (HANGUL_PATTERN.test(text)) return undefined;
  if (KANA_PATTERN.test(text)) return 'ja';
  return HAN_PATTERN.test(text) ? 'zh' : undefined;
}

export function getTextStyle(
  variant: TextVariant,
  weight: FontWeight = textVariants[variant].weight,
  language?: TextLanguage,
): TextStyle {
  const { fontSize, lineHeight, letterSpacing } = textVariants[variant];
  if (language === 'zh' || language === 'ja') {
    const fontFamily = Platform.select({ ios: IOS_HAN_FONT_FAMILIES[language] });
    return { fontSize, lineHeight, fontFamily, fontWeight: SYSTEM_FONT_WEIGHTS[weight] };
  }
  return { fontSize, lineHeight, letterSpacing, fontFamily: fontFamilies[weight] };
}
