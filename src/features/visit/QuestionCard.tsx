import AudioLines from 'lucide-react-native/icons/audio-lines';
import Calculator from 'lucide-react-native/icons/calculator';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Clip } from '../../domain/clip/clip';
import { getLocalizedText, type Language } from '../../domain/language/language';
import type { Question } from '../../domain/template/template';
import type { TermKind } from '../../domain/terms/term';
import { useInterfaceLanguage } from '../../i18n';
import {
  Button,
  Card,
  createThemedStyles,
  Icon,
  IconButton,
  MIN_TOUCH_SIZE,
  Pressable,
  spacing,
  Text,
} from '../../ui';
import { ClipList } from './ClipList';
import type { VisitRecording } from './useVisitRecording';

const BORDER_WIDTH = 2;

interface QuestionCardProps {
  question: Question;
  counterpartLanguage: Language;
  answers: readonly Clip[];
  recording: VisitRecording;
  onOpen: () => void;
  onAddTerm: (kind: TermKind) => void;
}

export function QuestionCard({
  question,
  counterpartLanguage,
  answers,
  recording,
  onOpen,
  onAddTerm,
}: QuestionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const interfaceLanguage = useInterfaceLanguage();
  const text = getLocalizedText(question.text, interfaceLanguage);
  const counterpartText = getLocalizedText(question.text, counterpartLanguage);
  const [termKind] = question.termKinds;
  const isAnswered = answers.length > 0;
  const isRecording =
    recording.state?.status === 'recording' && recording.state.request.question?.id === question.id;

  return (
    <Card
      style={[styles.card, isAnswered && styles.answeredCard, isRecording && styles.recordingCard]}
    >
      <Pressable
        accessibilityHint={t('visit.question.open')}
        onPress={onOpen}
        style={styles.question}
      >
        <View style={styles.texts}>
          <Text variant="headline" language={interfaceLanguage}>
            {text}
          </Text>
          {counterpartText !== text && (
            <Text color="textSecondary" language={counterpartLanguage}>
              {counterpartText}
            </Text>
          )}
        </View>
        <Icon icon={Maximize2} size={18} color="textSecondary" />
      </Pressable>
      <ClipList clips={answers} />
      {isRecording ? (
        <View style={styles.recordingStatus}>
          <Icon icon={AudioLines} color="danger" />
          <Text weight="semibold" color="danger">
            {t('visit.recordingAnswer')}
          </Text>
        </View>
      ) : (
        <View style={styles.actions}>
          <Button
            label={t(isAnswered ? 'visit.recordAgain' : 'visit.recordAnswer')}
            accessibilityHint={text}
            variant={isAnswered ? 'plain' : 'secondary'}
            size="small"
            icon={Mic}
            disabled={recording.isMicrophoneDenied}
            onPress={() => recording.startRecording({ kind: 'answer', question })}
            style={styles.recordButton}
          />
          {termKind && (
            <IconButton
              icon={Calculator}
              label={t('terms.typeAnswer')}
              accessibilityHint={text}
              variant={isAnswered ? 'plain' : 'secondary'}
              color="accent"
              onPress={() => onAddTerm(termKind)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
  },
  answeredCard: { paddingBottom: spacing.xxs },
  recordingCard: { borderColor: colors.danger },
  question: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  recordButton: { flex: 1 },
  // As tall as the button that it replaces, so that the list does not shift under the finger.
  recordingStatus: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
