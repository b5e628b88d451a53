import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getShow } from '../../database/shows';
import type { Pack, ParseOptions } from '../../domain/pack/pack';
import { PackError } from '../../domain/pack/PackError';
import { scaleProgress } from '../../domain/pack/scaleProgress';
import { isSameShow, type ShowDetails } from '../../domain/show/showDetails';
import { useAction, useServices, useCancellableTask } from '../../hooks';
import { formatDateRange, useInterfaceLanguage } from '../../i18n';
import type { RouteParameters } from '../../routes';
import { isBackupFile } from '../../services/backup/isBackupFile';
import { readImportFile, type TableDraft } from '../../services/readImportFile';
import { useCommitPack } from './useCommitPack';

const READ_PROGRESS_SHARE = 0.7;

type FileImportState =
  | { readonly status: 'pending' }
  | { readonly status: 'preview'; readonly draft: TableDraft }
  | { readonly status: 'failed'; readonly error: unknown };

/** Reads `file` on mount. A pack is imported, a table is previewed, and a backup opens Restore. */
export function useFileImport({ file, showId }: RouteParameters['Import']) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const navigation = useNavigation();
  const services = useServices();
  const commitPack = useCommitPack(showId);
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [state, setState] = useState<FileImportState>({ status: 'pending' });

  function cancelImport() {
    cancelTask();
    navigation.goBack();
  }

  async function confirmDestination(packShow: ShowDetails): Promise<boolean> {
    const show = showId ? await getShow(services.database, showId) : null;
    if (!show || isSameShow(packShow, show)) return true;
    return services.platform.dialogs.requestConfirmation({
      title: t('packImport.otherShow.title'),
      message: t('packImport.otherShow.message', {
        packName: packShow.name,
        dates: formatDateRange(packShow.startDate, packShow.endDate, language),
        showName: show.name,
      }),
      confirmLabel: t('common.add'),
      cancelLabel: t('packImport.otherShow.decline'),
    });
  }

  async function confirmAndCommitPack(pack: Pack, options: ParseOptions) {
    if (!pack.show) throw new PackError('missingShowName');
    if (await confirmDestination(pack.show))
      await commitPack(pack, showId ? { showId } : pack.show, options);
    else cancelImport();
  }

  const loadFile = useAction(async (encoding?: string) => {
    setState({ status: 'pending' });
    try {
      await runTask(async (options) => {
        if (await isBackupFile(services.platform.fileSystem, file)) {
          if (!options.signal.aborted)
            navigation.dispatch(StackActions.replace('Restore', { file }));
          return;
        }
        const source = await readImportFile(services, file, {
          ...scaleProgress(options, 0, READ_PROGRESS_SHARE),
          encoding,
        });
        if (source.kind === 'table') setState({ status: 'preview', draft: source });
        else
          await confirmAndCommitPack(source.pack, scaleProgress(options, READ_PROGRESS_SHARE, 1));
      });
    } catch (error) {
      if (!(error instanceof PackError)) services.platform.logger.logError('Import failed', error);
      setState({ status: 'failed', error });
    }
  });

  useEffect(() => loadFile(), [loadFile]);

  return { state, progress, loadFile, cancelImport };
}
