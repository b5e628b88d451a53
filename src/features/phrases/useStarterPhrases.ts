import { useTranslation } from 'react-i18next';

import { savePhrases } from '../../database/phrases';
import { type Language, LANGUAGES } from '../../domain/language/language';
import { listStarterPhrases, STARTER_PHRASES } from '../../domain/phrase/starterPhrases';
import { useAction, useExclusiveAction, useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import { useOptionPicker } from '../optionPicker';

export function useStarterPhrases() {
  const { t } = useTranslation();
  const { database, platform } = useServices();
  const language = useInterfaceLanguage();
  const pickOption = useOptionPicker();

  const [addStarterPhrases] = useExclusiveAction(async (targetLanguage: Language) => {
    const contents = listStarterPhrases(language, targetLanguage);
    const count = await savePhrases(database, contents, platform.clock.getTimestamp());
    if (count > 0) platform.toaster.showToast(t('phrases.starters.added', { count }), 'success');
    else platform.toaster.showToast(t('phrases.starters.alreadyAdded'), 'neutral');
  });

  const pickStarterLanguage = useAction(async () => {
    const targetLanguage = await pickOption({
      title: t('phrases.starters.title'),
      options: LANGUAGES.filter((value) => value !== language).map((value) => ({
        value,
        label: t(`common.languages.${value}`),
        description: STARTER_PHRASES[0][value],
      })),
    });
    if (targetLanguage) addStarterPhrases(targetLanguage);
  });

  return { addStarterPhrases, pickStarterLanguage };
}
