import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import type { SearchResult } from '../../domain/search/search';
import { Divider } from '../../ui';
import { SearchResultList } from '../search';
import { EmptyResult } from './EmptyResult';
import { ExhibitorRow } from './ExhibitorRow';

interface ExhibitorListProps {
  result: SearchResult;
  onLoadMore: () => void;
  onClearFilters: () => void;
  onSelect?: (exhibitor: Exhibitor) => void;
}

export function ExhibitorList({
  result,
  onLoadMore,
  onClearFilters,
  onSelect,
}: ExhibitorListProps) {
  const { exhibitors, terms, counts, request } = result;
  const hasNextPage = exhibitors.length < counts[request.filter];

  return (
    <SearchResultList
      searchKey={JSON.stringify([request.query, request.filter, request.hallId])}
      data={exhibitors}
      keyExtractor={(exhibitor) => exhibitor.id}
      renderItem={({ item }) => <ExhibitorRow exhibitor={item} terms={terms} onSelect={onSelect} />}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={<EmptyResult result={result} onClearFilters={onClearFilters} />}
      onEndReached={hasNextPage ? onLoadMore : undefined}
    />
  );
}
