import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteParameters, ScreenProps } from '../../routes';
import { EmptyState, ScrollScreen } from '../../ui';
import { ImportFailure } from './ImportFailure';
import { ProgressFooter } from './ProgressFooter';
import { TablePreview } from './TablePreview';
import { useFileImport } from './useFileImport';

function FileImport({ file, showId }: RouteParameters['Import']) {
  const { t } = useTranslation();
  const { state, progress, loadFile, cancelImport } = useFileImport({ file, showId });

  if (state.status === 'preview')
    return <TablePreview file={file} showId={showId} initialDraft={state.draft} />;
  if (state.status === 'failed')
    return <ImportFailure error={state.error} showId={showId} onRetry={loadFile} />;
  return (
    <ScrollScreen footer={<ProgressFooter progress={progress ?? 0} onCancel={cancelImport} />}>
      <EmptyState icon={FileSpreadsheet} title={t('packImport.importing')} message={file.name} />
    </ScrollScreen>
  );
}

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>) {
  const { t } = useTranslation();

  useLayoutEffect(() => {
    navigation.setOptions({ title: t('packImport.title') });
  }, [navigation, t]);

  return <FileImport key={route.params.file.uri} {...route.params} />;
}
