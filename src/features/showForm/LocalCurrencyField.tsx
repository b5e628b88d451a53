import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../ui';
import { CurrencyField } from '../terms';
import type { useShowDetailsForm } from './useShowDetailsForm';

export function LocalCurrencyField({
  control,
}: Pick<ReturnType<typeof useShowDetailsForm>, 'control'>) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'localCurrency' }).field;
  return (
    <View>
      <CurrencyField
        label={t('terms.localCurrency.label')}
        nullLabel={t('terms.localCurrency.automatic')}
        value={value ?? null}
        onChange={onChange}
      />
      <Text variant="footnote" color="textSecondary">
        {t('terms.localCurrency.hint')}
      </Text>
    </View>
  );
}
