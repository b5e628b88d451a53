import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLocalizedText } from '../../domain/language/language';
import { buildComparison, type ComparisonRow } from '../../domain/report/comparison';
import { sortComparisonRows } from '../../domain/report/comparisonSort';
import type { TripReport } from '../../domain/report/tripReport';
import { joinDetails, useInterfaceLanguage } from '../../i18n';
import { formatComparisonRow } from '../../services/report/formatComparisonRow';
import { ListGroup, Pressable, SectionHeader, spacing, Text } from '../../ui';
import { BestPriceBadge, ComparisonLegend, UnconfirmedBadge, ValueText } from './ComparisonValues';

const MAX_ROW_COUNT = 3;
const COLUMNS = ['price', 'moq', 'leadTime'] as const;

function PreviewRow({ row }: { row: ComparisonRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { companyName, product, prices, moq, leadTime, confirmation } = formatComparisonRow(row, t);
  const price = prices.find(({ isBest }) => isBest) ?? prices[0];
  const details = joinDetails([product, price?.basis]);

  return (
    <Pressable
      style={styles.row}
      onPress={() => navigation.navigate('VisitReview', { visitId: row.visitId })}
    >
      <View style={styles.title}>
        <Text variant="footnote" weight="semibold" numberOfLines={1} style={styles.name}>
          {companyName}
        </Text>
        {price?.isBest && <BestPriceBadge />}
        {confirmation === 'none' && <UnconfirmedBadge />}
      </View>
      <View style={styles.cells}>
        <ValueText variant="footnote" value={price?.amount ?? null} style={styles.cell} />
        <ValueText variant="footnote" value={moq} style={styles.cell} />
        <ValueText variant="footnote" value={leadTime} style={styles.cell} />
      </View>
      {details !== '' && (
        <ValueText variant="caption" weight="regular" color="textSecondary" value={details} />
      )}
    </Pressable>
  );
}

/** Displays the best-rated suppliers of the industry that has the most rows. */
export function ComparisonPreview({
  report: { show, dateRange, companies },
}: {
  report: TripReport;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useInterfaceLanguage();
  const [group] = useMemo(
    () =>
      [...buildComparison(companies)].sort(
        (first, second) => second.rows.length - first.rows.length,
      ),
    [companies],
  );
  if (!group) return null;

  const rows = sortComparisonRows(group.rows, 'rating').slice(0, MAX_ROW_COUNT);
  return (
    <View>
      <SectionHeader
        title={t('comparison.previewTitle', { industry: getLocalizedText(group.title, language) })}
        action={{
          label: t('comparison.seeAll'),
          onPress: () => navigation.navigate('Comparison', { showId: show.id, dateRange }),
        }}
      />
      <ListGroup>
        <View style={[styles.row, styles.cells]}>
          {COLUMNS.map((column) => (
            <Text key={column} variant="caption" color="textSecondary" style={styles.cell}>
              {t(`comparison.columns.${column}`)}
            </Text>
          ))}
        </View>
        {rows.map((row) => (
          <PreviewRow key={row.id} row={row} />
        ))}
      </ListGroup>
      <ComparisonLegend rows={rows} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { flexShrink: 1 },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
