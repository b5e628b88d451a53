import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import type { SearchResult } from '../../domain/search/search';
import { Divider } from '../../ui';
import { EmptyResult } from './EmptyResult';
import { ExhibitorRow } from './ExhibitorRow';

/** Distance from the end of the list, in viewport heights, at which the next page loads. */
const PREFETCH_DISTANCE = 2;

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
  const listRef = useRef<FlashListRef<Exhibitor>>(null);
  const insets = useSafeAreaInsets();
  const { exhibitors, terms, counts, request } = result;
  const hasNextPage = exhibitors.length < counts[request.filter];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request.query, request.filter, request.hallId]);

  return (
    <FlashList
      ref={listRef}
      data={exhibitors}
      keyExtractor={(exhibitor) => exhibitor.id}
      renderItem={({ item }) => <ExhibitorRow exhibitor={item} terms={terms} onSelect={onSelect} />}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={<EmptyResult result={result} onClearFilters={onClearFilters} />}
      onEndReached={hasNextPage ? onLoadMore : undefined}
      onEndReachedThreshold={PREFETCH_DISTANCE}
      // Anchoring to a visible row would scroll past the rows that a shorter query adds above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}
