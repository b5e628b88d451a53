import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import type { SearchResult } from '../../domain/search/search';
import { EmptyState } from '../../ui';
import { EmptyShow } from './EmptyShow';
import { NoMatches } from './NoMatches';

const FILTER_ICONS = { all: Store, hall: Store, targets: Star, visited: Store, notVisited: Check };

interface EmptyResultProps {
  result: SearchResult;
  onClearFilters: () => void;
}

export function EmptyResult({ result, onClearFilters }: EmptyResultProps) {
  const { t } = useTranslation();
  const { request, terms, counts } = result;
  if (terms.length > 0) return <NoMatches request={request} onClearFilters={onClearFilters} />;

  const filter = request.hallId ? 'hall' : request.filter;
  if (filter !== 'hall' && counts.all === 0) return <EmptyShow showId={request.showId} />;

  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`exhibitors.empty.${filter}.title`)}
      message={t(`exhibitors.empty.${filter}.message`)}
      action={{ label: t('exhibitors.showAll'), onPress: onClearFilters }}
    />
  );
}
