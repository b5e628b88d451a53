import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_BYTE_COUNT } from '../../domain/backup/backup';
import { BackupError, type BackupErrorCode } from '../../domain/backup/BackupError';
import type { ParseOptions } from '../../domain/pack/pack';
import { useCancellableTask, useServices } from '../../hooks';
import { formatByteCount } from '../../i18n/formatByteCount';

export interface BackupFailure {
  readonly code: BackupErrorCode | 'unexpected';
  readonly title: string;
  readonly message: string;
}

export type BackupTask = ReturnType<typeof useBackupTask>;

/** Runs an export or a restore with the screen kept awake, and converts its error to `failure`. */
export function useBackupTask() {
  const { t } = useTranslation();
  const { platform, recorder } = useServices();
  const cancellableTask = useCancellableTask();
  const [failure, setFailure] = useState<BackupFailure | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);

  function reportFailure(error: unknown) {
    const refusal = error instanceof BackupError ? error : null;
    if (!refusal) platform.logger.logError('Backup task failed', error);
    const code = refusal?.code ?? 'unexpected';
    const message = t(`backup.errors.${code}.message`, {
      limit: formatByteCount(MAX_BACKUP_BYTE_COUNT),
      size: formatByteCount(refusal?.details.missingByteCount ?? 0),
    });
    setFailure({ code, title: t(`backup.errors.${code}.title`), message });
  }

  function clearFailure() {
    setFailure(null);
  }

  async function runTask(task: (options: Required<ParseOptions>) => Promise<void>) {
    clearFailure();
    setIsCancelling(false);
    platform.device.setKeepAwake(true);
    await cancellableTask.runTask(task).catch(reportFailure);
    platform.device.setKeepAwake(recorder.state.value.status === 'recording');
  }

  function cancelTask() {
    setIsCancelling(true);
    cancellableTask.cancelTask();
  }

  const { progress } = cancellableTask;
  return { progress, failure, isCancelling, runTask, cancelTask, clearFailure };
}
