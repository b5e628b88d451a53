import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { ExhibitorFormValues } from '../../domain/exhibitor/exhibitorDetails';

/** Inputs are uncontrolled, so `replaceText` changes `inputKey` to remount the field's input. */
export function useReplaceableText(name: keyof ExhibitorFormValues) {
  const { control, setValue } = useFormContext<ExhibitorFormValues>();
  const text = useWatch({ control, name });
  const [inputKey, setInputKey] = useState(0);

  function replaceText(newText: string) {
    setValue(name, newText, { shouldDirty: true });
    setInputKey((key) => key + 1);
  }

  return { text, inputKey, replaceText };
}
