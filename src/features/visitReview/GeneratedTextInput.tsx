import { type ComponentProps, useState } from 'react';

import { InlineTextInput } from '../../ui';

interface GeneratedTextInputProps extends Omit<
  ComponentProps<typeof InlineTextInput>,
  'defaultValue'
> {
  text: string;
  onChangeText: (text: string) => void;
}

/** An uncontrolled input that shows each regenerated `text` until the user first types in it. */
export function GeneratedTextInput({ text, onChangeText, ...inputProps }: GeneratedTextInputProps) {
  const [textBeforeEdit, setTextBeforeEdit] = useState<string | null>(null);
  const initialText = textBeforeEdit ?? text;
  return (
    <InlineTextInput
      key={initialText}
      defaultValue={initialText}
      onChangeText={(nextText) => {
        setTextBeforeEdit(initialText);
        onChangeText(nextText);
      }}
      {...inputProps}
    />
  );
}
