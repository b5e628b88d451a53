import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks';
import { Text, TextField } from '../../ui';
import { DateRangeField } from '../dateField';
import { LanguageField } from './LanguageField';
import type { useShowDetailsForm } from './useShowDetailsForm';

export function ShowDetailsFields({
  control,
}: Pick<ReturnType<typeof useShowDetailsForm>, 'control'>) {
  const { t } = useTranslation();
  const {
    field: { ref: nameInputRef, ...name },
    fieldState: nameState,
  } = useController({ control, name: 'name' });
  const startDate = useController({ control, name: 'startDate' }).field;
  const endDate = useController({ control, name: 'endDate' }).field;
  const city = useController({ control, name: 'city' }).field;
  const language = useController({ control, name: 'counterpartLanguage' }).field;
  const today = useToday();

  return (
    <>
      <TextField
        ref={nameInputRef}
        label={t('shows.form.name')}
        error={nameState.error && t('shows.form.nameRequired')}
        defaultValue={name.value}
        onChangeText={name.onChange}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DateRangeField
        value={{ startDate: startDate.value, endDate: endDate.value }}
        onChange={(range) => {
          startDate.onChange(range.startDate);
          endDate.onChange(range.endDate);
        }}
      />
      {startDate.value === today && endDate.value === today && (
        <Text variant="footnote" color="textSecondary">
          {t('shows.form.todayHint')}
        </Text>
      )}
      <TextField
        label={t('shows.form.city')}
        defaultValue={city.value ?? ''}
        onChangeText={city.onChange}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <LanguageField value={language.value} onChange={language.onChange} />
    </>
  );
}
