import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ShowSummary } from '../../database/showSummaries';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { formatNumber } from '../../i18n';
import { BoothBadge, Button, Card, Pressable, ProgressBar, spacing, Text } from '../../ui';
import { useStartVisit } from '../activeVisit';

function NextTarget({ exhibitor }: { exhibitor: Exhibitor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [startVisit] = useStartVisit();

  return (
    <View style={styles.row}>
      <Pressable
        style={[styles.subject, styles.target]}
        onPress={() => navigation.navigate('ExhibitorDetail', { exhibitorId: exhibitor.id })}
      >
        <BoothBadge hall={exhibitor.hallName} booth={exhibitor.boothCode} status="target" />
        <View style={styles.text}>
          <Text variant="caption" color="textSecondaryOnInverse">
            {t('showHome.progress.nextTarget')}
          </Text>
          <Text variant="headline" color="textOnInverse" numberOfLines={2}>
            {exhibitor.name}
          </Text>
        </View>
      </Pressable>
      <Button
        label={t('showHome.progress.startVisit')}
        variant="inverse"
        size="small"
        style={styles.action}
        onPress={() => startVisit(exhibitor)}
      />
    </View>
  );
}

interface TargetProgressCardProps {
  /** `targetCount` must be positive. */
  summary: ShowSummary;
  nextTarget: Exhibitor | undefined;
}

export function TargetProgressCard({ summary, nextTarget }: TargetProgressCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { show, targetCount, visitedTargetCount } = summary;
  const progress = visitedTargetCount / targetCount;

  return (
    <Card variant="inverse" style={styles.card}>
      <View accessible style={styles.counts}>
        <Text variant="largeTitle" color="textOnInverse">
          {formatNumber(visitedTargetCount)}
        </Text>
        <Text color="textSecondaryOnInverse" style={styles.text}>
          {t('showHome.progress.total', { count: targetCount })}
        </Text>
        <Text variant="footnote" color="textSecondaryOnInverse" isTabular>
          {Math.round(progress * 100)}%
        </Text>
      </View>
      <ProgressBar variant="inverse" label={t('shows.targetProgress')} progress={progress} />
      {nextTarget && <NextTarget exhibitor={nextTarget} />}
      {progress === 1 && (
        <View style={styles.row}>
          <Text variant="headline" color="textOnInverse" style={styles.subject}>
            {t('showHome.progress.complete')}
          </Text>
          <Button
            label={t('showHome.progress.openReport')}
            variant="inverse"
            size="small"
            style={styles.action}
            onPress={() => navigation.navigate('Report', { showId: show.id })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  counts: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  // The action wraps to its own full-width line when the subject would be narrower than flexBasis.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  subject: { flexBasis: 190, flexGrow: 100 },
  action: { flexGrow: 1 },
  target: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
