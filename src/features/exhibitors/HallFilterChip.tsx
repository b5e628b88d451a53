import { useTranslation } from 'react-i18next';

import { observeShowHalls } from '../../database/halls';
import { useAction, useQuery } from '../../hooks';
import { Chip } from '../../ui';
import { useOptionPicker } from '../optionPicker';
import { formatHallName } from './formatHallName';

interface HallFilterChipProps {
  showId: string;
  /** Null selects every hall. */
  hallId: string | null;
  onSelect: (hallId: string | null) => void;
}

/** Renders nothing for a show that has no halls to choose between. */
export function HallFilterChip({ showId, hallId, onSelect }: HallFilterChipProps) {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const halls = useQuery(observeShowHalls, showId) ?? [];
  const options = [
    { value: null, label: t('exhibitors.halls.all') },
    ...halls.map(({ id, name }) => ({
      value: id,
      label: formatHallName(t, name),
    })),
  ];

  const pickHall = useAction(async () => {
    const title = t('exhibitors.detail.hall');
    const pickedHallId = await pickOption<string | null>({ title, options, selectedValue: hallId });
    if (pickedHallId !== undefined) onSelect(pickedHallId);
  });

  if (halls.length < 2 && hallId === null) return null;
  return (
    <Chip
      isDropdown
      label={options.find(({ value }) => value === hallId)?.label ?? t('exhibitors.detail.hall')}
      isSelected={hallId !== null}
      onPress={pickHall}
    />
  );
}
