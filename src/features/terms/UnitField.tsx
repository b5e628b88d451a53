import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findNamedUnit, SELECTABLE_UNITS, type TermDimension } from '../../domain/terms/termUnits';
import { ChoiceField } from './ChoiceField';
import type { TermFormControl } from './useTermForm';

interface UnitFieldProps {
  control: TermFormControl;
  dimension: TermDimension;
}

export function UnitField({ control, dimension }: UnitFieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'unit' }).field;

  function getUnitLabel(unit: string | null): string {
    const namedUnit = findNamedUnit(unit);
    if (namedUnit) return t(`terms.units.${namedUnit}`);
    return unit ?? t(dimension === 'count' ? 'terms.units.piece' : 'terms.form.notStated');
  }

  return (
    <ChoiceField
      label={t(dimension === 'money' ? 'terms.form.currency' : 'terms.form.unit')}
      options={SELECTABLE_UNITS[dimension]}
      value={value}
      getLabel={getUnitLabel}
      onChange={onChange}
    />
  );
}
