import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { observeVisitRecord } from '../../database/visitRecords';
import { getLocalizedText } from '../../domain/language/language';
import { listVisitQuestions } from '../../domain/visit/visitQuestions';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useQuery } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { Button, IconButton, Screen, spacing } from '../../ui';
import { FullScreenText } from '../fullScreenText';
import { PermissionBanner } from '../permissions';
import { RecordingFooter } from './RecordingFooter';
import { SpeakQuestionButton } from './SpeakQuestionButton';
import { useVisitRecording } from './useVisitRecording';

interface QuestionPagerProps {
  record: VisitRecord;
  initialQuestionId: string;
}

function QuestionPager({ record: { visit, clips }, initialQuestionId }: QuestionPagerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const interfaceLanguage = useInterfaceLanguage();
  const recording = useVisitRecording(visit);
  const questions = listVisitQuestions(visit.template, clips);
  const [index, setIndex] = useState(() =>
    questions.findIndex(({ id }) => id === initialQuestionId),
  );
  const question = questions[index];
  if (!question) return <Screen />;

  const counterpartText = question.text[visit.counterpartLanguage];
  const isAnswered = clips.some((clip) => clip.question?.id === question.id);
  return (
    <FullScreenText
      title={t('visit.question.position', { number: index + 1, totalCount: questions.length })}
      text={getLocalizedText(question.text, visit.counterpartLanguage)}
      language={visit.counterpartLanguage}
      caption={getLocalizedText(question.text, interfaceLanguage)}
      captionAction={
        counterpartText ? (
          <SpeakQuestionButton
            key={question.id}
            text={counterpartText}
            language={visit.counterpartLanguage}
            disabled={recording.state?.status === 'recording'}
          />
        ) : null
      }
      onClose={() => navigation.goBack()}
      footer={
        <RecordingFooter visitId={visit.id} recording={recording}>
          {recording.isMicrophoneDenied && <PermissionBanner kind="microphone" />}
          <View style={styles.actions}>
            <IconButton
              icon={ChevronLeft}
              label={t('visit.question.previous')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Button
              label={t(isAnswered ? 'visit.recordAgain' : 'visit.recordAnswer')}
              variant={isAnswered ? 'secondary' : 'primary'}
              icon={Mic}
              disabled={recording.isMicrophoneDenied}
              onPress={() => recording.startRecording({ kind: 'answer', question })}
              style={styles.recordButton}
            />
            <IconButton
              icon={ChevronRight}
              label={t('visit.question.next')}
              disabled={index === questions.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </View>
        </RecordingFooter>
      }
    />
  );
}

export function VisitQuestionScreen({ route }: ScreenProps<'VisitQuestion'>) {
  const record = useQuery(observeVisitRecord, route.params.visitId);
  if (!record) return <Screen aria-busy />;
  return <QuestionPager record={record} initialQuestionId={route.params.questionId} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  recordButton: { flex: 1 },
});
