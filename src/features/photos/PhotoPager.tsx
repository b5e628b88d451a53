import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Photo } from '../../domain/photo/photo';
import type { Size } from '../../domain/plan/viewport';
import { IconButton, spacing, Text } from '../../ui';
import { PhotoPage } from './PhotoPage';

interface PhotoPagerProps {
  photos: readonly Photo[];
  currentIndex: number;
  onIndexChange: (index: number) => void;
}

/** Pages through `photos` by swipe or button. Only the neighbours of the current page are mounted. */
export function PhotoPager({ photos, currentIndex, onIndexChange }: PhotoPagerProps) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const listRef = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(currentIndex);
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const pageSize = measuredSize ?? windowSize;
  const { width, height } = pageSize;

  function showPage(index: number) {
    listRef.current?.scrollToOffset({ offset: index * width, animated: false });
    onIndexChange(index);
  }

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        data={photos}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={Math.min(initialIndex, photos.length - 1)}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        // A hidden screen reports an empty size.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasuredSize(layout)}
        onContentSizeChange={() => showPage(currentIndex)}
        onScroll={({ nativeEvent }) =>
          onIndexChange(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <View aria-hidden={index !== currentIndex} style={{ width, height }}>
            <PhotoPage photo={item} index={index} size={pageSize} onZoomChange={setIsZoomed} />
          </View>
        )}
        style={[styles.list, { opacity: measuredSize ? 1 : 0 }]}
      />
      <View style={styles.controls}>
        <IconButton
          icon={ChevronLeft}
          color="textOnInverse"
          label={t('photos.viewer.previous')}
          disabled={isZoomed || currentIndex === 0}
          onPress={() => showPage(currentIndex - 1)}
        />
        <Text aria-live="polite" weight="semibold" color="textOnInverse" isTabular>
          {t('photos.viewer.position', { number: currentIndex + 1, total: photos.length })}
        </Text>
        <IconButton
          icon={ChevronRight}
          color="textOnInverse"
          label={t('photos.viewer.next')}
          disabled={isZoomed || currentIndex === photos.length - 1}
          onPress={() => showPage(currentIndex + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.lg },
});
