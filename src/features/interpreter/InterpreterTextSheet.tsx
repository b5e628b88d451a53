import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NATIVE_LANGUAGE_NAMES } from '../../domain/language/language';
import { useCloseSheet, useObservableValue, useServices } from '../../hooks';
import type { RouteParameters, ScreenProps } from '../../routes';
import type { Conversation } from '../../services/interpreter/conversation';
import { Button, SheetLayout, TextField } from '../../ui';
import { useSideAppearance } from './useSideAppearance';

type TextFormProps = RouteParameters['InterpreterText'] & { conversation: Conversation };

function TextForm({ side, isCorrection, conversation }: TextFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useObservableValue(conversation.state);
  const { labels } = useSideAppearance(side, state);
  const turn = isCorrection ? state.turn : null;
  const initialText = turn?.original ?? '';
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const closeSheet = useCloseSheet(text !== initialText);

  function submitText() {
    setIsSubmitted(true);
    // The focus check ignores a second tap during the sheet's dismissal.
    if (text === '' || !navigation.isFocused()) return;
    void (turn ? conversation.correctTurn(turn, text) : conversation.submitText(side, text));
    navigation.goBack();
  }

  return (
    <SheetLayout
      title={turn ? labels.correctText : labels.typeText}
      closeLabel={t('common.close')}
      onClose={closeSheet}
      footer={<Button label={labels.translate} onPress={submitText} />}
    >
      <TextField
        autoFocus
        multiline
        label={NATIVE_LANGUAGE_NAMES[turn?.sourceLanguage ?? state.languages[side]]}
        defaultValue={initialText}
        error={isSubmitted && text === '' ? labels.emptyText : undefined}
        onChangeText={(value) => setText(value.trim())}
        style={styles.input}
      />
    </SheetLayout>
  );
}

export function InterpreterTextSheet({ route }: ScreenProps<'InterpreterText'>) {
  const conversation = useObservableValue(useServices().interpreter.conversation);
  return conversation && <TextForm {...route.params} conversation={conversation} />;
}

const styles = StyleSheet.create({ input: { minHeight: 112 } });
