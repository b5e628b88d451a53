import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { firstValueFrom, timer } from 'rxjs';

import { useExclusiveAction, useServices } from '../../hooks';
import { BottomBar } from '../../ui';
import { InterruptionBanner } from './InterruptionBanner';
import { DOUBLE_TAP_INTERVAL_MS, RecordingPanel } from './RecordingPanel';
import type { VisitRecording } from './useVisitRecording';

interface RecordingFooterProps extends PropsWithChildren {
  visitId: string;
  recording: VisitRecording;
}

/** A bottom bar with `children` and any interruption. The recording panel replaces it. */
export function RecordingFooter({ visitId, recording, children }: RecordingFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platform, recorder } = useServices();
  const { state, startRecording } = recording;

  const [stopRecording, isStopping] = useExclusiveAction(async () => {
    await recorder.stopRecording();
    // The new clip is often out of view.
    if (recorder.state.value.status === 'idle') {
      platform.toaster.showToast(t('visit.recording.saved'), 'success');
    }
    await firstValueFrom(timer(DOUBLE_TAP_INTERVAL_MS));
  });

  if (state?.status === 'recording' || isStopping) {
    return (
      <RecordingPanel
        isStopping={isStopping}
        onStop={stopRecording}
        onOpenCamera={() => navigation.navigate('Camera', { visitId })}
      />
    );
  }
  return (
    <BottomBar>
      {state && (
        <InterruptionBanner
          reason={state.reason}
          onContinue={() => startRecording(state.request)}
        />
      )}
      {children}
    </BottomBar>
  );
}
