import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { calculateVisitProgress } from '../../domain/visit/visitProgress';
import { listVisitQuestions } from '../../domain/visit/visitQuestions';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { Banner, Card, ScrollScreen, SectionHeader } from '../../ui';
import { ContactsSection } from '../contacts';
import { ConversationSection } from '../interpreter';
import { PhotoStrip } from '../photos';
import { TermsSection } from '../terms';
import { CheckpointSection } from './CheckpointSection';
import { ClipList } from './ClipList';
import { NotesSection } from './NotesSection';
import { ProgressHeader } from './ProgressHeader';
import { QuestionCard } from './QuestionCard';
import { RecordingFooter } from './RecordingFooter';
import { useVisitRecording } from './useVisitRecording';
import { VisitNotices } from './VisitNotices';
import { VisitOptions } from './VisitOptions';
import { VisitToolbar } from './VisitToolbar';

interface VisitContentProps {
  record: VisitRecord;
  isFinishing: boolean;
  onFinish: () => void;
}

export function VisitContent({ record, isFinishing, onFinish }: VisitContentProps) {
  const { visit } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recording = useVisitRecording(visit);
  const notesInputRef = useRef<TextInput>(null);

  const clips = record.clips.filter((clip) => clip.status !== 'recording');
  const questions = listVisitQuestions(visit.template, record.clips);
  const progress = calculateVisitProgress(visit, questions, clips);
  const freeAnswers = clips.filter((clip) => clip.kind === 'answer' && !clip.question);
  const memos = clips.filter((clip) => clip.kind === 'memo');

  return (
    <ScrollScreen
      header={<ProgressHeader startedAt={visit.startedAt} progress={progress} />}
      footer={
        <RecordingFooter visitId={visit.id} recording={recording}>
          <VisitToolbar
            showId={visit.showId}
            visitId={visit.id}
            recording={recording}
            isFinishing={isFinishing}
            onFinish={onFinish}
            onEditNotes={() => notesInputRef.current?.focus()}
          />
        </RecordingFooter>
      }
    >
      <VisitOptions visit={visit} />
      <VisitNotices record={record} recording={recording} />
      {questions.length === 0 && freeAnswers.length === 0 && (
        <Banner icon={Mic} message={t('visit.noQuestions')} />
      )}
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          counterpartLanguage={visit.counterpartLanguage}
          answers={clips.filter((clip) => clip.question?.id === question.id)}
          recording={recording}
          onOpen={() =>
            navigation.navigate('VisitQuestion', { visitId: visit.id, questionId: question.id })
          }
          onAddTerm={(kind) => navigation.navigate('TermForm', { visitId: visit.id, kind })}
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
      <ConversationSection record={record} />
      <TermsSection record={record} />
      <CheckpointSection visit={visit} />
      <View>
        <SectionHeader title={t('visit.photos')} />
        <PhotoStrip visitId={visit.id} />
      </View>
      <ContactsSection record={record} />
      <NotesSection visit={visit} memos={memos} recording={recording} inputRef={notesInputRef} />
    </ScrollScreen>
  );
}
