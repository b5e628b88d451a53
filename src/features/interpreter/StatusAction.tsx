import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getOppositeSide } from '../../domain/interpreter/interpreterTurn';
import { getDirectionModels } from '../../domain/language/languageModel';
import { useAction, useServices } from '../../hooks';
import { Button, Text } from '../../ui';
import { useModelDownload } from '../languageModels';
import type { ConversationProps } from './SideProps';

function ActionButton(props: ComponentProps<typeof Button>) {
  return <Button variant="secondary" size="small" style={styles.button} {...props} />;
}

function RetryButton({ conversation }: Pick<ConversationProps, 'conversation'>) {
  const { t } = useTranslation();
  return <ActionButton label={t('common.retry')} onPress={() => void conversation.retryTurn()} />;
}

function ModelAction({ conversation, state: { languages, speaker, turn } }: ConversationProps) {
  const { t } = useTranslation();
  const models = getDirectionModels(languages[speaker], languages[getOppositeSide(speaker)]);
  // A turn that already has text needs no speech model, which this phone may not support.
  const { status, isOnline, downloadModels } = useModelDownload(
    models.filter(({ kind }) => !turn || kind === 'translation'),
  );
  if (status === undefined) return null;
  if (status === 'installed' || status === 'unsupported')
    return <RetryButton conversation={conversation} />;
  if (!isOnline) return <Text color="textSecondary">{t('interpreter.recovery.offline')}</Text>;

  const isDownloading = status === 'downloading';
  return (
    <ActionButton
      icon={Download}
      label={t(
        isDownloading ? 'interpreter.recovery.downloading' : 'interpreter.recovery.download',
      )}
      isLoading={isDownloading}
      onPress={downloadModels}
    />
  );
}

/** The control with which the user cancels the current work or recovers from its failure. */
export function StatusAction({ conversation, state }: ConversationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useServices().platform;
  const openSettings = useAction(() => permissions.openSystemSettings());
  const { status, speaker, turn } = state;

  if (status === 'modelMissing') return <ModelAction conversation={conversation} state={state} />;
  if (status === 'failed') return <RetryButton conversation={conversation} />;
  if (status === 'denied' || status === 'microphoneDenied') {
    return <ActionButton label={t('interpreter.recovery.openSettings')} onPress={openSettings} />;
  }
  if (status === 'translating' && !turn) {
    return (
      <ActionButton label={t('common.cancel')} onPress={() => conversation.cancelTranscription()} />
    );
  }
  if (status === 'unsupported' && !turn) {
    return (
      <ActionButton
        label={t('interpreter.recovery.typeInstead')}
        onPress={() => navigation.navigate('InterpreterText', { side: speaker })}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
