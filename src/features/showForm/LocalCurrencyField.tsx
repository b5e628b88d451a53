import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SELECTABLE_UNITS } from '../../domain/terms/termUnits';
import { Text } from '../../ui';
import { ChoiceField } from '../terms';
import type { useShowDetailsForm } from './useShowDetailsForm';

export function LocalCurrencyField({
  control,
}: Pick<ReturnType<typeof useShowDetailsForm>, 'control'>) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'localCurrency' }).field;
  return (
    <View>
      <ChoiceField
        label={t('terms.localCurrency.label')}
        options={SELECTABLE_UNITS.money}
        getLabel={(code) => code ?? t('terms.localCurrency.automatic')}
        value={value ?? null}
        onChange={onChange}
      />
      <Text variant="footnote" color="textSecondary">
        {t('terms.localCurrency.hint')}
      </Text>
    </View>
  );
}
