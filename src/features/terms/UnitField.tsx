import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DURATION_UNITS, type TermDimension } from '../../domain/terms/termUnits';
import { ChoiceField } from './ChoiceField';
import { CurrencyField } from './CurrencyField';
import type { TermFormControl } from './useTermForm';

interface UnitFieldProps {
  control: TermFormControl;
  dimension: TermDimension;
}

export function UnitField({ control, dimension }: UnitFieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'unit' }).field;

  if (dimension === 'percent') return null;
  if (dimension === 'duration') {
    return (
      <ChoiceField
        label={t('terms.form.unit')}
        options={DURATION_UNITS}
        value={DURATION_UNITS.find((unit) => unit === value) ?? null}
        getLabel={(unit) => t(unit ? `terms.units.${unit}` : 'terms.form.notStated')}
        onChange={onChange}
      />
    );
  }
  // A minimum order is a number of pieces or an order value.
  const isCount = dimension === 'count';
  return (
    <CurrencyField
      label={t(isCount ? 'terms.form.unit' : 'terms.form.currency')}
      nullLabel={t(isCount ? 'terms.units.piece' : 'terms.form.notStated')}
      value={value}
      onChange={onChange}
    />
  );
}
