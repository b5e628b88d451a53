import { StackActions, useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getLocalizedText } from '../../domain/language/language';
import type { Question } from '../../domain/template/template';
import { listVisitQuestions } from '../../domain/visit/visitQuestions';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { useExclusiveAction } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import { Button, spacing } from '../../ui';
import { ActiveVisitBar } from '../activeVisit';
import { useOptionPicker } from '../optionPicker';
import { RecordingFooter, type VisitRecording } from '../visit';

/** Above this scale both buttons fit one row only without their icons. */
const MAX_ICON_FONT_SCALE = 1.15;

interface ReviewFooterProps {
  record: VisitRecord;
  recording: VisitRecording;
  isJustFinished: boolean;
}

export function ReviewFooter({
  record: { visit, clips },
  recording,
  isJustFinished,
}: ReviewFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useInterfaceLanguage();
  const hasIcons = useWindowDimensions().fontScale <= MAX_ICON_FONT_SCALE;
  const pickOption = useOptionPicker();

  /** Resolves with null for no particular question, and with undefined when dismissed. */
  async function pickQuestion(): Promise<Question | null | undefined> {
    const questions = listVisitQuestions(visit.template, clips);
    if (questions.length === 0) return null;
    return pickOption<Question | null>({
      title: t('visitReview.record.questionTitle'),
      options: [
        { value: null, label: t('visitReview.record.noQuestion') },
        ...questions.map((value) => ({ value, label: getLocalizedText(value.text, language) })),
      ],
    });
  }

  const [recordAnswer] = useExclusiveAction(async () => {
    const question = await pickQuestion();
    if (question !== undefined) recording.startRecording({ kind: 'answer', question });
  });

  const actions = [
    {
      icon: Mic,
      label: t('visitReview.record.memo'),
      onPress: () => recording.startRecording({ kind: 'memo', question: null }),
    },
    { icon: MessageSquare, label: t('visitReview.record.answer'), onPress: recordAnswer },
  ];
  return (
    <RecordingFooter visitId={visit.id} recording={recording}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="secondary"
            size="small"
            disabled={recording.isMicrophoneDenied}
            style={styles.action}
            {...action}
            icon={hasIcons ? action.icon : undefined}
          />
        ))}
      </View>
      {isJustFinished && (
        <Button
          label={t('visitReview.nextBooth')}
          onPress={() =>
            navigation.dispatch(StackActions.popTo('ShowHome', { showId: visit.showId }))
          }
        />
      )}
      <ActiveVisitBar isEmbedded />
    </RecordingFooter>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
