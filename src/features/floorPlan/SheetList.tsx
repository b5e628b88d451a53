import { FlatList, useWindowDimensions, type FlatListProps } from 'react-native';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { Divider } from '../../ui';

const MAX_WINDOW_FRACTION = 0.32;

/** Uses FlatList because the sheet fits its content, and FlashList needs a parent of fixed size. */
export function SheetList(listProps: Pick<FlatListProps<Exhibitor>, 'data' | 'renderItem'>) {
  const { height } = useWindowDimensions();
  return (
    <FlatList
      {...listProps}
      ItemSeparatorComponent={Divider}
      style={{ flexGrow: 0, maxHeight: height * MAX_WINDOW_FRACTION }}
    />
  );
}
