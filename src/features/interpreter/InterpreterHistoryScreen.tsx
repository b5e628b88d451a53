import { FlashList } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { observeTurnHistory } from '../../database/interpreterTurns';
import type { InterpreterTurn } from '../../domain/interpreter/interpreterTurn';
import { getLocalDate, getLocalTime } from '../../domain/time/time';
import { useQuery, useServices } from '../../hooks';
import { formatDate, joinDetails, useInterfaceLanguage } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { EmptyState, ListGroup, radii, Screen, SCREEN_MARGIN, Skeleton, spacing } from '../../ui';
import { ClearHistoryButton } from './ClearHistoryButton';
import { TurnRow } from './TurnRow';

function HistoryCard({ turn }: { turn: InterpreterTurn }) {
  const language = useInterfaceLanguage();
  const utcOffsetMinutes = useServices().platform.clock.getUtcOffsetMinutes();
  const timeLabel = joinDetails([
    formatDate(getLocalDate(turn.spokenAt, utcOffsetMinutes), language, 'monthDay'),
    getLocalTime(turn.spokenAt, utcOffsetMinutes),
  ]);
  return (
    <ListGroup style={styles.card}>
      <TurnRow turn={turn} timeLabel={timeLabel} />
    </ListGroup>
  );
}

export function InterpreterHistoryScreen({ navigation }: ScreenProps<'InterpreterHistory'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const conversation = useServices().interpreter.conversation.value;
  const turns = useQuery(observeTurnHistory, conversation?.state.value.visitId ?? null);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t('interpreter.history.title'),
      headerRight: () => turns && <ClearHistoryButton turns={turns} />,
    });
  }, [navigation, t, turns]);

  if (!turns) return <Skeleton width="auto" height={112} radius={radii.card} style={styles.card} />;
  return (
    <Screen>
      {turns.length === 0 ? (
        <EmptyState
          icon={MessagesSquare}
          title={t('interpreter.history.emptyTitle')}
          message={t('interpreter.history.emptyMessage')}
          action={{
            label: t('interpreter.history.emptyAction'),
            onPress: () => navigation.goBack(),
          }}
        />
      ) : (
        <FlashList
          data={turns}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <HistoryCard turn={item} />}
          contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, marginHorizontal: SCREEN_MARGIN },
});
