import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLocalDate, getLocalTime } from '../../domain/time/time';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { formatDate, getCompanyName, joinDetails, useInterfaceLanguage } from '../../i18n';
import { BoothBadge, spacing, Text } from '../../ui';
import { formatVisitDuration } from '../visits';
import { formatMediaCounts } from './formatMediaCounts';

export function ReviewHeader({ record }: { record: VisitRecord }) {
  const { visit, exhibitor } = record;
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const date = formatDate(
    getLocalDate(visit.startedAt, visit.utcOffsetMinutes),
    language,
    'monthDay',
  );
  return (
    <View style={styles.header}>
      <BoothBadge hall={exhibitor?.hallName} booth={exhibitor?.boothCode} status="visited" />
      <View style={styles.text}>
        <Text role="heading" variant="title" numberOfLines={3}>
          {getCompanyName(record, t)}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {joinDetails([
            t('visitReview.startedAt', {
              date,
              time: getLocalTime(visit.startedAt, visit.utcOffsetMinutes),
            }),
            formatVisitDuration(t, visit),
            ...formatMediaCounts(t, record),
          ])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
