import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { PackError } from '../../domain/pack/PackError';
import { useAction } from '../../hooks';
import { describePackError } from '../../i18n/describePackError';
import { BottomBar, Button, EmptyState, ScrollScreen, Text } from '../../ui';
import { useOptionPicker } from '../optionPicker';
import { listEncodingOptions } from './settingOptions';
import { useImportPack } from './useImportPack';

interface ImportFailureProps {
  error: unknown;
  showId: string | undefined;
  onRetry: (encoding?: string) => void;
}

export function ImportFailure({ error, showId, onRetry }: ImportFailureProps) {
  const { t } = useTranslation();
  const startImport = useImportPack();
  const pickOption = useOptionPicker();
  const isPackError = error instanceof PackError;

  const retryWithEncoding = useAction(async () => {
    const encoding = await pickOption({
      title: t('packImport.settings.encoding'),
      options: listEncodingOptions(t),
    });
    if (encoding) onRetry(encoding);
  });

  const footer = (
    <BottomBar variant="plain">
      <Button
        label={t('packImport.failure.chooseAgain')}
        onPress={() => startImport(showId ? { id: showId } : undefined)}
      />
      {isPackError && error.code === 'unsupportedEncoding' && (
        <Button
          label={t('packImport.failure.chooseEncoding')}
          variant="secondary"
          onPress={retryWithEncoding}
        />
      )}
      {!isPackError && (
        <Button label={t('common.retry')} variant="secondary" onPress={() => onRetry()} />
      )}
    </BottomBar>
  );

  return (
    <ScrollScreen footer={footer}>
      <EmptyState
        icon={FileX}
        tone="danger"
        title={t('packImport.failure.title')}
        message={isPackError ? describePackError(t, error) : t('packImport.failure.unexpected')}
      >
        <Text variant="footnote" color="textSecondary">
          {t('packImport.failure.unchanged')}
        </Text>
      </EmptyState>
    </ScrollScreen>
  );
}
