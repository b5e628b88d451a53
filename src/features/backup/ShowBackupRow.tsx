import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import type { ShowBackupStatus } from '../../domain/show/backupReminder';
import { ListRow } from '../../ui';
import { useTimestampFormatter } from './useTimestampFormatter';

export function ShowBackupRow({ showId, status }: { showId: string; status: ShowBackupStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimestamp = useTimestampFormatter();

  return (
    <ListRow
      icon={Archive}
      iconTone={status.pendingVisitCount === 0 ? 'success' : 'accent'}
      title={t('backup.title')}
      subtitle={
        status.backedUpAt === null
          ? t('backup.status.never')
          : t('backup.status.latest', formatTimestamp(status.backedUpAt))
      }
      onPress={() => navigation.navigate('Backup', { showId })}
    />
  );
}
