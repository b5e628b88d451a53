import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VisitProgress } from '../../domain/visit/visitProgress';
import { createThemedStyles, ProgressBar, SCREEN_MARGIN, spacing, Text } from '../../ui';

export function ProgressHeader({ progress }: { progress: VisitProgress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { doneCount, totalCount, fraction } = progress;
  return (
    <View style={styles.header}>
      <ProgressBar progress={fraction} label={t('visit.progressLabel')} style={styles.bar} />
      <Text variant="caption" color="textSecondary" isTabular>
        {t('visit.progress', { doneCount, totalCount, percent: Math.round(fraction * 100) })}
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
  bar: { flex: 1 },
}));
