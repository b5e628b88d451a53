import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { updateFollowUp } from '../../database/followUps';
import type { FollowUp } from '../../domain/followUp/followUp';
import { useAction, useServices } from '../../hooks';
import { Checkbox } from '../../ui';

interface FollowUpCheckboxProps {
  followUp: Pick<FollowUp, 'id' | 'text' | 'isDone'>;
  onToggle?: () => void;
}

export function FollowUpCheckbox({ followUp, onToggle }: FollowUpCheckboxProps) {
  const { t } = useTranslation();
  const { database, platform } = useServices();
  const setDone = useAction((isDone: boolean) => {
    platform.haptics.playEffect('selection');
    onToggle?.();
    return updateFollowUp(database, followUp.id, { isDone });
  });

  return (
    <Checkbox
      isLabelHidden
      label={t('visitReview.followUpDone', { text: followUp.text })}
      isChecked={followUp.isDone}
      disabled={followUp.text === ''}
      onChange={setDone}
      style={styles.checkbox}
    />
  );
}

// The negative margin aligns the box, not its touch target, with the card's padding.
const styles = StyleSheet.create({ checkbox: { marginLeft: -10 } });
