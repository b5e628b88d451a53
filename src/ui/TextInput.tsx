import { useState, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { getTextStyle, MAX_FONT_SIZE_MULTIPLIER, type TextVariant } from './typography';
import { useTheme } from './useTheme';

export interface TextInputProps extends Omit<NativeTextInputProps, 'value'> {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/**
 * Base of every text input. It reads `defaultValue` once, because React Native writes a changed
 * default to the native view, which interrupts Hangul and pinyin composition. Change `key` to
 * replace the text.
 */
export function TextInput({
  label,
  variant = 'body',
  defaultValue,
  style,
  ...inputProps
}: TextInputProps) {
  const { colors } = useTheme();
  const [initialValue] = useState(defaultValue);
  // On iOS, lineHeight shifts the text of a single-line input off centre.
  const { lineHeight, ...fontStyle } = getTextStyle(variant);
  return (
    <NativeTextInput
      aria-label={label}
      defaultValue={initialValue}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      style={[
        fontStyle,
        inputProps.multiline && { lineHeight },
        { color: colors.textPrimary },
        style,
      ]}
      {...inputProps}
    />
  );
}
