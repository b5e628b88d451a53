import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { deleteQuestion, saveQuestion } from '../../database/templates';
import { getSourceText } from '../../domain/template/questionDraft';
import type { Template } from '../../domain/template/template';
import { listMissingLanguages, trimLocalizedText } from '../../domain/template/templateEdits';
import { useCloseSheet, useDeleteConfirmation, useExclusiveAction, useServices } from '../../hooks';
import { Button, SheetLayout, TextField } from '../../ui';
import { TermKindField } from './TermKindField';
import { TranslationFields } from './TranslationFields';
import { useQuestionDraft } from './useQuestionDraft';

interface QuestionFormProps {
  title: string;
  template: Template;
  questionId?: string;
}

export function QuestionForm({ title, template, questionId }: QuestionFormProps) {
  const { t } = useTranslation();
  const confirmDeletion = useDeleteConfirmation();
  const { database, platform } = useServices();
  const navigation = useNavigation();
  const [question] = useState(() => template.questions.find(({ id }) => id === questionId));
  const initialContent = { text: question?.text ?? {}, termKinds: question?.termKinds ?? [] };
  const editor = useQuestionDraft(initialContent.text);
  const [termKinds, setTermKinds] = useState(initialContent.termKinds);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { sourceLanguage, text } = editor.draft;
  const isBlank = getSourceText(editor.draft) === '';
  const closeSheet = useCloseSheet(
    !isDeepEqual({ text: trimLocalizedText(text), termKinds }, initialContent),
  );

  const [submitForm, isSaving] = useExclusiveAction(async () => {
    setIsSubmitted(true);
    if (isBlank) return;
    Keyboard.dismiss();
    const content = { text: await editor.completeText(), termKinds };
    // The user can discard the form while the translation is pending.
    if (!navigation.isFocused()) return;
    await saveQuestion(database, template.id, content, questionId);
    if (listMissingLanguages(content.text).length > 0) {
      platform.toaster.showToast(t('templates.question.savedIncomplete'), 'neutral');
    }
    navigation.goBack();
  });

  const [confirmAndDeleteQuestion] = useExclusiveAction(async (id: string) => {
    const isConfirmed = await confirmDeletion({
      title: t('templates.question.deleteTitle'),
      message: initialContent.text[sourceLanguage],
    });
    if (!isConfirmed) return;
    await deleteQuestion(database, template.id, id);
    navigation.goBack();
  });

  return (
    <SheetLayout
      title={title}
      closeLabel={t('common.close')}
      onClose={closeSheet}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <TextField
        multiline
        editable={!isSaving}
        autoFocus={!question}
        submitBehavior="blurAndSubmit"
        label={t('templates.question.source', {
          language: t(`common.languages.${sourceLanguage}`),
        })}
        placeholder={t('templates.question.placeholder')}
        defaultValue={text[sourceLanguage]}
        error={isSubmitted && isBlank ? t('templates.question.required') : undefined}
        onChangeText={(value) => editor.setText(sourceLanguage, value)}
      />
      <TranslationFields editor={editor} isEditable={!isSaving} />
      <TermKindField value={termKinds} onChange={setTermKinds} />
      {question && (
        <Button
          variant="dangerSubtle"
          size="small"
          icon={Trash}
          label={t('templates.question.delete')}
          onPress={() => confirmAndDeleteQuestion(question.id)}
        />
      )}
    </SheetLayout>
  );
}
