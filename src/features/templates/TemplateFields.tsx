import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { updateTemplate } from '../../database/templates';
import { getLocalizedText } from '../../domain/language/language';
import { getBuiltInTemplate } from '../../domain/template/builtInTemplates';
import { INDUSTRIES, type Industry, type Template } from '../../domain/template/template';
import { useAction, useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import { Card, SelectField, spacing, Text, TextField } from '../../ui';
import { useOptionPicker } from '../optionPicker';
import { INDUSTRY_ICONS } from './describeTemplate';

/** The name and industry of a custom template, saved on every change. */
export function TemplateFields({ template }: { template: Template }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const language = useInterfaceLanguage();
  const pickOption = useOptionPicker();
  const title = getLocalizedText(template.title, language);
  const defaultTitle = t('templates.untitled');

  function getIndustryLabel(industry: Industry | null): string {
    if (industry === null) return t('templates.editor.noIndustry');
    if (industry === 'general') return t('templates.editor.otherIndustries');
    return getLocalizedText(getBuiltInTemplate(industry).title, language);
  }

  const saveTitle = useAction((text: string) =>
    updateTemplate(database, template.id, { title: { [language]: text.trim() || defaultTitle } }),
  );

  const changeIndustry = useAction(async () => {
    const industry = await pickOption({
      title: t('templates.editor.industry'),
      selectedValue: template.industry,
      options: [null, ...INDUSTRIES].map((value) => ({
        value,
        label: getIndustryLabel(value),
        icon: value ? INDUSTRY_ICONS[value] : Ban,
      })),
    });
    if (industry !== undefined) await updateTemplate(database, template.id, { industry });
  });

  return (
    <Card style={styles.card}>
      <TextField
        label={t('templates.editor.name')}
        placeholder={defaultTitle}
        defaultValue={title === defaultTitle ? '' : title}
        returnKeyType="done"
        onChangeText={saveTitle}
      />
      <SelectField
        label={t('templates.editor.industry')}
        value={getIndustryLabel(template.industry)}
        onPress={changeIndustry}
      />
      <Text variant="footnote" color="textSecondary">
        {t('templates.editor.saveHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
