import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { FollowUp } from '../../domain/followUp/followUp';
import { getFollowUpStatus } from '../../domain/followUp/followUpStatus';
import { useToday } from '../../hooks';
import { formatDate, useInterfaceLanguage } from '../../i18n';
import { Badge, Icon, Pressable, spacing } from '../../ui';

const STATUS_TONES = {
  overdue: 'danger',
  today: 'warning',
  upcoming: 'accent',
  undated: 'neutral',
  done: 'neutral',
} as const;

export function DueDateButton({ followUp }: { followUp: FollowUp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useInterfaceLanguage();
  const status = getFollowUpStatus(followUp, useToday());
  const { id: followUpId, text, dueDate } = followUp;
  const date = dueDate && formatDate(dueDate, language, 'monthDay');

  function openSheet() {
    Keyboard.dismiss();
    navigation.navigate('DueDate', { followUpId });
  }

  return (
    <Pressable
      aria-label={
        date ? t('followUps.dueDate.change', { date, text }) : t('followUps.dueDate.add', { text })
      }
      onPress={openSheet}
      style={styles.button}
    >
      {date ? (
        <Badge
          label={date}
          tone={STATUS_TONES[status]}
          icon={status === 'overdue' ? CircleAlert : undefined}
        />
      ) : (
        <Icon icon={CalendarPlus} color="textSecondary" />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', justifyContent: 'center', paddingLeft: spacing.sm },
});
