import { useTranslation } from 'react-i18next';

import type { ShowDetails } from '../../domain/show/showDetails';
import { useCloseSheet, useExclusiveAction } from '../../hooks';
import { Button, SheetLayout } from '../../ui';
import { LocalCurrencyField } from './LocalCurrencyField';
import { ShowDetailsFields } from './ShowDetailsFields';
import { useShowDetailsForm } from './useShowDetailsForm';

interface ShowDetailsFormProps {
  title: string;
  submitLabel: string;
  initialValues?: Partial<ShowDetails>;
  /** When it rejects, the user is told and the form keeps its values. */
  onSubmit: (details: ShowDetails) => Promise<void>;
}

export function ShowDetailsForm({
  title,
  submitLabel,
  initialValues,
  onSubmit,
}: ShowDetailsFormProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useShowDetailsForm({
    localCurrency: null,
    ...initialValues,
  });
  const [submitForm, isSubmitting] = useExclusiveAction(() => handleSubmit(onSubmit)());
  const closeSheet = useCloseSheet(formState.isDirty);

  return (
    <SheetLayout
      title={title}
      closeLabel={t('common.close')}
      onClose={closeSheet}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ShowDetailsFields control={control} />
      <LocalCurrencyField control={control} />
    </SheetLayout>
  );
}
