import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { observeVisitPhotos } from '../../database/photos';
import { useQuery } from '../../hooks';
import { createThemedStyles, Pressable, radii, spacing, Text } from '../../ui';
import { PhotoThumbnail } from './PhotoThumbnail';

/** Overlays the camera preview with the last saved photo and the visit's photo count. */
export function LatestPhoto({ visitId, disabled }: { visitId: string; disabled: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const photos = useQuery(observeVisitPhotos, visitId) ?? [];
  const latestPhoto = photos.at(-1);
  if (!latestPhoto) return null;
  return (
    <Pressable
      aria-live="polite"
      aria-busy={disabled}
      disabled={disabled}
      onPress={() => navigation.navigate('PhotoViewer', { visitId })}
      style={styles.overlay}
    >
      <PhotoThumbnail photo={latestPhoto} size={44} />
      <Text variant="footnote" weight="semibold" color="textOnInverse" isTabular>
        {t('photos.photoCount', { count: photos.length })}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.scrim,
  },
}));
