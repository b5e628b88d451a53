import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTurnTexts, type InterpreterTurn } from '../../domain/interpreter/interpreterTurn';
import { Badge, IconButton, spacing, Text } from '../../ui';
import { AmountMismatchNotice, TermChips } from '../termChips';
import { TurnPlayButton } from './TurnPlayButton';
import { useTurnMenu } from './useTurnMenu';

export function TurnRow({ turn, timeLabel }: { turn: InterpreterTurn; timeLabel: string }) {
  const { t } = useTranslation();
  const openMenu = useTurnMenu(turn);
  const { primary, secondary } = getTurnTexts(turn, 'me');
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Badge
          label={t(`interpreter.sides.${turn.side}`)}
          tone={turn.side === 'me' ? 'accent' : 'neutral'}
        />
        <Text variant="footnote" color="textSecondary" isTabular style={styles.time}>
          {timeLabel}
        </Text>
        {turn.audioPath !== null && <TurnPlayButton id={turn.id} audioPath={turn.audioPath} />}
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          label={t('interpreter.turnOptions')}
          onPress={openMenu}
        />
      </View>
      <Text selectable weight="semibold" language={primary.language}>
        {primary.text}
      </Text>
      {secondary && (
        <Text selectable color="textSecondary" language={secondary.language}>
          {secondary.text}
        </Text>
      )}
      <AmountMismatchNotice {...turn} />
      {turn.visitId !== null && <TermChips visitId={turn.visitId} sourceId={turn.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, padding: spacing.lg, paddingTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  time: { flex: 1, marginLeft: spacing.sm },
});
