import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './tokens';
import { getTextStyle, type FontWeight, type TextLanguage, type TextVariant } from './typography';
import { useTheme } from './useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** The content's language. Selects the font and the screen reader's voice. */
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
  return (
    <NativeText
      accessibilityLanguage={language}
      lineBreakStrategyIOS="hangul-word"
      style={[
        getTextStyle(variant, weight, language),
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
