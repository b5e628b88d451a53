import Archive from 'lucide-react-native/icons/archive';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupFile, BackupScope } from '../../domain/backup/backup';
import { useExclusiveAction, useServices } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { createBackup } from '../../services/backup/createBackup';
import { BackupForm } from './BackupForm';
import { BackupProgress } from './BackupProgress';
import { BackupResult } from './BackupResult';
import { useBackupTask } from './useBackupTask';

export function BackupScreen({ navigation, route }: ScreenProps<'Backup'>) {
  const { t } = useTranslation();
  const { showId = null, includesAudio = true } = route.params;
  const services = useServices();
  const task = useBackupTask();
  const [scope, setScope] = useState<BackupScope>({ showId, includesAudio });
  const [file, setFile] = useState<BackupFile | null>(null);

  useLayoutEffect(() => navigation.setOptions({ title: t('backup.title') }), [navigation, t]);

  const [startBackup] = useExclusiveAction(() =>
    task.runTask(async (options) => {
      const createdFile = await createBackup(services, scope, options);
      if (!options.signal.aborted) setFile(createdFile);
    }),
  );

  function changeScope(changes: Partial<BackupScope>) {
    task.clearFailure();
    setScope((currentScope) => ({ ...currentScope, ...changes }));
  }

  if (file) return <BackupResult file={file} scope={scope} />;
  if (task.progress !== null)
    return <BackupProgress icon={Archive} title={t('backup.create.pending')} task={task} />;
  return (
    <BackupForm
      scope={scope}
      failure={task.failure}
      onChange={changeScope}
      onSubmit={startBackup}
    />
  );
}
