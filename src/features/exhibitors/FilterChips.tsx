import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  EXHIBITOR_FILTERS,
  type SearchRequest,
  type SearchResult,
} from '../../domain/search/search';
import { formatNumber } from '../../i18n';
import { Chip, SCREEN_MARGIN, spacing } from '../../ui';
import { HallFilterChip } from './HallFilterChip';

interface FilterChipsProps {
  request: SearchRequest;
  counts: SearchResult['counts'] | undefined;
  onChange: (changes: Partial<SearchRequest>) => void;
}

export function FilterChips({ request, counts, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
});
