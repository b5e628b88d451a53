import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setPhotoKind } from '../../database/businessCards';
import { observeVisitPhotos } from '../../database/photos';
import type { PhotoKind } from '../../domain/photo/photo';
import { clampNumber } from '../../domain/plan/viewport';
import {
  useAction,
  useDeleteConfirmation,
  useExclusiveAction,
  useQuery,
  useServices,
} from '../../hooks';
import type { ScreenProps } from '../../routes';
import { IconButton, spacing } from '../../ui';
import { MediaScreen } from './MediaScreen';
import { PhotoKindSelector } from './PhotoKindSelector';
import { PhotoPager } from './PhotoPager';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { visitId, photoId } = route.params;
  const { t } = useTranslation();
  const confirmDeletion = useDeleteConfirmation();
  const { database, mediaStore } = useServices();
  const loadedPhotos = useQuery(observeVisitPhotos, visitId);
  const [pageIndex, setPageIndex] = useState<number | null>(null);

  const photos = loadedPhotos ?? [];
  const initialIndex = photoId ? photos.findIndex(({ id }) => id === photoId) : photos.length - 1;
  const currentIndex = clampNumber(pageIndex ?? initialIndex, 0, photos.length - 1);
  const photo = photos[currentIndex];

  const isEmpty = loadedPhotos?.length === 0;
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  const changeKind = useAction((id: string, kind: PhotoKind) => setPhotoKind(database, id, kind));

  const [confirmAndDeletePhoto] = useExclusiveAction(async (id: string) => {
    // After the deletion, `photoId` may no longer determine an index.
    setPageIndex(currentIndex);
    const isConfirmed = await confirmDeletion({
      title: t('photos.deleteConfirmation.title'),
      message: t('photos.deleteConfirmation.message'),
    });
    if (isConfirmed) await mediaStore.deletePhoto(id);
  });

  return (
    <MediaScreen>
      <View style={styles.header}>
        <IconButton
          icon={X}
          color="textOnInverse"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        {photo && (
          <IconButton
            icon={Trash}
            color="textOnInverse"
            label={t('photos.deletePhoto')}
            onPress={() => confirmAndDeletePhoto(photo.id)}
          />
        )}
      </View>
      {photo && (
        <>
          <PhotoPager photos={photos} currentIndex={currentIndex} onIndexChange={setPageIndex} />
          <PhotoKindSelector value={photo.kind} onChange={(kind) => changeKind(photo.id, kind)} />
        </>
      )}
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
});
