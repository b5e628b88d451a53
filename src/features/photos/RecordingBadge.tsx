import AudioLines from 'lucide-react-native/icons/audio-lines';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useObservableValue, useServices } from '../../hooks';
import { Badge, spacing } from '../../ui';

const STATUS_APPEARANCES = {
  recording: { tone: 'danger', icon: AudioLines },
  interrupted: { tone: 'warning', icon: MicOff },
} as const;

/** Overlays the camera preview, which covers the recording panel, with the recorder's status. */
export function RecordingBadge() {
  const { t } = useTranslation();
  const { status } = useObservableValue(useServices().recorder.state);
  if (status === 'idle') return null;

  return (
    <Badge
      {...STATUS_APPEARANCES[status]}
      label={t(`activeVisit.status.${status}`)}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: spacing.md, bottom: spacing.xl, maxWidth: '45%' },
});
