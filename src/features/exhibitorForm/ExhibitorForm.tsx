import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DuplicateExhibitorError } from '../../database/manualExhibitors';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import {
  buildFormValues,
  type ExhibitorDetails,
  exhibitorDetailsSchema,
} from '../../domain/exhibitor/exhibitorDetails';
import { useCloseSheet, useExclusiveAction } from '../../hooks';
import { Banner, Button, SheetLayout } from '../../ui';
import { CategoryField } from './CategoryField';
import { FormTextField } from './FormTextField';
import { LocationFields } from './LocationFields';
import { ProfileFields } from './ProfileFields';

interface ExhibitorFormProps {
  title: string;
  submitLabel: string;
  initialFields: Partial<Exhibitor> & Pick<Exhibitor, 'showId'>;
  /** When it rejects, the user is told and the form keeps its values. */
  onSubmit: (details: ExhibitorDetails) => Promise<void>;
}

export function ExhibitorForm({ title, submitLabel, initialFields, onSubmit }: ExhibitorFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(exhibitorDetailsSchema),
    defaultValues: buildFormValues(initialFields),
  });
  const { errors, isDirty } = form.formState;
  const closeSheet = useCloseSheet(isDirty);

  async function saveDetails(details: ExhibitorDetails) {
    try {
      await onSubmit(details);
    } catch (error) {
      if (!(error instanceof DuplicateExhibitorError)) throw error;
      form.setError('root', { type: 'duplicate' });
    }
  }
  const [submitForm, isSubmitting] = useExclusiveAction(() => form.handleSubmit(saveDetails)());

  const footer = (
    <>
      {errors.root && <Banner tone="danger" message={t('exhibitors.form.duplicate')} />}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <SheetLayout title={title} closeLabel={t('common.close')} onClose={closeSheet} footer={footer}>
      <FormProvider {...form}>
        <FormTextField
          name="name"
          error={errors.name && t('exhibitors.form.nameRequired')}
          autoFocus={!initialFields.name}
          autoCapitalize="words"
        />
        <LocationFields showId={initialFields.showId} />
        <CategoryField />
        <ProfileFields />
      </FormProvider>
    </SheetLayout>
  );
}
