import Plus from 'lucide-react-native/icons/plus';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { observeExhibitorSearch } from '../../database/exhibitorSearch';
import { MAX_QUERY_LENGTH, type SearchRequest } from '../../domain/search/search';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import {
  createThemedStyles,
  IconButton,
  Screen,
  SCREEN_MARGIN,
  SearchField,
  spacing,
} from '../../ui';
import { ActiveVisitBar } from '../activeVisit';
import { ExhibitorList } from './ExhibitorList';
import { ExhibitorSkeleton } from './ExhibitorSkeleton';
import { FilterChips } from './FilterChips';

const INITIAL_LIMIT = 60;
/** Each load reads from the first row, so geometric growth keeps the total rows read linear. */
const LIMIT_GROWTH_FACTOR = 2;

export function ExhibitorsScreen({ navigation, route }: ScreenProps<'Exhibitors'>) {
  const { showId, isSearchFocused } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const [request, setRequest] = useState<SearchRequest>({
    showId,
    query: '',
    filter: 'all',
    hallId: null,
    limit: INITIAL_LIMIT,
  });
  const result = useQuery(observeExhibitorSearch, request);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t('exhibitors.title'),
      headerRight: () => (
        <IconButton
          icon={Plus}
          label={t('exhibitors.add')}
          onPress={() => navigation.navigate('ExhibitorForm', { showId })}
        />
      ),
    });
  }, [navigation, t, showId]);

  /** Returns to the first page unless `changes` sets `limit`. */
  function updateRequest(changes: Partial<SearchRequest>) {
    setRequest((current) => ({ ...current, limit: INITIAL_LIMIT, ...changes }));
  }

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
          onLoadMore={() => updateRequest({ limit: result.request.limit * LIMIT_GROWTH_FACTOR })}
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
