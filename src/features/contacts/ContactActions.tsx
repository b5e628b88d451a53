import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { deleteContact } from '../../database/contacts';
import type { Photo } from '../../domain/photo/photo';
import type { Contact } from '../../domain/visit/visitContact';
import { useDeleteConfirmation, useExclusiveAction, useServices } from '../../hooks';
import { Banner, Button } from '../../ui';

export function WechatBanner({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const { shareSheet } = useServices().platform;
  const [sharePicture] = useExclusiveAction(() => shareSheet.shareFile(photo.path, 'image/jpeg'));
  return (
    <Banner
      icon={QrCode}
      message={t('contacts.form.wechatHint')}
      action={{ label: t('contacts.form.sharePicture'), onPress: sharePicture }}
    />
  );
}

export function DeleteContactButton({
  contact,
  onDeleted,
}: {
  contact: Contact;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const { database } = useServices();
  const requestDeleteConfirmation = useDeleteConfirmation();
  const [confirmDeletion] = useExclusiveAction(async () => {
    const isConfirmed = await requestDeleteConfirmation({
      title: t('contacts.deletion.title'),
      message: contact.photoId ? t('contacts.deletion.photoKept') : undefined,
    });
    if (!isConfirmed) return;
    await deleteContact(database, contact.id);
    onDeleted();
  });
  return (
    <Button
      variant="dangerSubtle"
      icon={Trash}
      label={t('contacts.deletion.action')}
      onPress={confirmDeletion}
    />
  );
}
