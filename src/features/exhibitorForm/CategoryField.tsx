import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { splitCategories, toggleCategory } from '../../domain/exhibitor/exhibitorDetails';
import { getLocalizedText } from '../../domain/language/language';
import { BUILT_IN_TEMPLATES } from '../../domain/template/builtInTemplates';
import { useInterfaceLanguage } from '../../i18n';
import { FormTextField } from './FormTextField';
import { SuggestionChips } from './SuggestionChips';
import { useReplaceableText } from './useReplaceableText';

const INDUSTRY_TEMPLATES = BUILT_IN_TEMPLATES.filter(({ industry }) => industry !== 'general');

/** Suggests the built-in industries, because the category selects the visit's template. */
export function CategoryField() {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const { text, inputKey, replaceText } = useReplaceableText('categories');
  return (
    <View>
      <FormTextField
        key={inputKey}
        name="categories"
        placeholder={t('exhibitors.form.categoriesPlaceholder')}
      />
      <SuggestionChips
        labels={INDUSTRY_TEMPLATES.map(({ title }) => getLocalizedText(title, language))}
        selectedLabels={splitCategories(text)}
        onPress={(category) => replaceText(toggleCategory(text, category))}
      />
    </View>
  );
}
