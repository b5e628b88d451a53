import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLocalDate, getLocalTime } from '../../domain/time/time';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { formatDate, joinDetails, useInterfaceLanguage } from '../../i18n';
import { BoothBadge, spacing, Text } from '../../ui';
import { formatVisitDuration } from '../visits';

export function ReviewHeader({ record }: { record: VisitRecord }) {
  const { visit, exhibitor, clips, photos } = record;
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
          {exhibitor?.name ?? t('visits.unnamed')}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {joinDetails([
            t('visitReview.startedAt', {
              date,
              time: getLocalTime(visit.startedAt, visit.utcOffsetMinutes),
            }),
            formatVisitDuration(t, visit),
            clips.length > 0 && t('visits.clipCount', { count: clips.length }),
            photos.length > 0 && t('photos.photoCount', { count: photos.length }),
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
