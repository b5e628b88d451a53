import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getShowSchedule } from '../../domain/show/showSchedule';
import { formatDateRange, joinDetails, useInterfaceLanguage } from '../../i18n';
import { Badge, Card, Pressable, ProgressBar, spacing, Text } from '../../ui';
import type { ShowItemProps } from './ShowItemProps';

/** Emphasizes the number in `label`, whose position depends on the language. */
function CountLabel({ label }: { label: string }) {
  const [prefix, count, suffix] = label.split(/([\d,]+)/);
  return (
    <Text variant="footnote" color="textSecondaryOnInverse">
      {prefix}
      <Text variant="footnote" weight="bold" color="textOnInverse">
        {count}
      </Text>
      {suffix}
    </Text>
  );
}

export function CurrentShowCard({ summary, today, ...pressHandlers }: ShowItemProps) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const { show, exhibitorCount, targetCount, visitedCount, visitedTargetCount } = summary;

  return (
    <Pressable {...pressHandlers}>
      <Card variant="inverse" style={styles.card}>
        <Badge tone="target" label={t('shows.dayOfShow', getShowSchedule(show, today))} />
        <View style={styles.heading}>
          <Text variant="title" color="textOnInverse" numberOfLines={3}>
            {show.name}
          </Text>
          <Text variant="footnote" color="textSecondaryOnInverse" numberOfLines={2}>
            {joinDetails([formatDateRange(show.startDate, show.endDate, language), show.city])}
          </Text>
        </View>
        {targetCount > 0 && (
          <ProgressBar
            variant="inverse"
            label={t('shows.targetProgress')}
            progress={visitedTargetCount / targetCount}
          />
        )}
        <View style={styles.counts}>
          <View style={styles.counts}>
            <CountLabel label={t('shows.counts.visited', { count: visitedCount })} />
            <CountLabel label={t('shows.counts.targets', { count: targetCount })} />
          </View>
          <Text variant="footnote" color="textSecondaryOnInverse">
            {t('shows.counts.exhibitors', { count: exhibitorCount })}
          </Text>
        </View>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg + spacing.xs },
  heading: { gap: spacing.xs, marginBottom: spacing.sm },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
