import { useState } from 'react';

import { Field, useFieldStyles } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  error?: string;
}

export function TextField({ error, onFocus, onBlur, style, ...inputProps }: TextFieldProps) {
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={inputProps.label} error={error}>
      <TextInput
        accessibilityHint={error}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.control,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}
