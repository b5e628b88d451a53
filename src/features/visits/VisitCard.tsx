import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { detectScriptLanguage } from '../../domain/language/detectScriptLanguage';
import { findExcerpt } from '../../domain/search/findExcerpt';
import { getLocalTime } from '../../domain/time/time';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { getCompanyName, joinDetails } from '../../i18n';
import { Badge, BoothBadge, Card, Rating, spacing, Text } from '../../ui';
import { PhotoThumbnail } from '../photos';
import { HighlightedText } from '../search';
import { formatVisitDuration } from './formatVisitDuration';
import { MatchExcerpt } from './MatchExcerpt';

interface VisitCardProps {
  record: VisitRecord;
  terms: readonly string[];
}

export const VisitCard = memo(function VisitCard({ record, terms }: VisitCardProps) {
  const { visit, exhibitor, clips, photos, followUps } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getCompanyName(record, t);
  const excerpt = findExcerpt(record, terms);
  const isActive = visit.status === 'active';
  const coverPhoto = photos.find(({ kind }) => kind === 'product') ?? photos[0];
  const openFollowUpCount = followUps.filter(({ isDone }) => !isDone).length;
  const hasStatusRow = isActive || visit.rating !== null || openFollowUpCount > 0;

  return (
    <Card
      onPress={() => navigation.navigate(isActive ? 'Visit' : 'VisitReview', { visitId: visit.id })}
      style={styles.card}
    >
      <View style={styles.header}>
        <BoothBadge
          hall={exhibitor?.hallName}
          booth={exhibitor?.boothCode}
          status={isActive ? 'default' : 'visited'}
        />
        <View style={styles.title}>
          <HighlightedText
            text={name}
            terms={terms}
            language={detectScriptLanguage(name)}
            variant="headline"
            numberOfLines={2}
          />
          <Text variant="footnote" color="textSecondary">
            {joinDetails([
              getLocalTime(visit.startedAt, visit.utcOffsetMinutes),
              formatVisitDuration(t, visit),
              clips.length > 0 && t('visits.clipCount', { count: clips.length }),
            ])}
          </Text>
        </View>
        {coverPhoto && <PhotoThumbnail photo={coverPhoto} size={48} />}
      </View>
      {excerpt && <MatchExcerpt excerpt={excerpt} terms={terms} />}
      {!excerpt && visit.summary?.text ? (
        <Text variant="footnote" numberOfLines={2}>
          {visit.summary.text}
        </Text>
      ) : null}
      {hasStatusRow && (
        <View style={styles.statusRow}>
          {isActive && <Badge tone="accent" label={t('visits.inProgress')} />}
          {visit.rating !== null && (
            <Rating
              value={visit.rating}
              label={t('visits.ratingValue', { rating: visit.rating })}
            />
          )}
          {openFollowUpCount > 0 && (
            <Badge
              icon={ListChecks}
              label={t('visits.openFollowUpCount', { count: openFollowUpCount })}
            />
          )}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, gap: spacing.xxs },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
