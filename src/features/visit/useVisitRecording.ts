import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Visit } from '../../domain/visit/visit';
import { useExclusiveAction, useObservableSelector, useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import type { RecorderState, RecordingRequest } from '../../services/recorder';
import { usePermission } from '../permissions';

type RecordingSubject = Pick<RecordingRequest, 'kind' | 'question'>;

export interface VisitRecording {
  /** Null unless the recorder is recording, or was interrupted in, this visit. */
  readonly state: Exclude<RecorderState, { status: 'idle' }> | null;
  readonly isMicrophoneDenied: boolean;
  readonly isSpeechDenied: boolean;
  /** Saves the clip in progress, if any, so that moving to the next question takes one tap. */
  readonly startRecording: (subject: RecordingSubject) => void;
}

export function useVisitRecording(visit: Visit): VisitRecording {
  const { t } = useTranslation();
  const { platform, recorder } = useServices();
  const interfaceLanguage = useInterfaceLanguage();
  const microphone = usePermission('microphone');
  const speech = usePermission('speech');
  const state = useObservableSelector(recorder.state, (current) =>
    current.status !== 'idle' && current.request.visitId === visit.id ? current : null,
  );

  const [startRecording] = useExclusiveAction(async ({ kind, question }: RecordingSubject) => {
    if (!(await microphone.requestPermission())) return;
    Keyboard.dismiss();
    await recorder.stopRecording();
    try {
      await recorder.startRecording({
        visitId: visit.id,
        kind,
        question,
        sourceLanguage: kind === 'memo' ? interfaceLanguage : visit.counterpartLanguage,
        targetLanguage: interfaceLanguage,
      });
    } catch (error) {
      platform.logger.logError(`Failed to start recording in visit ${visit.id}`, error);
      await platform.dialogs.showAlert({
        title: t('visit.recording.startFailed.title'),
        message: t('visit.recording.startFailed.message'),
        confirmLabel: t('common.ok'),
      });
    }
  });

  return {
    state,
    isMicrophoneDenied: microphone.status === 'denied',
    isSpeechDenied: speech.status === 'denied',
    startRecording,
  };
}
