import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { isErrorStatus, isRecordingStatus } from '../../domain/interpreter/conversationState';
import { getTurnTexts, type TurnContent } from '../../domain/interpreter/interpreterTurn';
import { useObservableValue } from '../../hooks';
import { Icon, spacing, Text, useTheme, Waveform } from '../../ui';
import { AmountMismatchNotice } from '../termChips';
import type { SideProps } from './SideProps';
import { StatusAction } from './StatusAction';
import { useSideAppearance } from './useSideAppearance';

/** The height, in points, of both toolbars, both buttons, the middle bar and typical insets. */
const CONTROLS_HEIGHT = 440;
/** The window height, in points, that one character of a turn occupies in the largest type. */
const HEIGHT_PER_CHARACTER = 4;

function LiveWaveform({ side, conversation, state }: SideProps) {
  const { palette } = useSideAppearance(side, state);
  const { levels } = useObservableValue(conversation.meter);
  return <Waveform isLive levels={levels} height={56} color={palette.text} />;
}

function StatusLine({ side, state }: SideProps) {
  const { status } = state;
  const { colors } = useTheme();
  const { labels, labelLanguage, palette } = useSideAppearance(side, state);
  return (
    <View style={styles.statusLine}>
      {status === 'translating' && <ActivityIndicator aria-hidden color={colors[palette.text]} />}
      {isErrorStatus(status) && (
        <Icon icon={CircleAlert} size={24} color={side === 'me' ? 'targetText' : 'target'} />
      )}
      <Text
        variant={isErrorStatus(status) ? 'headline' : 'title'}
        weight="semibold"
        color={status === 'idle' ? palette.secondaryText : palette.text}
        language={labelLanguage}
        style={styles.statusText}
      >
        {labels.statuses[status]}
      </Text>
    </View>
  );
}

function LargeTurn({ side, state, turn }: SideProps & { turn: TurnContent }) {
  const { palette } = useSideAppearance(side, state);
  const { height, fontScale } = useWindowDimensions();
  const { primary, secondary } = getTurnTexts(turn, side);
  const characterCount = turn.original.length + turn.translation.length;
  const isCompact = characterCount * HEIGHT_PER_CHARACTER * fontScale > height - CONTROLS_HEIGHT;
  return (
    <>
      {side === 'me' && <AmountMismatchNotice {...turn} />}
      <Text
        variant={isCompact ? 'title' : 'largeTitle'}
        color={palette.text}
        language={primary.language}
      >
        {primary.text}
      </Text>
      {secondary && (
        <Text
          variant={isCompact ? 'headline' : 'title'}
          weight="regular"
          color={palette.secondaryText}
          language={secondary.language}
        >
          {secondary.text}
        </Text>
      )}
    </>
  );
}

export function SideContent(props: SideProps) {
  const { status, turn } = props.state;
  // The key resets the scroll offset for each status.
  return (
    <ScrollView key={status} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {(status !== 'idle' || !turn) && <StatusLine {...props} />}
      {props.side === 'me' && <StatusAction {...props} />}
      {status === 'listening' && <LiveWaveform {...props} />}
      {turn && !isRecordingStatus(status) && <LargeTurn {...props} turn={turn} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1 },
});
