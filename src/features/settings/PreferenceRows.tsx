import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { observeSettings, updateSettings } from '../../database/settings';
import {
  INTERFACE_LANGUAGES,
  type InterfaceLanguage,
  LANGUAGES,
  NATIVE_LANGUAGE_NAMES,
} from '../../domain/language/language';
import { useAction, useQuery, useServices } from '../../hooks';
import { saveInterfaceLanguage } from '../../services/interfaceLanguage';
import { ListGroup, ListRow, radii, Skeleton } from '../../ui';
import { useOptionPicker } from '../optionPicker';

export function PreferenceRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const settings = useQuery(observeSettings);
  const pickOption = useOptionPicker();

  function getInterfaceLanguageLabel(language: InterfaceLanguage | null) {
    return language ? NATIVE_LANGUAGE_NAMES[language] : t('settings.deviceLanguage');
  }

  const pickInterfaceLanguage = useAction(async () => {
    const language = await pickOption({
      title: t('settings.interfaceLanguage'),
      options: [null, ...INTERFACE_LANGUAGES].map((value) => ({
        value,
        label: getInterfaceLanguageLabel(value),
      })),
      selectedValue: settings?.interfaceLanguage,
    });
    if (language !== undefined) await saveInterfaceLanguage(services, language);
  });

  const pickCounterpartLanguage = useAction(async () => {
    const language = await pickOption({
      title: t('settings.counterpartLanguage'),
      options: LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) })),
      selectedValue: settings?.defaultCounterpartLanguage,
    });
    if (language) await updateSettings(services.database, { defaultCounterpartLanguage: language });
  });

  if (!settings) return <Skeleton height={200} radius={radii.card} />;
  return (
    <ListGroup>
      <ListRow
        icon={Globe}
        title={t('settings.interfaceLanguage')}
        subtitle={getInterfaceLanguageLabel(settings.interfaceLanguage)}
        onPress={pickInterfaceLanguage}
      />
      <ListRow
        icon={Languages}
        title={t('settings.counterpartLanguage')}
        subtitle={t(`common.languages.${settings.defaultCounterpartLanguage}`)}
        onPress={pickCounterpartLanguage}
      />
      <ListRow
        icon={ClipboardList}
        title={t('templates.title')}
        subtitle={t('settings.templatesDescription')}
        onPress={() => navigation.navigate('Templates')}
      />
    </ListGroup>
  );
}
