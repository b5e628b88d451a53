import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { isBackupDue, type ShowBackupStatus } from '../../domain/show/backupReminder';
import { useServices } from '../../hooks';
import { Banner } from '../../ui';

export function BackupReminder({ showId, status }: { showId: string; status: ShowBackupStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appLifecycle, clock } = useServices().platform;
  const isDue = useSyncExternalStore(
    useCallback((onChange) => appLifecycle.addListener(onChange), [appLifecycle]),
    () => isBackupDue(status, clock.getTimestamp(), clock.getUtcOffsetMinutes()),
  );

  if (!isDue) return null;
  return (
    <Banner
      icon={Archive}
      title={t('backup.reminder.title', { count: status.pendingVisitCount })}
      message={t('backup.reminder.message')}
      action={{
        label: t('backup.reminder.action'),
        onPress: () => navigation.navigate('Backup', { showId, includesAudio: false }),
      }}
    />
  );
}
