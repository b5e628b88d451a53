import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './tokens';
import {
  detectFontLanguage,
  getTextStyle,
  MAX_FONT_SIZE_MULTIPLIER,
  type FontWeight,
  type TextLanguage,
  type TextVariant,
} from './typography';
import { useTheme } from './useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Selects the screen reader's voice, and the font, which otherwise follows the text's script. */
  language?: TextLanguage;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for timers and prices. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  language,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const fontLanguage =
    language ??
    (typeof textProps.children === 'string' ? detectFontLanguage(textProps.children) : undefined);
  return (
    <NativeText
      accessibilityLanguage={language}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={[
        getTextStyle(variant, weight, fontLanguage),
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
