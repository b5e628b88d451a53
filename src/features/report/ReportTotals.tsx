import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countReportTotals, type TripReport } from '../../domain/report/tripReport';
import { Card, spacing, Text } from '../../ui';

export function ReportTotals({ report }: { report: TripReport }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {countReportTotals(report).map(({ name, count }) => (
        <View key={name} accessible style={styles.total}>
          <Text variant="largeTitle" isTabular>
            {count}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {t(`report.totals.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  total: { flexGrow: 1 },
});
