import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';

import { getCustomTemplates } from '../../database/templates';
import { BUILT_IN_TEMPLATES } from '../../domain/template/builtInTemplates';
import type { Template } from '../../domain/template/template';
import { createTemplateSnapshot } from '../../domain/template/templateEdits';
import { useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import { useOptionPicker } from '../optionPicker';
import { describeTemplate } from './describeTemplate';

/**
 * Returns a function that resolves with a snapshot of the picked template, with null for
 * "No template", or with undefined when the user dismisses the sheet or opens the template list.
 */
export function useTemplatePicker() {
  const { t } = useTranslation();
  const { database } = useServices();
  const navigation = useNavigation();
  const language = useInterfaceLanguage();
  const pickOption = useOptionPicker();

  return async (currentTemplate: Template | null): Promise<Template | null | undefined> => {
    const templates = [...(await getCustomTemplates(database)), ...BUILT_IN_TEMPLATES];
    const selection = await pickOption<Template | null | 'manage'>({
      title: t('templates.picker.title'),
      selectedValue: currentTemplate && templates.find(({ id }) => id === currentTemplate.id),
      options: [
        ...templates.map((template) => {
          const { title, icon } = describeTemplate(template, language, t);
          const description = template.isBuiltIn ? undefined : t('templates.picker.custom');
          return { value: template, label: title, description, icon };
        }),
        { value: null, label: t('templates.picker.none'), icon: Ban },
        { value: 'manage', label: t('templates.picker.manage'), icon: Settings2 },
      ],
    });
    if (selection !== 'manage') return selection && createTemplateSnapshot(selection);
    navigation.navigate('Templates');
    return undefined;
  };
}
