import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { isErrorStatus, isRecordingStatus } from '../../domain/interpreter/conversationState';
import { getTurnTexts, type TurnContent } from '../../domain/interpreter/interpreterTurn';
import { useObservableValue } from '../../hooks';
import { Icon, spacing, Text, useTheme, Waveform } from '../../ui';
import { AmountMismatchNotice } from '../termChips';
import { FittedScrollView, type TypeScale } from './FittedScrollView';
import type { SideProps } from './SideProps';
import { StatusAction } from './StatusAction';
import { useSideAppearance } from './useSideAppearance';

interface FittedTextProps extends SideProps {
  typeScale: TypeScale;
}

function LiveWaveform({ side, conversation, state }: SideProps) {
  const { palette } = useSideAppearance(side, state);
  const { levels } = useObservableValue(conversation.meter);
  return <Waveform isLive levels={levels} height={56} color={palette.text} />;
}

function StatusLine({ side, state, typeScale }: FittedTextProps) {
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
        variant={typeScale.secondary}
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

function LargeTurn({ side, state, turn, typeScale }: FittedTextProps & { turn: TurnContent }) {
  const { palette } = useSideAppearance(side, state);
  const { primary, secondary } = getTurnTexts(turn, side);
  return (
    <>
      {side === 'me' && <AmountMismatchNotice {...turn} />}
      <Text variant={typeScale.primary} color={palette.text} language={primary.language}>
        {primary.text}
      </Text>
      {secondary && (
        <Text
          variant={typeScale.secondary}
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
  const { palette } = useSideAppearance(props.side, props.state);
  return (
    <FittedScrollView
      key={`${status}:${turn?.id}:${props.state.languages[props.side]}`}
      dividerColor={palette.control}
      renderContent={(typeScale) => (
        <>
          {(status !== 'idle' || !turn) && <StatusLine {...props} typeScale={typeScale} />}
          {props.side === 'me' && <StatusAction {...props} />}
          {status === 'listening' && <LiveWaveform {...props} />}
          {turn && !isRecordingStatus(status) && (
            <LargeTurn {...props} turn={turn} typeScale={typeScale} />
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1 },
});
