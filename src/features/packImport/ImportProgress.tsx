import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListGroup, ListRow, useTheme } from '../../ui';
import { useImportState } from './PackImportProvider';

/** Renders nothing unless a file is being imported. */
export function ImportProgress() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [state] = useImportState();
  if (state.status !== 'importing') return null;

  return (
    <ListGroup accessible role="status" aria-live="polite">
      <ListRow
        title={t('packImport.importing')}
        subtitle={state.fileName}
        leading={<ActivityIndicator aria-hidden color={colors.accent} />}
      />
    </ListGroup>
  );
}
