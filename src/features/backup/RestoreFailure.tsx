import ArchiveX from 'lucide-react-native/icons/archive-x';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, EmptyState, ScrollScreen, Text } from '../../ui';
import type { BackupFailure } from './useBackupTask';
import { usePickBackup } from './usePickBackup';

interface RestoreFailureProps {
  failure: BackupFailure;
  onRetry: () => void;
}

export function RestoreFailure({
  failure: { code, title, message },
  onRetry,
}: RestoreFailureProps) {
  const { t } = useTranslation();
  const [pickBackup, isPicking] = usePickBackup();
  const isRetryable = code === 'insufficientSpace' || code === 'unexpected';
  const footer = (
    <BottomBar variant="plain">
      {isRetryable && <Button label={t('common.retry')} onPress={onRetry} />}
      <Button
        variant={isRetryable ? 'secondary' : 'primary'}
        label={t('backup.restore.chooseAgain')}
        isLoading={isPicking}
        onPress={pickBackup}
      />
    </BottomBar>
  );

  return (
    <ScrollScreen footer={footer}>
      <EmptyState icon={ArchiveX} tone="danger" title={title} message={message}>
        <Text variant="footnote" color="textSecondary" align="center">
          {t('backup.restore.unchanged')}
        </Text>
      </EmptyState>
    </ScrollScreen>
  );
}
