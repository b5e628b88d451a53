import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { observeVisitPhotos } from '../../database/photos';
import type { Photo } from '../../domain/photo/photo';
import { useQuery } from '../../hooks';
import {
  Button,
  createThemedStyles,
  Pressable,
  radii,
  SCREEN_MARGIN,
  spacing,
  Text,
} from '../../ui';
import { PermissionBanner, usePermission } from '../permissions';
import { PhotoThumbnail } from './PhotoThumbnail';
import { useSavePhotos } from './useSavePhotos';

const TILE_SIZE = 96;

function PhotoTile({ photo, photoNumber }: { photo: Photo; photoNumber: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const kind = t(`photos.kinds.${photo.kind}`);
  return (
    <Pressable
      aria-label={t('photos.photoLabel', { number: photoNumber, kind })}
      onPress={() =>
        navigation.navigate('PhotoViewer', { visitId: photo.visitId, photoId: photo.id })
      }
    >
      <PhotoThumbnail photo={photo} size={TILE_SIZE} borderRadius={radii.button} />
      <View style={styles.kindTag}>
        <Text variant="caption" color="textOnInverse" maxFontSizeMultiplier={1.3}>
          {kind}
        </Text>
      </View>
    </Pressable>
  );
}

/** Camera and gallery buttons, then the visit's photos, newest first. Extends to the screen edges. */
export function PhotoStrip({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const photos = useQuery(observeVisitPhotos, visitId) ?? [];
  const isCameraDenied = usePermission('camera').status === 'denied';
  const { importPhotos, isImporting } = useSavePhotos(visitId, 'other');
  const hasPhotos = photos.length > 0;

  const sourceButtons = (
    <View style={[styles.buttons, !hasPhotos && styles.buttonRow]}>
      <Button
        variant="secondary"
        size="small"
        icon={Camera}
        label={t('photos.camera')}
        aria-label={t('photos.openCamera')}
        disabled={isCameraDenied}
        onPress={() => navigation.navigate('Camera', { visitId })}
        style={!hasPhotos && styles.wideButton}
      />
      <Button
        variant="neutral"
        size="small"
        icon={Images}
        label={t('photos.gallery')}
        aria-label={t('photos.addFromGallery')}
        isLoading={isImporting}
        onPress={importPhotos}
        style={!hasPhotos && styles.wideButton}
      />
    </View>
  );

  return (
    <View style={styles.container}>
      {isCameraDenied && <PermissionBanner kind="camera" />}
      {hasPhotos ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.tiles}
        >
          {sourceButtons}
          {photos
            .map((photo, index) => (
              <PhotoTile key={photo.id} photo={photo} photoNumber={index + 1} />
            ))
            .reverse()}
        </ScrollView>
      ) : (
        sourceButtons
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  strip: { marginHorizontal: -SCREEN_MARGIN },
  tiles: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  buttons: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row' },
  wideButton: { flex: 1 },
  kindTag: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceInverse,
  },
}));
