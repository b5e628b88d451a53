import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Clip } from '../../domain/clip/clip';
import { getDirectionModels } from '../../domain/language/languageModel';
import { Button } from '../../ui';
import { useModelDownload } from '../languageModels';

/** Downloads the models for which `clip` is waiting. */
export function ClipModelButton({ clip }: { clip: Clip }) {
  const { t } = useTranslation();
  const { status, isOnline, downloadModels } = useModelDownload(
    getDirectionModels(clip.sourceLanguage, clip.targetLanguage),
  );
  const isDownloading = status === 'downloading';
  return (
    <Button
      variant={isOnline ? 'secondary' : 'neutral'}
      size="small"
      icon={isOnline ? Download : WifiOff}
      label={t(isDownloading ? 'languageModels.statuses.downloading' : 'languageModels.download')}
      isLoading={isDownloading}
      style={styles.button}
      onPress={downloadModels}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
