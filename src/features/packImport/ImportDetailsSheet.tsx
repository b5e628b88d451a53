import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../routes';
import { Banner } from '../../ui';
import { ShowDetailsForm } from '../showForm';
import { useImportState } from './PackImportProvider';
import { useCommitPack } from './useCommitPack';

function suggestShowName(fileName: string): string {
  return fileName
    .normalize('NFC')
    .replace(/\.[a-z]+$/i, '')
    .replace(/[_-]+/g, ' ');
}

/** Asks for the show that a parsed exhibitor table belongs to. */
export function ImportDetailsSheet({ navigation }: ScreenProps<'ImportDetails'>) {
  const { t } = useTranslation();
  const [importState, setImportState] = useImportState();
  const commitPack = useCommitPack();

  useEffect(() => () => setImportState({ status: 'idle' }), [setImportState]);

  if (importState.status !== 'awaitingDetails') return null;
  const { fileName, pack } = importState;

  return (
    <ShowDetailsForm
      title={t('packImport.details.title')}
      submitLabel={t('packImport.details.submit', { count: pack.exhibitors.length })}
      initialValues={{ name: suggestShowName(fileName) }}
      onSubmit={async (details) => navigation.replace('ShowHome', await commitPack(pack, details))}
    >
      <Banner icon={FileSpreadsheet} message={fileName} />
    </ShowDetailsForm>
  );
}
