import Mic from 'lucide-react-native/icons/mic';
import { Pressable, StyleSheet } from 'react-native';

import { isBusyStatus, isRecordingStatus } from '../../domain/interpreter/conversationState';
import { Icon, radii, spacing, Text, useTheme } from '../../ui';
import type { SideProps } from './SideProps';
import { useSideAppearance } from './useSideAppearance';

/** A finger that slides off the button while the phone moves must not end the recording. */
const PRESS_RETENTION_OFFSET = 400;
const LISTENING_COLORS = { foreground: 'textOnFill', background: 'dangerFill' } as const;

/** With a screen reader, one activation starts the recording and the next ends it. */
export function HoldToSpeakButton({ side, conversation, state }: SideProps) {
  const { colors } = useTheme();
  const { labels, labelLanguage, palette } = useSideAppearance(side, state);
  const isRecording = state.speaker === side && isRecordingStatus(state.status);
  const isListening = isRecording && state.status === 'listening';
  const isBusy = isBusyStatus(state.status);
  const { foreground, background } = isListening ? LISTENING_COLORS : palette.button;
  const recordingLabel = isListening ? labels.speakNow : labels.statuses.starting;

  const startListening = () => void conversation.startListening(side);
  const stopListening = () => void conversation.stopListening();
  const toggleListening = isRecording ? stopListening : startListening;

  return (
    <Pressable
      role="button"
      // A constant label keeps the screen reader silent while the microphone is open.
      aria-label={labels.holdToSpeak}
      accessibilityHint={labels.screenReaderHint}
      accessibilityLanguage={labelLanguage}
      // TalkBack sends the action, and VoiceOver sends the tap.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleListening}
      onAccessibilityTap={toggleListening}
      disabled={isBusy && !isRecording}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={startListening}
      onPressOut={stopListening}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isBusy && !isListening && styles.waiting,
      ]}
    >
      <Icon icon={Mic} size={22} color={foreground} />
      <Text
        variant="headline"
        color={foreground}
        language={labelLanguage}
        selectable={false}
        style={styles.label}
      >
        {isRecording ? recordingLabel : labels.holdToSpeak}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 64,
    marginTop: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
  waiting: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
