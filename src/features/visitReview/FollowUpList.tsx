import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { updateFollowUp } from '../../database/followUps';
import { deleteFollowUp, saveFollowUp } from '../../database/summaryEdits';
import type { FollowUp } from '../../domain/followUp/followUp';
import { useAction, useServices } from '../../hooks';
import { Checkbox } from '../../ui';
import { EditableList } from './EditableList';

interface FollowUpListProps {
  visitId: string;
  followUps: readonly FollowUp[];
}

export function FollowUpList({ visitId, followUps }: FollowUpListProps) {
  const { t } = useTranslation();
  const { database, platform } = useServices();
  const saveItem = useAction((id: string, text: string) =>
    saveFollowUp(database, { id, visitId, text, createdAt: platform.clock.getTimestamp() }),
  );
  const deleteItem = useAction((id: string) => deleteFollowUp(database, visitId, id));
  const setItemDone = useAction((id: string, isDone: boolean) => {
    platform.haptics.playEffect('selection');
    return updateFollowUp(database, id, { isDone });
  });

  return (
    <EditableList
      kind="followUps"
      items={followUps}
      onSave={saveItem}
      onDelete={deleteItem}
      renderLeading={({ id, text, isDone = false }) => (
        <Checkbox
          isLabelHidden
          label={t('visitReview.followUpDone', { text })}
          isChecked={isDone}
          disabled={text === ''}
          onChange={(isChecked) => setItemDone(id, isChecked)}
          style={styles.checkbox}
        />
      )}
    />
  );
}

// The negative margin aligns the box, not its touch target, with the card's padding.
const styles = StyleSheet.create({ checkbox: { marginLeft: -10 } });
