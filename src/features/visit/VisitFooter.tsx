import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { firstValueFrom, timer } from 'rxjs';

import { useExclusiveAction, useServices } from '../../hooks';
import { BottomBar, Button, IconButton, spacing } from '../../ui';
import { InterruptionBanner } from './InterruptionBanner';
import { DOUBLE_TAP_INTERVAL_MS, RecordingPanel } from './RecordingPanel';
import type { VisitRecording } from './useVisitRecording';

interface VisitFooterProps {
  visitId: string;
  recording: VisitRecording;
  isFinishing: boolean;
  onFinish: () => void;
  onEditNotes: () => void;
}

export function VisitFooter({
  visitId,
  recording,
  isFinishing,
  onFinish,
  onEditNotes,
}: VisitFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platform, recorder } = useServices();
  const { state, startRecording } = recording;
  const openCamera = () => navigation.navigate('Camera', { visitId });

  const [stopRecording, isStopping] = useExclusiveAction(async () => {
    await recorder.stopRecording();
    // A clip without a question is listed below the questions, usually out of view.
    if (!state?.request.question && recorder.state.value.status === 'idle') {
      platform.toaster.showToast(t('visit.recording.saved'), 'success');
    }
    await firstValueFrom(timer(DOUBLE_TAP_INTERVAL_MS));
  });

  if (state?.status === 'recording' || isStopping) {
    return (
      <RecordingPanel isStopping={isStopping} onStop={stopRecording} onOpenCamera={openCamera} />
    );
  }

  const tools = [
    {
      icon: Mic,
      label: t('visit.toolbar.record'),
      disabled: recording.isMicrophoneDenied,
      onPress: () => startRecording({ kind: 'answer', question: null }),
    },
    { icon: Camera, label: t('visit.toolbar.photo'), onPress: openCamera },
    { icon: Pencil, label: t('visit.toolbar.note'), onPress: onEditNotes },
  ];
  return (
    <BottomBar>
      {state && (
        <InterruptionBanner
          reason={state.reason}
          onContinue={() => startRecording(state.request)}
        />
      )}
      <View style={styles.toolbar}>
        {tools.map((tool) => (
          <IconButton key={tool.label} caption={tool.label} style={styles.tool} {...tool} />
        ))}
        <Button
          label={t('visit.finish')}
          isLoading={isFinishing}
          onPress={onFinish}
          style={styles.finishButton}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginLeft: -spacing.xs },
  tool: { minWidth: 60 },
  finishButton: { flex: 1, marginLeft: spacing.md },
});
