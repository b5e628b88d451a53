import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatByteCount } from '../../i18n/formatByteCount';
import {
  STORAGE_CATEGORIES,
  type StorageCategory,
  type StorageUsage,
} from '../../services/storageUsage';
import { Card, type ColorName, createThemedStyles, spacing, Text, useTheme } from '../../ui';

const CATEGORY_COLORS: Readonly<Record<StorageCategory, ColorName>> = {
  recordings: 'accentFill',
  photos: 'target',
  plans: 'success',
  temporary: 'textSecondary',
};

export function StorageCard({
  usage: { byteCounts, totalByteCount, freeByteCount },
}: {
  usage: StorageUsage;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const getFill = (category: StorageCategory) => ({
    backgroundColor: colors[CATEGORY_COLORS[category]],
  });

  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <Text variant="title" isTabular>
          {formatByteCount(totalByteCount)}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t('settings.storage.free', { size: formatByteCount(freeByteCount) })}
        </Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {STORAGE_CATEGORIES.filter((category) => byteCounts[category] > 0).map((category) => (
          <View
            key={category}
            style={[getFill(category), { flex: byteCounts[category] / totalByteCount }]}
          />
        ))}
      </View>
      {STORAGE_CATEGORIES.map((category) => (
        <View key={category} accessible style={styles.legendRow}>
          <View style={[styles.swatch, getFill(category)]} />
          <Text style={styles.legendLabel}>{t(`settings.storage.${category}`)}</Text>
          <Text color="textSecondary" isTabular>
            {formatByteCount(byteCounts[category])}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bar: {
    flexDirection: 'row',
    height: 10,
    overflow: 'hidden',
    borderRadius: 5,
    backgroundColor: colors.surfaceMuted,
  },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 5 },
  legendLabel: { flex: 1 },
}));
