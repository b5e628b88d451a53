import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  EXHIBITOR_FILTERS,
  type ExhibitorFilter,
  type SearchResult,
} from '../../domain/search/search';
import { formatNumber } from '../../i18n';
import { Chip, SCREEN_MARGIN, spacing } from '../../ui';

interface FilterChipsProps {
  selectedFilter: ExhibitorFilter;
  counts: SearchResult['counts'] | undefined;
  onSelect: (filter: ExhibitorFilter) => void;
}

export function FilterChips({ selectedFilter, counts, onSelect }: FilterChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {EXHIBITOR_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`exhibitors.filters.${filter}`)}
          count={counts && formatNumber(counts[filter])}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
});
