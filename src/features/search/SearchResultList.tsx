import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Distance from the end of the list, in viewport heights, at which the next page loads. */
const PREFETCH_DISTANCE = 2;

interface SearchResultListProps<Item> extends FlashListProps<Item> {
  /** Identifies the query and filters of `data`. The list scrolls to the top when it changes. */
  searchKey: string;
}

/** A paged list under a search field. It applies the bottom safe-area inset. */
export function SearchResultList<Item>({
  searchKey,
  contentContainerStyle,
  ...listProps
}: SearchResultListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  return (
    <FlashList
      ref={listRef}
      onEndReachedThreshold={PREFETCH_DISTANCE}
      // Anchoring to a visible row would scroll past the rows that a shorter query adds above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ paddingBottom: insets.bottom }, contentContainerStyle]}
      {...listProps}
    />
  );
}
