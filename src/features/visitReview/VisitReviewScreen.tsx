import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { observeVisitRecord } from '../../database/visitRecords';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { radii, ScrollScreen, Skeleton, spacing } from '../../ui';
import { DeletedVisit } from '../visits';
import { ReviewContent } from './ReviewContent';
import { ReviewMenuButton } from './ReviewMenuButton';
import { ShareVisitButton } from './ShareVisitButton';

function ReviewSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width="70%" height={48} radius={radii.badge} />
      <Skeleton height={140} radius={radii.card} />
      <Skeleton width={120} height={20} />
      <Skeleton height={200} radius={radii.card} />
    </View>
  );
}

export function VisitReviewScreen({ navigation, route }: ScreenProps<'VisitReview'>) {
  const { t } = useTranslation();
  const { visitId, isJustFinished = false } = route.params;
  const record = useQuery(observeVisitRecord, visitId);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t('visitReview.title'),
      headerRight: () =>
        record && (
          <View style={styles.headerButtons}>
            <ShareVisitButton record={record} />
            <ReviewMenuButton record={record} />
          </View>
        ),
    });
  }, [navigation, t, record]);

  if (record)
    return <ReviewContent key={record.visit.id} record={record} isJustFinished={isJustFinished} />;
  return <ScrollScreen>{record === null ? <DeletedVisit /> : <ReviewSkeleton />}</ScrollScreen>;
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row' },
  skeleton: { gap: spacing.lg },
});
