import { useIsFocused } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EMPTY, switchMap, timer } from 'rxjs';

import type { Database } from '../../database/createDatabase';
import { observeVisitSearch } from '../../database/visitSearch';
import { MAX_QUERY_LENGTH } from '../../domain/search/search';
import type { VisitSearchRequest } from '../../domain/search/visitSearch';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import {
  EmptyState,
  radii,
  Screen,
  SCREEN_MARGIN,
  ScrollScreen,
  SearchField,
  Skeleton,
  spacing,
} from '../../ui';
import { ActiveVisitBar } from '../activeVisit';
import { usePagedRequest } from '../search';
import { VisitList } from './VisitList';

const INITIAL_LIMIT = 20;
/** Skips the intermediate text of Hangul and pinyin composition, which matches nothing. */
const SEARCH_DEBOUNCE_MS = 200;

/** useQuery unsubscribes when `request` changes, which cancels the pending search. */
function observeDebouncedSearch(
  database: Database,
  request: VisitSearchRequest,
  isFocused: boolean,
) {
  // Otherwise each keystroke in Visit review would reload the list below it in the stack.
  if (!isFocused) return EMPTY;
  const results = observeVisitSearch(database, request);
  return request.query === '' ? results : timer(SEARCH_DEBOUNCE_MS).pipe(switchMap(() => results));
}

function VisitListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width={120} height={20} />
      <Skeleton height={156} radius={radii.card} />
      <Skeleton height={156} radius={radii.card} />
    </View>
  );
}

export function VisitsScreen({ navigation, route }: ScreenProps<'Visits'>) {
  const { showId } = route.params;
  const { t } = useTranslation();
  const { request, updateRequest, loadNextPage } = usePagedRequest({
    showId,
    query: '',
    limit: INITIAL_LIMIT,
  });
  const result = useQuery(observeDebouncedSearch, request, useIsFocused());

  useLayoutEffect(() => navigation.setOptions({ title: t('visits.title') }), [navigation, t]);

  if (result?.records.length === 0 && result.request.query === '') {
    return (
      <ScrollScreen footer={<ActiveVisitBar />}>
        <EmptyState
          icon={ClipboardList}
          title={t('visits.empty.title')}
          message={t('visits.empty.message')}
          action={{
            label: t('visits.empty.action'),
            onPress: () => navigation.navigate('Exhibitors', { showId }),
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen footer={<ActiveVisitBar />}>
      <View style={styles.search}>
        <SearchField
          label={t('visits.search.label')}
          placeholder={t('visits.search.placeholder')}
          clearLabel={t('visits.search.clear')}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={(query) => updateRequest({ query })}
        />
      </View>
      {result ? (
        <VisitList result={result} onLoadMore={() => loadNextPage(result.request)} />
      ) : (
        <VisitListSkeleton />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: spacing.xs, paddingHorizontal: SCREEN_MARGIN },
  skeleton: { gap: spacing.sm, padding: SCREEN_MARGIN },
});
