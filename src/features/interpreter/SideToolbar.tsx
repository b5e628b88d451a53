import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBusyStatus } from '../../domain/interpreter/conversationState';
import {
  getOppositeSide,
  getTurnTexts,
  type TurnContent,
} from '../../domain/interpreter/interpreterTurn';
import { IconButton, spacing } from '../../ui';
import { useSpeech } from '../fullScreenText';
import { LanguageButton } from './LanguageButton';
import type { SideProps } from './SideProps';
import { useSideAppearance } from './useSideAppearance';

export function SideToolbar({ side, conversation, state }: SideProps) {
  const { turn } = state;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { labels, palette } = useSideAppearance(side, state);
  const { isSpeaking, speakText, stopSpeaking } = useSpeech();
  const buttonProps = { color: palette.text, disabled: isBusyStatus(state.status) };

  function playTranslation(content: TurnContent) {
    const { text, language } = getTurnTexts(content, getOppositeSide(content.side)).primary;
    speakText(text, language);
  }

  return (
    <View style={styles.toolbar}>
      <LanguageButton side={side} conversation={conversation} state={state} />
      {turn?.side === side && (
        <IconButton
          {...buttonProps}
          icon={Pencil}
          label={labels.correctText}
          onPress={() => navigation.navigate('InterpreterText', { side, isCorrection: true })}
        />
      )}
      {turn && (
        <IconButton
          {...buttonProps}
          icon={isSpeaking ? Square : Volume2}
          label={isSpeaking ? labels.stopPlaying : labels.playAloud}
          onPress={isSpeaking ? stopSpeaking : () => playTranslation(turn)}
        />
      )}
      <IconButton
        {...buttonProps}
        icon={Keyboard}
        label={labels.typeText}
        onPress={() => navigation.navigate('InterpreterText', { side })}
      />
      {side === 'me' && (
        <IconButton
          {...buttonProps}
          icon={MessagesSquare}
          label={t('interpreter.history.title')}
          onPress={() => navigation.navigate('InterpreterHistory')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
});
