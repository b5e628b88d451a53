import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../domain/language/language';
import { useAction, useServices } from '../../hooks';

/** Reads text aloud until the component unmounts, and tells the user when the voice fails. */
export function useSpeech() {
  const { t } = useTranslation();
  const { platform, playback, recorder } = useServices();
  const { dialogs, logger, speechSynthesizer, toaster } = platform;
  // A replaced utterance settles after its successor has started.
  const [utteranceCount, setUtteranceCount] = useState(0);

  useEffect(() => () => speechSynthesizer.stopSpeaking(), [speechSynthesizer]);

  const speakText = useAction(async (text: string, language: Language) => {
    // On iOS, speech switches the audio session to playback, which ends the microphone stream.
    if (recorder.state.value.status === 'recording') {
      await recorder.stopRecording();
      toaster.showToast(t('phrases.speech.recordingStopped'), 'neutral');
    }
    playback.stopPlayback();
    setUtteranceCount((count) => count + 1);
    try {
      await speechSynthesizer.speakText(text, language);
    } catch (error) {
      logger.logError(`Failed to synthesize speech in ${language}`, error);
      void dialogs.showAlert({
        title: t('phrases.speech.failedTitle'),
        message: t('phrases.speech.failedMessage', { language: t(`common.languages.${language}`) }),
        confirmLabel: t('common.ok'),
      });
    } finally {
      setUtteranceCount((count) => count - 1);
    }
  });

  return {
    isSpeaking: utteranceCount > 0,
    speakText,
    stopSpeaking: () => speechSynthesizer.stopSpeaking(),
  };
}
