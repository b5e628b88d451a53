import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Pack } from '../../domain/pack/pack';
import { PackError } from '../../domain/pack/PackError';
import type { Show } from '../../domain/show/show';
import { isSameShow } from '../../domain/show/showDetails';
import { useExclusiveAction, useServices } from '../../hooks';
import { formatDateRange, useInterfaceLanguage } from '../../i18n';
import type { ExternalFile } from '../../platform/FileSystem';
import { readPackFile } from '../../services/importPack';
import { formatPackError } from './importMessages';
import { type ImportState, useImportState } from './PackImportProvider';
import { useCommitPack } from './useCommitPack';

/**
 * Returns a function that opens the file picker and imports the chosen file into `show`. Without
 * `show`, the pack names the show, and a table opens a form that asks for it.
 */
export function useImportPack(): (show?: Show) => void {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const navigation = useNavigation();
  const services = useServices();
  const { dialogs, filePicker } = services.platform;
  const [importState, setImportState] = useImportState();
  const commitPack = useCommitPack();

  async function confirmDestination(pack: Pack, show: Show): Promise<boolean> {
    if (!pack.show || isSameShow(pack.show, show)) return true;
    return dialogs.requestConfirmation({
      title: t('packImport.otherShow.title'),
      message: t('packImport.otherShow.message', {
        packName: pack.show.name,
        dates: formatDateRange(pack.show.startDate, pack.show.endDate, language),
        showName: show.name,
      }),
      confirmLabel: t('common.add'),
      cancelLabel: t('common.cancel'),
    });
  }

  async function importFile(file: ExternalFile, show?: Show): Promise<void> {
    let finalState: ImportState = { status: 'idle' };
    setImportState({ status: 'importing', fileName: file.name });
    try {
      const pack = await readPackFile(services, file);
      if (show && !(await confirmDestination(pack, show))) return;
      const destination = show ? { showId: show.id } : pack.show;
      if (destination)
        navigation.navigate('ShowHome', await commitPack(pack, destination), { pop: true });
      else finalState = { status: 'awaitingDetails', fileName: file.name, pack };
    } finally {
      setImportState(finalState);
    }
    if (finalState.status === 'awaitingDetails') navigation.navigate('ImportDetails');
  }

  async function pickAndImportFile(show?: Show): Promise<void> {
    if (importState.status === 'importing') return;
    const file = await filePicker.pickDocument();
    if (!file) return;
    try {
      await importFile(file, show);
    } catch (error) {
      if (!(error instanceof PackError)) throw error;
      const shouldRetry = await dialogs.requestConfirmation({
        title: t('packImport.failure.title'),
        message: formatPackError(t, error),
        confirmLabel: t('packImport.failure.chooseAgain'),
        cancelLabel: t('common.close'),
      });
      if (shouldRetry) await pickAndImportFile(show);
    }
  }

  const [startImport] = useExclusiveAction(pickAndImportFile);
  return startImport;
}
