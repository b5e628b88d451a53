import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExhibitorFormValues } from '../../domain/exhibitor/exhibitorDetails';
import { Button } from '../../ui';
import { FormTextField } from './FormTextField';

/** The local name, country and website fields; initially collapsed when all three are empty. */
export function ProfileFields() {
  const { t } = useTranslation();
  const { getValues } = useFormContext<ExhibitorFormValues>();
  const [isExpanded, setIsExpanded] = useState(() =>
    getValues(['localName', 'country', 'website']).some(Boolean),
  );

  return isExpanded ? (
    <>
      <FormTextField name="localName" />
      <FormTextField name="country" autoCapitalize="words" />
      <FormTextField name="website" autoCapitalize="none" inputMode="url" />
    </>
  ) : (
    <Button
      label={t('exhibitors.form.moreFields')}
      variant="plain"
      size="small"
      trailingIcon={ChevronDown}
      onPress={() => setIsExpanded(true)}
    />
  );
}
