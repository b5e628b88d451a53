import { SELECTABLE_CURRENCIES } from '../../domain/terms/termUnits';
import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';

const OPTIONS = [null, ...SELECTABLE_CURRENCIES];

interface CurrencyFieldProps extends Pick<
  ChoiceFieldProps<string | null>,
  'label' | 'value' | 'onChange'
> {
  /** The label of the option that selects no currency. */
  nullLabel: string;
}

export function CurrencyField({ nullLabel, ...fieldProps }: CurrencyFieldProps) {
  return <ChoiceField options={OPTIONS} getLabel={(code) => code ?? nullLabel} {...fieldProps} />;
}
