import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import type { SearchResult } from '../../domain/search/search';
import { EmptyState } from '../../ui';

const FILTER_ICONS = { all: Store, targets: Star, visited: Store, notVisited: Check };

interface EmptyResultProps {
  result: SearchResult;
  onClearFilter: () => void;
}

export function EmptyResult({ result, onClearFilter }: EmptyResultProps) {
  const { t } = useTranslation();
  const { query, filter } = result.request;
  const unfilteredCount = result.counts.all;
  const buildAction = (label: string) =>
    unfilteredCount > 0 ? { label, onPress: onClearFilter } : undefined;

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
        action={buildAction(t('exhibitors.noResults.showAllMatches'))}
      />
    );
  }

  const emptyFilter = unfilteredCount > 0 ? filter : 'all';
  return (
    <EmptyState
      icon={FILTER_ICONS[emptyFilter]}
      title={t(`exhibitors.empty.${emptyFilter}.title`)}
      message={t(`exhibitors.empty.${emptyFilter}.message`)}
      action={buildAction(t('exhibitors.showAll'))}
    />
  );
}
