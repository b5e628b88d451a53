import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ComparisonRow } from '../../domain/report/comparison';
import { formatComparisonRow } from '../../services/report/formatComparisonRow';
import { Card, Divider, Rating, spacing, Text } from '../../ui';
import { BestPriceBadge, UnconfirmedBadge, ValueText } from './ComparisonValues';

const DETAIL_COLUMNS = ['moq', 'leadTime', 'certifications'] as const;

export function ComparisonCard({ row }: { row: ComparisonRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const texts = formatComparisonRow(row, t);
  const { rating } = row.company;

  return (
    <Card
      onPress={() => navigation.navigate('VisitReview', { visitId: row.visitId })}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text weight="semibold" numberOfLines={2}>
          {texts.companyName}
        </Text>
        <View style={styles.row}>
          {rating !== null && <Rating value={rating} label={t('report.ratingLabel', { rating })} />}
          {texts.product ? (
            <Text variant="footnote" color="textSecondary" numberOfLines={2}>
              {texts.product}
            </Text>
          ) : null}
          {texts.confirmation === 'none' && <UnconfirmedBadge />}
        </View>
      </View>
      {texts.prices.length === 0 && (
        <Text color="textSecondary">{t('comparison.unknownPrice')}</Text>
      )}
      {texts.prices.map(({ amount, basis, isBest }, index) => (
        <View key={index}>
          <View style={styles.row}>
            <ValueText
              variant={texts.prices.length === 1 ? 'title' : 'headline'}
              color={isBest ? 'success' : 'textPrimary'}
              isTabular
              value={amount}
            />
            {isBest && <BestPriceBadge />}
          </View>
          {basis ? <ValueText variant="footnote" color="textSecondary" value={basis} /> : null}
        </View>
      ))}
      <Divider inset={0} />
      <View style={styles.details}>
        {DETAIL_COLUMNS.map((column) => (
          <View key={column} style={styles.column}>
            <Text variant="caption" weight="regular" color="textSecondary">
              {t(`comparison.columns.${column}`)}
            </Text>
            <ValueText variant="footnote" weight="semibold" value={texts[column]} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm },
  header: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { minWidth: '30%', maxWidth: '100%', gap: spacing.xxs },
});
