import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import type { LanguageModel } from '../../domain/language/languageModel';
import { BottomBar, Button } from '../../ui';
import { useModelDownload } from '../languageModels';

export function DownloadAllBar({ models }: { models: readonly LanguageModel[] }) {
  const { t } = useTranslation();
  const { isOnline, downloadModels } = useModelDownload(models);
  return (
    <BottomBar>
      <Button
        icon={isOnline ? Download : WifiOff}
        label={t(isOnline ? 'offlineReadiness.downloadAll' : 'offlineReadiness.connectToDownload')}
        variant={isOnline ? 'primary' : 'neutral'}
        onPress={downloadModels}
      />
    </BottomBar>
  );
}
