import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { calculateVisitProgress } from '../../domain/visit/visitProgress';
import { listVisitQuestions } from '../../domain/visit/visitQuestions';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { Banner, Card, ScrollScreen, SectionHeader } from '../../ui';
import { PermissionBanner } from '../permissions';
import { PhotoStrip } from '../photos';
import { CheckpointSection } from './CheckpointSection';
import { ClipList } from './ClipList';
import { LowStorageBanner } from './LowStorageBanner';
import { NotesSection } from './NotesSection';
import { ProgressHeader } from './ProgressHeader';
import { QuestionCard } from './QuestionCard';
import { useVisitRecording } from './useVisitRecording';
import { VisitFooter } from './VisitFooter';
import { VisitOptions } from './VisitOptions';

interface VisitContentProps {
  record: VisitRecord;
  isFinishing: boolean;
  onFinish: () => void;
}

export function VisitContent({ record, isFinishing, onFinish }: VisitContentProps) {
  const { visit, exhibitor } = record;
  const { t } = useTranslation();
  const recording = useVisitRecording(visit);
  const notesInputRef = useRef<TextInput>(null);

  const clips = record.clips.filter((clip) => clip.status !== 'recording');
  const questions = listVisitQuestions(visit.template, clips);
  const progress = calculateVisitProgress(visit, questions, clips);
  const freeAnswers = clips.filter((clip) => clip.kind === 'answer' && !clip.question);
  const memos = clips.filter((clip) => clip.kind === 'memo');
  const exhibitorNote = exhibitor?.note.trim();

  return (
    <ScrollScreen
      header={<ProgressHeader startedAt={visit.startedAt} progress={progress} />}
      footer={
        <VisitFooter
          visitId={visit.id}
          recording={recording}
          isFinishing={isFinishing}
          onFinish={onFinish}
          onEditNotes={() => notesInputRef.current?.focus()}
        />
      }
    >
      <VisitOptions visit={visit} />
      {recording.isMicrophoneDenied && <PermissionBanner kind="microphone" />}
      <LowStorageBanner mediaCount={clips.length + record.photos.length} />
      {exhibitorNote ? (
        <Banner icon={NotebookPen} title={t('exhibitors.note.title')} message={exhibitorNote} />
      ) : null}
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          counterpartLanguage={visit.counterpartLanguage}
          answers={clips.filter((clip) => clip.question?.id === question.id)}
          recording={recording}
        />
      ))}
      {freeAnswers.length > 0 && (
        <View>
          <SectionHeader title={t('visit.otherRecordings')} />
          <Card>
            <ClipList clips={freeAnswers} />
          </Card>
        </View>
      )}
      <CheckpointSection visit={visit} />
      <View>
        <SectionHeader title={t('visit.photos')} />
        <PhotoStrip visitId={visit.id} />
      </View>
      <NotesSection visit={visit} memos={memos} recording={recording} inputRef={notesInputRef} />
    </ScrollScreen>
  );
}
