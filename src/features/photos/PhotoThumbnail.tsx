import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { Photo } from '../../domain/photo/photo';
import { useServices } from '../../hooks';
import { createThemedStyles, radii } from '../../ui';

interface PhotoThumbnailProps {
  photo: Photo;
  size: number;
  borderRadius?: number;
}

/** A decorative square image; the enclosing control supplies the accessible name. */
export function PhotoThumbnail({ photo, size, borderRadius = radii.badge }: PhotoThumbnailProps) {
  const { fileSystem } = useServices().platform;
  const styles = useStyles();
  return (
    <Image
      aria-hidden
      source={{ uri: fileSystem.getUri(photo.thumbnailPath) }}
      recyclingKey={photo.id}
      // A disk cache would retain a copy of a deleted photo.
      cachePolicy="memory"
      style={[styles.image, { width: size, height: size, borderRadius }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
