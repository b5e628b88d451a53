import { useTranslation } from 'react-i18next';

import { TaskProgressBar } from '../../ui';

interface ProgressFooterProps {
  /** At 1, only the final transaction remains, which cannot be cancelled. */
  progress: number;
  onCancel: () => void;
}

export function ProgressFooter({ progress, onCancel }: ProgressFooterProps) {
  const { t } = useTranslation();
  const isFinishing = progress === 1;

  return (
    <TaskProgressBar
      label={t('packImport.progress.label')}
      statusText={
        isFinishing
          ? t('packImport.progress.finishing')
          : t('packImport.progress.percentage', { percentage: Math.round(progress * 100) })
      }
      progress={progress}
      cancelAction={{ label: t('common.cancel'), disabled: isFinishing, onPress: onCancel }}
    />
  );
}
