import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks';
import { IconButton } from '../../ui';
import { PlayPauseButton, useIsAudioMissing } from '../clips';

export function TurnPlayButton({ id, audioPath }: { id: string; audioPath: string }) {
  const { t } = useTranslation();
  const { toaster } = useServices().platform;
  const isAudioMissing = useIsAudioMissing(audioPath);

  if (!isAudioMissing) return <PlayPauseButton clip={{ id, audioPath }} />;
  const label = t('backup.missingAudio.title');
  return (
    <IconButton
      icon={VolumeOff}
      color="textSecondary"
      label={label}
      onPress={() => toaster.showToast(label, 'neutral')}
    />
  );
}
