import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ConversationState, isErrorStatus } from '../../domain/interpreter/conversationState';
import { getTurnTexts } from '../../domain/interpreter/interpreterTurn';
import { useObservableValue } from '../../hooks';
import type { ScreenProps } from '../../routes';
import type { Conversation } from '../../services/interpreter/conversation';
import { createThemedStyles, Screen, SCREEN_MARGIN, spacing } from '../../ui';
import { ConversationBar } from './ConversationBar';
import { HoldToSpeakButton } from './HoldToSpeakButton';
import { SideContent } from './SideContent';
import type { SideProps } from './SideProps';
import { SideToolbar } from './SideToolbar';
import { useOpenConversation } from './useOpenConversation';
import { useSideAppearance } from './useSideAppearance';

/** Announces only outcomes, because the microphone would record an earlier announcement. */
function useOutcomeAnnouncement(state: ConversationState) {
  const { status, turn } = state;
  const { labels } = useSideAppearance('me', state);
  const result = status === 'idle' && turn ? getTurnTexts(turn, 'me').primary.text : null;
  const announcement = isErrorStatus(status) ? labels.statuses[status] : result;
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}

function SidePanel(props: SideProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const edgeInset = props.side === 'me' ? insets.bottom : insets.top;
  const paddingBottom = Math.max(edgeInset + spacing.sm, spacing.lg);
  return (
    <View
      style={[styles.panel, props.side === 'them' && styles.counterpartPanel, { paddingBottom }]}
    >
      <SideToolbar {...props} />
      <SideContent {...props} />
      <HoldToSpeakButton {...props} />
    </View>
  );
}

function SplitView({ conversation, showId }: { conversation: Conversation; showId: string }) {
  const state = useObservableValue(conversation.state);
  useOutcomeAnnouncement(state);
  return (
    <>
      <SidePanel side="them" conversation={conversation} state={state} />
      <ConversationBar showId={showId} conversation={conversation} state={state} />
      <SidePanel side="me" conversation={conversation} state={state} />
    </>
  );
}

export function InterpreterScreen({ route }: ScreenProps<'Interpreter'>) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const conversation = useOpenConversation(route.params.showId, route.params.visitId);
  return (
    <Screen>
      {isFocused && <StatusBar style="light" />}
      {conversation ? (
        <SplitView conversation={conversation} showId={route.params.showId} />
      ) : (
        <>
          <View style={[styles.panel, styles.counterpartPanel]} />
          <View style={styles.panel} />
        </>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { flex: 1, paddingTop: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  counterpartPanel: { backgroundColor: colors.surfaceInverse, transform: [{ rotate: '180deg' }] },
}));
