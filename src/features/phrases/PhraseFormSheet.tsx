import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { observePhrase } from '../../database/phrases';
import { selectTargetLanguage } from '../../domain/phrase/phrase';
import { useQuery } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { radii, SheetLayout, Skeleton } from '../../ui';
import { PhraseForm } from './PhraseForm';

function StoredPhraseForm({ phraseId }: { phraseId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phrase = useQuery(observePhrase, phraseId);
  if (phrase) return <PhraseForm phraseId={phraseId} initialContent={phrase} />;
  return (
    <SheetLayout
      title={t('phrases.form.editTitle')}
      closeLabel={t('common.close')}
      onClose={navigation.goBack}
    >
      <Skeleton height={420} radius={radii.button} />
    </SheetLayout>
  );
}

export function PhraseFormSheet({ route: { params } }: ScreenProps<'PhraseForm'>) {
  const language = useInterfaceLanguage();
  if ('phraseId' in params) return <StoredPhraseForm phraseId={params.phraseId} />;
  const targetLanguage = selectTargetLanguage(language, params.targetLanguage);
  return (
    <PhraseForm
      initialContent={{ text: params.text ?? '', language, translation: '', targetLanguage }}
    />
  );
}
