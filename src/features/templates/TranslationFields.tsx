import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../domain/language/language';
import { isDownloadRequired } from '../../services/translateText';
import { Banner, Button, TextField } from '../../ui';
import { describeMissingLanguages } from './describeMissingLanguages';
import type { useQuestionDraft } from './useQuestionDraft';

interface TranslationFieldsProps {
  editor: ReturnType<typeof useQuestionDraft>;
  isEditable: boolean;
}

export function TranslationFields({ editor, isEditable }: TranslationFieldsProps) {
  const { t } = useTranslation();
  const { draft, pendingLanguages } = editor;
  const failure = pendingLanguages.length > 0 ? editor.failure : null;
  const needsDownload = isDownloadRequired(failure);
  return (
    <>
      {failure && (
        <Banner
          tone="warning"
          title={describeMissingLanguages(pendingLanguages, t)}
          message={t(`templates.translation.${failure}`)}
        />
      )}
      <Button
        variant="secondary"
        size="small"
        icon={Languages}
        label={t(needsDownload ? 'templates.translation.download' : 'templates.question.translate')}
        disabled={pendingLanguages.length === 0}
        isLoading={editor.isTranslating}
        onPress={() => editor.translateDraft(needsDownload)}
      />
      {LANGUAGES.filter((language) => language !== draft.sourceLanguage).map((language) => (
        <TextField
          key={`${language}:${draft.revisions[language] ?? 0}`}
          multiline
          editable={isEditable}
          submitBehavior="blurAndSubmit"
          label={t(`common.languages.${language}`)}
          defaultValue={draft.text[language]}
          onChangeText={(value) => editor.setText(language, value)}
        />
      ))}
    </>
  );
}
