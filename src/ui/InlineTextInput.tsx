import { StyleSheet } from 'react-native';

import { TextInput, type TextInputProps } from './TextInput';
import { MIN_TOUCH_SIZE } from './tokens';
import { textVariants } from './typography';

/** A borderless input that grows with its text. */
export function InlineTextInput({ style, ...inputProps }: TextInputProps) {
  return (
    <TextInput multiline scrollEnabled={false} style={[styles.input, style]} {...inputProps} />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: (MIN_TOUCH_SIZE - textVariants.body.lineHeight) / 2,
  },
});
