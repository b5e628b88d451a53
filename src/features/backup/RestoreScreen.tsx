import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { markShowsBackedUp } from '../../database/showBackupStatus';
import { getShows } from '../../database/shows';
import type { RestoreSummary } from '../../domain/backup/backup';
import { useExclusiveAction, useServices } from '../../hooks';
import type { RouteParameters, ScreenProps } from '../../routes';
import { inspectBackup, restoreBackup } from '../../services/backup/restoreBackup';
import { radii, ScrollScreen, Skeleton } from '../../ui';
import { BackupProgress } from './BackupProgress';
import { RestoreFailure } from './RestoreFailure';
import { RestorePreview } from './RestorePreview';
import { RestoreResult } from './RestoreResult';
import { useBackupTask } from './useBackupTask';

function FileRestore({ file }: RouteParameters['Restore']) {
  const { t } = useTranslation();
  const services = useServices();
  const { database, platform } = services;
  const task = useBackupTask();
  const [summary, setSummary] = useState<RestoreSummary | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  const [inspectFile] = useExclusiveAction(() => {
    setSummary(null);
    return task.runTask(async () => setSummary(await inspectBackup(services, file)));
  });
  useEffect(() => inspectFile(), [inspectFile]);

  const [restoreFile] = useExclusiveAction(() =>
    task.runTask(async (options) => {
      const storedShowIds = new Set((await getShows(database)).map(({ id }) => id));
      const { shows, createdAt } = await restoreBackup(services, file, options);
      setIsRestored(true);
      platform.haptics.playEffect('success');
      // A show that was already stored can have older records that the archive lacks.
      const addedShowIds = shows.map(({ id }) => id).filter((id) => !storedShowIds.has(id));
      await markShowsBackedUp(database, addedShowIds, createdAt);
    }),
  );

  if (summary && isRestored) return <RestoreResult outcome="done" shows={summary.shows} />;
  if (task.failure) return <RestoreFailure failure={task.failure} onRetry={inspectFile} />;
  if (!summary) {
    return (
      <ScrollScreen aria-busy>
        <Skeleton height={110} radius={radii.card} />
        <Skeleton width="45%" />
        <Skeleton height={240} radius={radii.card} />
      </ScrollScreen>
    );
  }
  if (summary.added.rowCount + summary.added.fileCount === 0)
    return <RestoreResult outcome="nothingNew" shows={summary.shows} />;
  if (task.progress !== null)
    return <BackupProgress icon={ArchiveRestore} title={t('backup.restore.pending')} task={task} />;
  return <RestorePreview summary={summary} onConfirm={restoreFile} />;
}

export function RestoreScreen({ navigation, route }: ScreenProps<'Restore'>) {
  const { t } = useTranslation();
  const title = t('backup.restore.title');

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return <FileRestore key={route.params.file.uri} file={route.params.file} />;
}
