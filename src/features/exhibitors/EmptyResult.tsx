import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import type { SearchResult } from '../../domain/search/search';
import { EmptyState } from '../../ui';
import { EmptyShow } from './EmptyShow';

const FILTER_ICONS = { all: Store, targets: Star, visited: Store, notVisited: Check };

interface EmptyResultProps {
  result: SearchResult;
  onClearFilter: () => void;
}

export function EmptyResult({ result, onClearFilter }: EmptyResultProps) {
  const { t } = useTranslation();
  const { showId, query, filter } = result.request;
  const unfilteredCount = result.counts.all;

  if (result.terms.length > 0) {
    return (
      <EmptyState
        icon={Search}
        title={t('exhibitors.noResults.title', { query: query.trim() })}
        message={
          unfilteredCount > 0
            ? t('exhibitors.noResults.otherMatches', { count: unfilteredCount })
            : t('exhibitors.noResults.message')
        }
        action={
          unfilteredCount > 0
            ? { label: t('exhibitors.noResults.showAllMatches'), onPress: onClearFilter }
            : undefined
        }
      />
    );
  }

  if (unfilteredCount === 0) return <EmptyShow showId={showId} />;

  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`exhibitors.empty.${filter}.title`)}
      message={t(`exhibitors.empty.${filter}.message`)}
      action={{ label: t('exhibitors.showAll'), onPress: onClearFilter }}
    />
  );
}
