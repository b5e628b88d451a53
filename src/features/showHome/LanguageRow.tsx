import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { updateShow } from '../../database/shows';
import { LANGUAGES } from '../../domain/language/language';
import type { Show } from '../../domain/show/show';
import { useAction, useServices } from '../../hooks';
import { ListRow } from '../../ui';
import { useShowLanguage } from '../offlineReadiness';
import { useOptionPicker } from '../optionPicker';

/** Displays and changes the language in which the show's new visits are transcribed. */
export function LanguageRow({ show }: { show: Show }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const pickOption = useOptionPicker();
  const language = useShowLanguage(show);

  const changeLanguage = useAction(async () => {
    const counterpartLanguage = await pickOption({
      title: t('shows.form.language'),
      options: LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) })),
      selectedValue: language,
    });
    if (counterpartLanguage) await updateShow(database, show.id, { counterpartLanguage });
  });

  return (
    <ListRow
      icon={Languages}
      title={t('shows.form.language')}
      subtitle={language && t(`common.languages.${language}`)}
      onPress={changeLanguage}
    />
  );
}
