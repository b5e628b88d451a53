import isDeepEqual from 'fast-deep-equal';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { type PhraseContent, trimPhrase } from '../../domain/phrase/phrase';
import { setDraftLanguage, setTranslation } from '../../domain/phrase/phraseDraft';
import { useCloseSheet } from '../../hooks';
import { isDownloadRequired } from '../../services/translateText';
import { Banner, Button, SheetLayout, TextField } from '../../ui';
import { LanguageField } from '../showForm';
import { usePhraseForm } from './usePhraseForm';

const LANGUAGE_FIELDS = ['language', 'targetLanguage'] as const;

interface PhraseFormProps {
  initialContent: PhraseContent;
  phraseId?: string;
}

export function PhraseForm({ initialContent, phraseId }: PhraseFormProps) {
  const { t } = useTranslation();
  const form = usePhraseForm(initialContent, phraseId);
  const { draft, content, failure, textError, isSaving, updateDraft } = form;
  const closeSheet = useCloseSheet(!isDeepEqual(content, trimPhrase(initialContent)));
  const needsDownload = isDownloadRequired(failure);
  const inputProps = {
    multiline: true,
    editable: !isSaving,
    submitBehavior: 'blurAndSubmit',
  } as const;

  return (
    <SheetLayout
      title={t(phraseId ? 'phrases.form.editTitle' : 'phrases.form.newTitle')}
      closeLabel={t('common.close')}
      onClose={closeSheet}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={form.submitForm} />}
    >
      <TextField
        {...inputProps}
        autoFocus={!phraseId}
        label={t('phrases.form.text')}
        placeholder={t('phrases.form.placeholder')}
        defaultValue={initialContent.text}
        error={textError ? t(`phrases.form.errors.${textError}`) : undefined}
        onChangeText={(text) => updateDraft((current) => ({ ...current, text }))}
      />
      {LANGUAGE_FIELDS.map((field) => (
        <LanguageField
          key={field}
          label={t(`phrases.form.${field}`)}
          value={draft[field]}
          onChange={(language) =>
            updateDraft((current) => setDraftLanguage(current, field, language))
          }
        />
      ))}
      {failure && <Banner tone="warning" message={t(`phrases.form.failures.${failure}`)} />}
      <Button
        variant="secondary"
        size="small"
        icon={Languages}
        label={t(needsDownload ? 'phrases.form.download' : 'phrases.form.translate')}
        disabled={content.text === ''}
        isLoading={form.isTranslating}
        onPress={() => form.translateDraft(needsDownload)}
      />
      <TextField
        key={`${draft.targetLanguage}:${draft.revision}`}
        {...inputProps}
        label={t('phrases.form.translation')}
        placeholder={t('phrases.form.translationPlaceholder')}
        defaultValue={draft.translations[draft.targetLanguage]?.text}
        onChangeText={(text) => updateDraft((current) => setTranslation(current, text))}
      />
    </SheetLayout>
  );
}
