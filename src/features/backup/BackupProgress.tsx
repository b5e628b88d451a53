import { useTranslation } from 'react-i18next';

import { EmptyState, type IconComponent, ScrollScreen, TaskProgressBar } from '../../ui';
import type { BackupTask } from './useBackupTask';

interface BackupProgressProps {
  icon: IconComponent;
  title: string;
  task: BackupTask;
}

export function BackupProgress({ icon, title, task }: BackupProgressProps) {
  const { t } = useTranslation();
  const progress = task.progress ?? 0;
  const statusText = task.isCancelling
    ? t('backup.progress.cancelling')
    : t('backup.progress.percentage', { percentage: Math.round(progress * 100) });
  const footer = (
    <TaskProgressBar
      label={t('backup.progress.label')}
      statusText={statusText}
      progress={progress}
      cancelAction={{
        label: t('common.cancel'),
        disabled: task.isCancelling,
        onPress: task.cancelTask,
      }}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <EmptyState icon={icon} title={title} message={t('backup.progress.message')} />
    </ScrollScreen>
  );
}
