import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';

import { COMPARISON_SORT_KEYS } from '../../domain/report/comparisonSort';
import { Chip, ChipRow } from '../../ui';

export interface SortOrder {
  readonly key: (typeof COMPARISON_SORT_KEYS)[number];
  /** False puts the best value first: the highest rating, or the lowest of any other key. */
  readonly isReversed: boolean;
}

interface SortChipsProps {
  value: SortOrder;
  onChange: (value: SortOrder) => void;
}

/** Pressing the selected chip reverses the order. */
export function SortChips({ value, onChange }: SortChipsProps) {
  const { t } = useTranslation();
  const direction = (value.key === 'rating') === value.isReversed ? 'ascending' : 'descending';
  const icon = direction === 'ascending' ? ArrowUp : ArrowDown;

  return (
    <ChipRow>
      {COMPARISON_SORT_KEYS.map((key) => {
        const isSelected = key === value.key;
        const column = t(`comparison.columns.${key}`);
        return (
          <Chip
            key={key}
            label={column}
            aria-label={t(`comparison.sort.${isSelected ? direction : 'unsorted'}`, { column })}
            icon={isSelected ? icon : undefined}
            isSelected={isSelected}
            onPress={() => onChange({ key, isReversed: isSelected && !value.isReversed })}
          />
        );
      })}
    </ChipRow>
  );
}
