import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useAction, useServices } from '../../hooks';
import { refreshSummary } from '../../services/refreshSummary';
import { Banner, ScrollScreen, SectionHeader } from '../../ui';
import { ContactsSection } from '../contacts';
import { ConversationSection } from '../interpreter';
import { PhotoStrip } from '../photos';
import { TermsSection } from '../terms';
import { useVisitRecording, VisitNotices } from '../visit';
import { ClipList } from './ClipList';
import { FollowUpList } from './FollowUpList';
import { KeyPointList } from './KeyPointList';
import { NotesSection } from './NotesSection';
import { ReviewFooter } from './ReviewFooter';
import { ReviewHeader } from './ReviewHeader';
import { SummaryCard } from './SummaryCard';
import { useStopRecordingOnExit } from './useStopRecordingOnExit';

interface ReviewContentProps {
  record: VisitRecord;
  isJustFinished: boolean;
}

export function ReviewContent({ record, isJustFinished }: ReviewContentProps) {
  const { visit, photos, followUps } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const recording = useVisitRecording(visit);
  const updateSummary = useAction(() => refreshSummary(services, visit.id));
  const clips = record.clips.filter(({ status }) => status !== 'recording');
  const pendingClipCount = clips.filter(
    ({ status, errorCode }) => status !== 'done' && errorCode !== 'unsupported',
  ).length;

  useStopRecordingOnExit(visit.id);
  useEffect(updateSummary, [updateSummary, clips.length, photos.length]);
  // Notes apply on blur and on exit; applying each keystroke would move the input while typing.
  useEffect(
    () => navigation.addListener('beforeRemove', updateSummary),
    [navigation, updateSummary],
  );

  return (
    <ScrollScreen
      footer={
        <ReviewFooter record={record} recording={recording} isJustFinished={isJustFinished} />
      }
    >
      <ReviewHeader record={record} />
      <VisitNotices record={record} recording={recording} />
      <SummaryCard record={record} />
      {pendingClipCount > 0 && (
        <Banner
          icon={Hourglass}
          message={t('visitReview.pendingClips', { count: pendingClipCount })}
        />
      )}
      <TermsSection record={record} />
      <KeyPointList visit={visit} />
      <FollowUpList visitId={visit.id} followUps={followUps} />
      <ContactsSection record={record} />
      <View>
        <SectionHeader title={t('visitReview.photos')} />
        <PhotoStrip visitId={visit.id} />
      </View>
      <NotesSection visit={visit} onBlur={updateSummary} />
      <ClipList clips={clips} />
      <ConversationSection record={record} />
    </ScrollScreen>
  );
}
