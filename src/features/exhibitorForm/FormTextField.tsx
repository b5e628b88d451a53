import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExhibitorFormValues } from '../../domain/exhibitor/exhibitorDetails';
import { TextField } from '../../ui';

interface FormTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  name: keyof ExhibitorFormValues;
}

/** A TextField bound to the field `name` of the enclosing exhibitor form. */
export function FormTextField({ name, ...textFieldProps }: FormTextFieldProps) {
  const { t } = useTranslation();
  const { ref: inputRef, ...field } = useController<ExhibitorFormValues>({ name }).field;
  return (
    <TextField
      ref={inputRef}
      label={t(`exhibitors.form.fields.${name}`)}
      defaultValue={field.value}
      onChangeText={field.onChange}
      autoCorrect={false}
      returnKeyType="done"
      {...textFieldProps}
    />
  );
}
