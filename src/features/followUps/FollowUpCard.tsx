import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCompanyName, joinDetails } from '../../i18n';
import { Card, MIN_TOUCH_SIZE, Pressable, spacing, Text, textVariants } from '../../ui';
import { DueDateButton } from './DueDateButton';
import { FollowUpCheckbox } from './FollowUpCheckbox';
import type { FollowUpEntry } from './groupFollowUps';

interface FollowUpCardProps extends FollowUpEntry {
  onToggle: () => void;
}

export function FollowUpCard({ followUp, record, onToggle }: FollowUpCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, isDone, visitId } = followUp;

  return (
    <Card style={styles.card}>
      <FollowUpCheckbox followUp={followUp} onToggle={onToggle} />
      <Pressable
        style={styles.text}
        onPress={() => navigation.navigate('VisitReview', { visitId })}
      >
        <Text color={isDone ? 'textSecondary' : 'textPrimary'} style={isDone && styles.doneText}>
          {text}
        </Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={2}>
          {joinDetails([getCompanyName(record, t), record.exhibitor?.boothCode])}
        </Text>
      </Pressable>
      <DueDateButton followUp={followUp} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: spacing.xs,
    marginBottom: spacing.sm,
  },
  text: {
    flex: 1,
    gap: spacing.xxs,
    paddingVertical: (MIN_TOUCH_SIZE - textVariants.body.lineHeight) / 2,
  },
  doneText: { textDecorationLine: 'line-through' },
});
