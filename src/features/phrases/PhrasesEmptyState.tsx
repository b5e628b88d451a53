import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../domain/language/language';
import { STARTER_PHRASES } from '../../domain/phrase/starterPhrases';
import { useInterfaceLanguage } from '../../i18n';
import { Button, EmptyState } from '../../ui';
import { useStarterPhrases } from './useStarterPhrases';

export function PhrasesEmptyState({ targetLanguage }: { targetLanguage: Language }) {
  const { t } = useTranslation();
  const firstPhrase = STARTER_PHRASES[0][useInterfaceLanguage()];
  const { addStarterPhrases, pickStarterLanguage } = useStarterPhrases();
  return (
    <EmptyState
      icon={MessageSquareQuote}
      title={t('phrases.empty.title')}
      message={t('phrases.empty.message', { count: STARTER_PHRASES.length, firstPhrase })}
      action={{
        label: t('phrases.empty.action', { language: t(`common.languages.${targetLanguage}`) }),
        onPress: () => addStarterPhrases(targetLanguage),
      }}
    >
      <Button
        variant="plain"
        size="small"
        label={t('phrases.empty.otherLanguage')}
        onPress={pickStarterLanguage}
      />
    </EmptyState>
  );
}
