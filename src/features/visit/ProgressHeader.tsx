import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Timestamp } from '../../domain/time/time';
import type { VisitProgress } from '../../domain/visit/visitProgress';
import { createThemedStyles, Icon, ProgressBar, SCREEN_MARGIN, spacing, Text } from '../../ui';
import { ElapsedTime } from '../activeVisit';

interface ProgressHeaderProps {
  startedAt: Timestamp;
  progress: VisitProgress;
}

export function ProgressHeader({ startedAt, progress }: ProgressHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { doneCount, totalCount, fraction } = progress;
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.header}>
      <View style={styles.elapsedTime}>
        <Icon icon={Timer} size={16} color="textSecondary" />
        <ElapsedTime startedAt={startedAt} variant="footnote" weight="semibold" />
      </View>
      <ProgressBar progress={fraction} label={t('visit.progressLabel')} style={styles.bar} />
      <Text variant="caption" color="textSecondary" isTabular>
        {totalCount > 0 ? t('visit.progress', { doneCount, totalCount, percent }) : `${percent}%`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  elapsedTime: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { flex: 1 },
}));
