import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VisitSearchResult } from '../../domain/search/visitSearch';
import { formatDate, useInterfaceLanguage } from '../../i18n';
import { EmptyState, SCREEN_MARGIN, SectionHeader, Text } from '../../ui';
import { SearchResultList } from '../search';
import { buildVisitListItems, type VisitListItem } from './buildVisitListItems';
import { VisitCard } from './VisitCard';

interface VisitListProps {
  result: VisitSearchResult;
  onLoadMore: () => void;
}

export function VisitList({ result, onLoadMore }: VisitListProps) {
  const { request, terms, records, matchCountsByDate, hasNextPage } = result;
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const items = useMemo(() => buildVisitListItems(records), [records]);

  function renderItem({ item }: { item: VisitListItem }) {
    if (item.type === 'visit') return <VisitCard record={item.record} terms={terms} />;
    return (
      <SectionHeader
        title={formatDate(item.date, language, 'monthDayWeekday')}
        trailing={
          <Text variant="footnote" color="textSecondary">
            {t('visits.visitCount', { count: matchCountsByDate[item.date] ?? 0 })}
          </Text>
        }
      />
    );
  }

  return (
    <SearchResultList
      searchKey={request.query}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          title={t('visits.noResults.title', { query: request.query.trim() })}
          message={t('visits.noResults.message')}
        />
      }
      onEndReached={hasNextPage ? onLoadMore : undefined}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_MARGIN } });
