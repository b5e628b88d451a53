import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { observeVisitRecord } from '../../database/visitRecords';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useAction, useQuery, useServices } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { refreshSummary } from '../../services/refreshSummary';
import {
  Banner,
  EmptyState,
  radii,
  ScrollScreen,
  SectionHeader,
  Skeleton,
  spacing,
} from '../../ui';
import { ActiveVisitBar } from '../activeVisit';
import { PhotoStrip } from '../photos';
import { ClipList } from './ClipList';
import { FollowUpList } from './FollowUpList';
import { KeyPointList } from './KeyPointList';
import { NotesSection } from './NotesSection';
import { ReviewHeader } from './ReviewHeader';
import { SummaryCard } from './SummaryCard';

function ReviewSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width="70%" height={48} radius={radii.badge} />
      <Skeleton height={140} radius={radii.card} />
      <Skeleton width={120} height={20} />
      <Skeleton height={200} radius={radii.card} />
    </View>
  );
}

function ReviewContent({ record }: { record: VisitRecord }) {
  const { visit, clips, photos, followUps } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const updateSummary = useAction(() => refreshSummary(services, visit.id));
  const pendingClipCount = clips.filter(
    ({ status, errorCode }) => status !== 'done' && errorCode !== 'unsupported',
  ).length;

  useEffect(updateSummary, [updateSummary, clips.length, photos.length]);
  // Notes apply on blur and on exit; applying each keystroke would move the input while typing.
  useEffect(
    () => navigation.addListener('beforeRemove', updateSummary),
    [navigation, updateSummary],
  );

  return (
    <>
      <ReviewHeader record={record} />
      <SummaryCard visit={visit} />
      {pendingClipCount > 0 && (
        <Banner
          icon={Hourglass}
          message={t('visitReview.pendingClips', { count: pendingClipCount })}
        />
      )}
      <KeyPointList visit={visit} />
      <FollowUpList visitId={visit.id} followUps={followUps} />
      <View>
        <SectionHeader title={t('visitReview.photos')} />
        <PhotoStrip visitId={visit.id} />
      </View>
      <NotesSection visit={visit} onBlur={updateSummary} />
      <ClipList clips={clips} />
    </>
  );
}

export function VisitReviewScreen({ navigation, route }: ScreenProps<'VisitReview'>) {
  const { t } = useTranslation();
  const record = useQuery(observeVisitRecord, route.params.visitId);

  useLayoutEffect(() => navigation.setOptions({ title: t('visitReview.title') }), [navigation, t]);

  return (
    <ScrollScreen footer={<ActiveVisitBar />}>
      {record === undefined && <ReviewSkeleton />}
      {record === null && (
        <EmptyState
          icon={Trash}
          title={t('visitReview.notFound.title')}
          message={t('visitReview.notFound.message')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      )}
      {record && <ReviewContent key={record.visit.id} record={record} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } });
