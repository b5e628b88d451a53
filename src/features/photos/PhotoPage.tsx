import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Photo } from '../../domain/photo/photo';
import type { Size } from '../../domain/plan/viewport';
import { useServices } from '../../hooks';
import { ZoomableView } from '../planViewer';

/** Limits the maximum zoom to about two device pixels for each image pixel. */
const IMAGE_PIXELS_PER_POINT = 3;

interface PhotoPageProps {
  photo: Photo;
  index: number;
  size: Size;
  onZoomChange: (isZoomed: boolean) => void;
}

export function PhotoPage({ photo, index, size, onZoomChange }: PhotoPageProps) {
  const { t } = useTranslation();
  const { fileSystem } = useServices().platform;
  const kind = t(`photos.kinds.${photo.kind}`);
  const contentSize = {
    width: photo.widthPx / IMAGE_PIXELS_PER_POINT,
    height: photo.heightPx / IMAGE_PIXELS_PER_POINT,
  };
  return (
    <ZoomableView contentSize={contentSize} viewSize={size} onZoomChange={onZoomChange}>
      <Image
        accessible
        accessibilityLabel={t('photos.photoLabel', { number: index + 1, kind })}
        source={{ uri: fileSystem.getUri(photo.path) }}
        allowDownscaling={false}
        // A disk cache would retain a copy of a deleted photo.
        cachePolicy="none"
        style={styles.image}
      />
    </ZoomableView>
  );
}

const styles = StyleSheet.create({ image: { flex: 1, pointerEvents: 'none' } });
