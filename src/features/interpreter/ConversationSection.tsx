import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalTime } from '../../domain/time/time';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { ListGroup, SectionHeader } from '../../ui';
import { TurnRow } from './TurnRow';

/** Lists the turns attached to the visit. Renders nothing when there are none. */
export function ConversationSection({ record: { visit, turns } }: { record: VisitRecord }) {
  const { t } = useTranslation();
  if (turns.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('interpreter.conversation')} />
      <ListGroup>
        {turns.map((turn) => (
          <TurnRow
            key={turn.id}
            turn={turn}
            timeLabel={getLocalTime(turn.spokenAt, visit.utcOffsetMinutes)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
