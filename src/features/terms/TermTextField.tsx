import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TERM_DRAFT_ERRORS } from '../../domain/terms/termDraft';
import { TextField } from '../../ui';
import type { TermFormControl } from './useTermForm';

interface TermTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  control: TermFormControl;
  name: 'min' | 'max' | 'code' | 'quantityBreak' | 'product';
}

export function TermTextField({ control, name, ...inputProps }: TermTextFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref: inputRef, value, onChange },
    fieldState,
  } = useController({ control, name });
  const error = TERM_DRAFT_ERRORS.find((code) => code === fieldState.error?.message);
  return (
    <TextField
      ref={inputRef}
      label={t(`terms.form.${name}`)}
      error={error && t(`terms.form.errors.${error}`)}
      defaultValue={value}
      onChangeText={onChange}
      returnKeyType="done"
      {...inputProps}
    />
  );
}
