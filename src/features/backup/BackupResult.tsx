import { useNavigation } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { markShowsBackedUp } from '../../database/showBackupStatus';
import { getShows } from '../../database/shows';
import { BACKUP_MIME_TYPE, type BackupFile, type BackupScope } from '../../domain/backup/backup';
import { useExclusiveAction, useServices } from '../../hooks';
import { formatByteCount } from '../../i18n/formatByteCount';
import { BottomBar, Button, EmptyState, ScrollScreen, Text } from '../../ui';

/**
 * Shares `file` on mount. The share sheet does not report a cancellation, so the backup is
 * recorded only when the user confirms it.
 */
export function BackupResult({ file, scope }: { file: BackupFile; scope: BackupScope }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, platform } = useServices();

  const [shareFile] = useExclusiveAction(() =>
    platform.shareSheet.shareFile(file.path, BACKUP_MIME_TYPE),
  );
  useEffect(() => shareFile(), [shareFile]);

  const [confirmBackup] = useExclusiveAction(async () => {
    const showIds = scope.showId ? [scope.showId] : (await getShows(database)).map(({ id }) => id);
    await markShowsBackedUp(database, showIds, file.createdAt);
    platform.toaster.showToast(t('backup.ready.saved'), 'success');
    navigation.goBack();
  });

  const footer = (
    <BottomBar variant="plain">
      <Button label={t('backup.ready.confirm')} onPress={confirmBackup} />
      <Button
        variant="secondary"
        icon={Share}
        label={t('backup.ready.shareAgain')}
        onPress={shareFile}
      />
    </BottomBar>
  );

  return (
    <ScrollScreen footer={footer}>
      <EmptyState
        icon={FileArchive}
        title={t('backup.ready.title')}
        message={t('backup.ready.message')}
      >
        <Text variant="footnote" weight="semibold" align="center">
          {`${file.path.split('/').pop()}\n${formatByteCount(file.byteCount)}`}
        </Text>
      </EmptyState>
    </ScrollScreen>
  );
}
