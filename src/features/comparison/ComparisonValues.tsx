import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ComparisonRow } from '../../domain/report/comparison';
import { formatComparisonRow, UNCONFIRMED_MARK } from '../../services/report/formatComparisonRow';
import { Badge, spacing, Text, type TextProps } from '../../ui';

/** Displays `value`, or the word for unknown when it is null. */
export function ValueText({ value, ...textProps }: TextProps & { value: string | null }) {
  const { t } = useTranslation();
  return value === null ? (
    <Text {...textProps} weight="regular" color="textSecondary">
      {t('reportDocument.unknown')}
    </Text>
  ) : (
    <Text {...textProps}>
      {value.split(UNCONFIRMED_MARK).map((part, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text
              variant={textProps.variant}
              weight="regular"
              color="targetText"
            >{`\u00A0${UNCONFIRMED_MARK}`}</Text>
          )}
          {part}
        </Fragment>
      ))}
    </Text>
  );
}

export function BestPriceBadge() {
  const { t } = useTranslation();
  return <Badge tone="success" icon={Check} label={t('reportDocument.bestOnBasis')} />;
}

export function UnconfirmedBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" label={t('terms.unconfirmed')} />;
}

/** Explains the marks that occur in `rows`. */
export function ComparisonLegend({ rows }: { rows: readonly ComparisonRow[] }) {
  const { t } = useTranslation();
  const lines = [
    rows.some(({ prices }) => prices.some(({ isBest }) => isBest)) &&
      t('reportDocument.bestPriceLegend'),
    rows.some((row) => formatComparisonRow(row, t).confirmation === 'partial') &&
      t('reportDocument.unconfirmedLegend'),
  ].filter((line) => line !== false);

  return (
    <View style={styles.legend}>
      {lines.map((line) => (
        <Text key={line} variant="caption" weight="regular" color="textSecondary">
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
