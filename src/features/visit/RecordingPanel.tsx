import Camera from 'lucide-react-native/icons/camera';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isInputSilent, MAX_CLIP_DURATION_MS } from '../../domain/audio/recordingMeter';
import { useObservableSelector, useServices } from '../../hooks';
import { formatDuration } from '../../i18n';
import {
  Banner,
  BottomBar,
  Button,
  createThemedStyles,
  IconButton,
  radii,
  shadows,
  spacing,
  Text,
  Waveform,
} from '../../ui';

/**
 * Stop has the same position as Record and Finish visit. So that a double tap triggers only one of
 * them, Stop is disabled for this long after a start, and the panel stays this long after a stop.
 */
export const DOUBLE_TAP_INTERVAL_MS = 350;

// RecordingTimer and LevelMeter subscribe separately, so that a buffer re-renders nothing else.
function RecordingTimer() {
  const { meter } = useServices().recorder;
  const duration = useObservableSelector(meter, ({ durationMs }) => formatDuration(durationMs));
  return (
    <Text role="timer" variant="title" isTabular>
      {duration}
    </Text>
  );
}

function LevelMeter() {
  const { t } = useTranslation();
  const levels = useObservableSelector(useServices().recorder.meter, (meter) => meter.levels);
  return (
    <View accessible role="img" aria-label={t('visit.recording.level')}>
      <Waveform isLive levels={levels} height={56} color="danger" />
    </View>
  );
}

interface RecordingPanelProps {
  isStopping: boolean;
  onStop: () => void;
  onOpenCamera: () => void;
}

export function RecordingPanel({ isStopping, onStop, onOpenCamera }: RecordingPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { meter } = useServices().recorder;
  const isSilent = useObservableSelector(meter, isInputSilent);
  const isStarting = useObservableSelector(
    meter,
    ({ durationMs }) => durationMs < DOUBLE_TAP_INTERVAL_MS,
  );
  return (
    <BottomBar style={styles.panel}>
      {isSilent && <Banner tone="warning" message={t('visit.recording.silent')} />}
      <View style={styles.row}>
        <View style={styles.indicator} />
        <Text role="status" variant="headline" style={styles.fill}>
          {t('visit.recording.title')}
        </Text>
        <RecordingTimer />
        <Text variant="footnote" color="textSecondary" isTabular>
          / {formatDuration(MAX_CLIP_DURATION_MS)}
        </Text>
      </View>
      <LevelMeter />
      <View style={styles.row}>
        <Button
          label={t('visit.recording.stop')}
          variant="danger"
          icon={Square}
          isIconFilled
          isLoading={isStopping}
          disabled={isStarting}
          onPress={onStop}
          style={styles.fill}
        />
        <IconButton
          icon={Camera}
          label={t('visit.recording.takePhoto')}
          onPress={onOpenCamera}
          style={styles.cameraButton}
        />
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: 0,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  indicator: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.danger },
  cameraButton: {
    width: 60,
    alignSelf: 'stretch',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
