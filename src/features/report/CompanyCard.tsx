import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type CompanyReport, hasUnconfirmedTerms } from '../../domain/report/tripReport';
import { getCompanyName, joinDetails } from '../../i18n';
import { Badge, BoothBadge, Card, Rating, spacing, Text } from '../../ui';

export function CompanyCard({ company }: { company: CompanyReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exhibitor, rating, records, latestRecord } = company;
  const { id: visitId, summary } = latestRecord.visit;
  const contents = [
    {
      label: t('report.fields.keyPoints'),
      items: records.flatMap(({ visit }) => visit.summary?.keyPoints ?? []),
    },
    { label: t('report.fields.photos'), items: records.flatMap(({ photos }) => photos) },
    { label: t('report.fields.followUps'), items: records.flatMap(({ followUps }) => followUps) },
  ].filter(({ items }) => items.length > 0);

  return (
    <Card onPress={() => navigation.navigate('VisitReview', { visitId })} style={styles.card}>
      <View style={styles.header}>
        <BoothBadge hall={exhibitor?.hallName} booth={exhibitor?.boothCode} status="visited" />
        <View style={styles.title}>
          <Text variant="headline" numberOfLines={2}>
            {getCompanyName(latestRecord, t)}
          </Text>
          {rating !== null && <Rating value={rating} label={t('report.ratingLabel', { rating })} />}
        </View>
      </View>
      {summary?.text ? (
        <Text variant="footnote" color="textSecondary" numberOfLines={4}>
          {summary.text}
        </Text>
      ) : null}
      {records.some(hasUnconfirmedTerms) && (
        <Badge tone="warning" label={t('report.unconfirmedTerms')} />
      )}
      {contents.length > 0 && (
        <Text variant="caption" color="accent">
          {joinDetails(contents.map(({ label, items }) => `${label} ${items.length}`))}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  title: { flex: 1, gap: spacing.xs },
});
