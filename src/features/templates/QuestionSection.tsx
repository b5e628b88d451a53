import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { updateTemplate } from '../../database/templates';
import { getLocalizedText } from '../../domain/language/language';
import type { Question, Template } from '../../domain/template/template';
import { listMissingLanguages, moveItem } from '../../domain/template/templateEdits';
import { useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import { Badge, Icon, Pressable, spacing, Text } from '../../ui';
import { describeMissingLanguages } from './describeMissingLanguages';
import { ReorderableSection } from './ReorderableSection';

interface QuestionRowProps {
  question: Question;
  index: number;
  onPress?: () => void;
}

function QuestionRow({ question: { text, termKinds }, index, onPress }: QuestionRowProps) {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const missingLanguages = listMissingLanguages(text);
  const content = (
    <View style={styles.row}>
      <Text weight="semibold" color="textSecondary" align="center" isTabular style={styles.number}>
        {index + 1}
      </Text>
      <View style={styles.text}>
        <Text>{getLocalizedText(text, language)}</Text>
        {termKinds.length > 0 && (
          <Text variant="footnote" color="textSecondary">
            {termKinds.map((kind) => t(`terms.kinds.${kind}`)).join(' · ')}
          </Text>
        )}
        {missingLanguages.length > 0 && (
          <Badge tone="warning" label={describeMissingLanguages(missingLanguages, t)} />
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} color="textSecondary" />}
    </View>
  );
  return onPress ? <Pressable onPress={onPress}>{content}</Pressable> : content;
}

export function QuestionSection({ template }: { template: Template }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const navigation = useNavigation();
  const language = useInterfaceLanguage();

  function openForm(questionId?: string) {
    navigation.navigate('QuestionForm', { templateId: template.id, questionId });
  }

  return (
    <ReorderableSection
      title={t('templates.editor.questions')}
      items={template.questions}
      isReadOnly={template.isBuiltIn}
      addAction={{ label: t('templates.editor.addQuestion'), onPress: () => openForm() }}
      getLabel={({ text }) => getLocalizedText(text, language)}
      renderItem={(question, index) => (
        <QuestionRow
          question={question}
          index={index}
          onPress={template.isBuiltIn ? undefined : () => openForm(question.id)}
        />
      )}
      onMove={(id, offset) =>
        updateTemplate(database, template.id, ({ questions }) => ({
          questions: moveItem(questions, id, offset),
        }))
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  number: { minWidth: 20, alignSelf: 'flex-start' },
  text: { flex: 1, gap: spacing.xs },
});
