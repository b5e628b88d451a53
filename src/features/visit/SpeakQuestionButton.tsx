import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../domain/language/language';
import { IconButton } from '../../ui';
import { useSpeech } from '../fullScreenText';

interface SpeakQuestionButtonProps {
  text: string;
  language: Language;
  disabled: boolean;
}

export function SpeakQuestionButton({ text, language, disabled }: SpeakQuestionButtonProps) {
  const { t } = useTranslation();
  const { isSpeaking, speakText, stopSpeaking } = useSpeech();

  return (
    <IconButton
      variant="secondary"
      icon={isSpeaking ? Square : Volume2}
      isIconFilled={isSpeaking}
      label={t(isSpeaking ? 'phrases.speech.stop' : 'phrases.speech.play')}
      disabled={disabled}
      onPress={isSpeaking ? stopSpeaking : () => speakText(text, language)}
    />
  );
}
