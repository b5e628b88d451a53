import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ShowDetails, showDetailsSchema } from '../../domain/show/showDetails';
import { useExclusiveAction, useServices, useToday } from '../../hooks';
import { Button, SheetLayout, TextField } from '../../ui';
import { DateRangeField } from '../dateField';
import { LanguageField } from './LanguageField';

interface ShowDetailsFormProps {
  title: string;
  submitLabel: string;
  initialValues?: Partial<ShowDetails>;
  /** When it rejects, the user is told and the form keeps its values. */
  onSubmit: (details: ShowDetails) => Promise<void>;
  /** Rendered above the fields. */
  children?: ReactNode;
}

/** Returns a handler that closes the sheet, after a confirmation when `hasChanges` is true. */
function useCloseSheet(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices().platform;

  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasChanges });
  }, [navigation, hasChanges]);

  const [closeSheet] = useExclusiveAction(async () => {
    const canClose =
      !hasChanges ||
      (await dialogs.requestConfirmation({
        title: t('shows.form.discard.title'),
        confirmLabel: t('shows.form.discard.confirm'),
        cancelLabel: t('shows.form.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) navigation.goBack();
  });
  return closeSheet;
}

export function ShowDetailsForm({
  title,
  submitLabel,
  initialValues,
  onSubmit,
  children,
}: ShowDetailsFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(showDetailsSchema),
    defaultValues: {
      name: '',
      startDate: today,
      endDate: today,
      city: null,
      counterpartLanguage: null,
      ...initialValues,
    },
  });
  const { ref: nameInputRef, ...name } = useController({ control, name: 'name' }).field;
  const startDate = useController({ control, name: 'startDate' }).field;
  const endDate = useController({ control, name: 'endDate' }).field;
  const city = useController({ control, name: 'city' }).field;
  const language = useController({ control, name: 'counterpartLanguage' }).field;
  const [submitForm, isSubmitting] = useExclusiveAction(() => handleSubmit(onSubmit)());
  const closeSheet = useCloseSheet(formState.isDirty);

  return (
    <SheetLayout
      title={title}
      closeLabel={t('common.close')}
      onClose={closeSheet}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      {children}
      <TextField
        ref={nameInputRef}
        label={t('shows.form.name')}
        error={formState.errors.name && t('shows.form.nameRequired')}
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
      <TextField
        label={t('shows.form.city')}
        defaultValue={city.value ?? ''}
        onChangeText={city.onChange}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <LanguageField value={language.value} onChange={language.onChange} />
    </SheetLayout>
  );
}
