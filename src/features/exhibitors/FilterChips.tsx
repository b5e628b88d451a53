import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EXHIBITOR_FILTERS,
  type SearchRequest,
  type SearchResult,
} from '../../domain/search/search';
import { formatNumber } from '../../i18n';
import { Chip, ChipRow, spacing } from '../../ui';
import { HallFilterChip } from './HallFilterChip';

interface FilterChipsProps {
  request: SearchRequest;
  counts: SearchResult['counts'] | undefined;
  onChange: (changes: Partial<SearchRequest>) => void;
}

export function FilterChips({ request, counts, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow style={styles.row}>
      <HallFilterChip
        showId={request.showId}
        hallId={request.hallId}
        onSelect={(hallId) => onChange({ hallId })}
      />
      {EXHIBITOR_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`exhibitors.filters.${filter}`)}
          count={counts && formatNumber(counts[filter])}
          isSelected={filter === request.filter}
          onPress={() => onChange({ filter })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: spacing.sm } });
