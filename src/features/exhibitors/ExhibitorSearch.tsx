import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { observeExhibitorSearch } from '../../database/exhibitorSearch';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { MAX_QUERY_LENGTH, type SearchRequest } from '../../domain/search/search';
import { useQuery } from '../../hooks';
import { createThemedStyles, Screen, SCREEN_MARGIN, SearchField, spacing } from '../../ui';
import { ActiveVisitBar } from '../activeVisit';
import { usePagedRequest } from '../search';
import { ExhibitorList } from './ExhibitorList';
import { ExhibitorSkeleton } from './ExhibitorSkeleton';
import { FilterChips } from './FilterChips';

const INITIAL_LIMIT = 60;

interface ExhibitorSearchProps {
  showId: string;
  isSearchFocused?: boolean;
  onSelect?: (exhibitor: Exhibitor) => void;
}

/** The search field, filters and paged results, filling a screen. */
export function ExhibitorSearch({ showId, isSearchFocused, onSelect }: ExhibitorSearchProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { request, updateRequest, loadNextPage } = usePagedRequest<SearchRequest>({
    showId,
    query: '',
    filter: 'all',
    hallId: null,
    limit: INITIAL_LIMIT,
  });
  const result = useQuery(observeExhibitorSearch, request);

  return (
    <Screen footer={<ActiveVisitBar />} style={styles.screen}>
      <View style={styles.header}>
        <View style={styles.search}>
          <SearchField
            label={t('exhibitors.search.label')}
            placeholder={t('exhibitors.search.placeholder')}
            clearLabel={t('exhibitors.search.clear')}
            autoFocus={isSearchFocused}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={(query) => updateRequest({ query })}
          />
        </View>
        <FilterChips request={request} counts={result?.counts} onChange={updateRequest} />
      </View>
      {result ? (
        <ExhibitorList
          result={result}
          onSelect={onSelect}
          onLoadMore={() => loadNextPage(result.request)}
          onClearFilters={() => updateRequest({ filter: 'all', hallId: null })}
        />
      ) : (
        <ExhibitorSkeleton rowCount={6} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.surface },
  header: { backgroundColor: colors.background },
  search: { paddingTop: spacing.xs, paddingHorizontal: SCREEN_MARGIN },
}));
