import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { observePhrase } from '../../database/phrases';
import { NATIVE_LANGUAGE_NAMES } from '../../domain/language/language';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { BottomBar, Button, Screen } from '../../ui';
import { FullScreenText, useSpeech } from '../fullScreenText';

export function PhraseScreen({ navigation, route }: ScreenProps<'Phrase'>) {
  const { t } = useTranslation();
  const phrase = useQuery(observePhrase, route.params.phraseId);
  const { isSpeaking, speakText, stopSpeaking } = useSpeech();
  if (!phrase) return <Screen aria-busy />;

  const { text, translation, targetLanguage } = phrase;
  return (
    <FullScreenText
      title={NATIVE_LANGUAGE_NAMES[targetLanguage]}
      text={translation}
      language={targetLanguage}
      caption={text}
      onClose={() => navigation.goBack()}
      footer={
        <BottomBar>
          <Button
            variant={isSpeaking ? 'secondary' : 'primary'}
            icon={isSpeaking ? Square : Volume2}
            isIconFilled={isSpeaking}
            label={t(isSpeaking ? 'phrases.speech.stop' : 'phrases.speech.play')}
            onPress={isSpeaking ? stopSpeaking : () => speakText(translation, targetLanguage)}
          />
        </BottomBar>
      }
    />
  );
}
