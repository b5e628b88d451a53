import IdCard from 'lucide-react-native/icons/id-card';
import ImageIcon from 'lucide-react-native/icons/image';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { updatePhoto } from '../../database/photos';
import { type Photo, PHOTO_KINDS, type PhotoKind } from '../../domain/photo/photo';
import { useAction, useServices } from '../../hooks';
import { useOptionPicker } from '../optionPicker';

const PHOTO_KIND_ICONS = { booth: Store, card: IdCard, product: Package, other: ImageIcon };

/** Returns a handler that lets the user change a photo's kind or delete it. */
export function usePhotoMenu(): (photo: Photo) => void {
  const { t } = useTranslation();
  const { database, mediaStore, platform } = useServices();
  const pickOption = useOptionPicker();

  async function confirmDeletion(photo: Photo) {
    const isConfirmed = await platform.dialogs.requestConfirmation({
      title: t('photos.deleteConfirmation.title'),
      message: t('photos.deleteConfirmation.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await mediaStore.deletePhoto(photo.id);
  }

  return useAction(async (photo: Photo) => {
    const selection = await pickOption<PhotoKind | 'delete'>({
      title: t('photos.photoType'),
      selectedValue: photo.kind,
      options: [
        ...PHOTO_KINDS.map((kind) => ({
          value: kind,
          label: t(`photos.kinds.${kind}`),
          icon: PHOTO_KIND_ICONS[kind],
        })),
        { value: 'delete', label: t('photos.deletePhoto'), icon: Trash, isDestructive: true },
      ],
    });
    if (selection === 'delete') await confirmDeletion(photo);
    else if (selection) await updatePhoto(database, photo.id, { kind: selection });
  });
}
