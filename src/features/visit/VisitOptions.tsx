import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { updateVisit } from '../../database/visits';
import { getLocalizedText, LANGUAGES } from '../../domain/language/language';
import type { Visit } from '../../domain/visit/visit';
import { useExclusiveAction, useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import { Chip, spacing } from '../../ui';
import { useOptionPicker } from '../optionPicker';
import { useTemplatePicker } from '../templates';

export function VisitOptions({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const interfaceLanguage = useInterfaceLanguage();
  const pickOption = useOptionPicker();
  const pickTemplate = useTemplatePicker();

  const [changeTemplate] = useExclusiveAction(async () => {
    const template = await pickTemplate(visit.template);
    if (template !== undefined) await updateVisit(database, visit.id, { template });
  });

  const [changeLanguage] = useExclusiveAction(async () => {
    const counterpartLanguage = await pickOption({
      title: t('visit.language.title'),
      selectedValue: visit.counterpartLanguage,
      options: LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) })),
    });
    if (counterpartLanguage) await updateVisit(database, visit.id, { counterpartLanguage });
  });

  const templateName = visit.template
    ? getLocalizedText(visit.template.title, interfaceLanguage)
    : t('templates.picker.none');
  const languageName = t(`common.languages.${visit.counterpartLanguage}`);
  return (
    <View style={styles.row}>
      <Chip
        isDropdown
        icon={ClipboardList}
        label={templateName}
        aria-label={`${t('templates.picker.title')}: ${templateName}`}
        onPress={changeTemplate}
      />
      <Chip
        isDropdown
        icon={Languages}
        label={languageName}
        aria-label={`${t('visit.language.title')}: ${languageName}`}
        onPress={changeLanguage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginBottom: -spacing.xs },
});
