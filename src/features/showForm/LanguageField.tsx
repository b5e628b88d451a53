import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { observeSettings } from '../../database/settings';
import { type Language, LANGUAGES } from '../../domain/language/language';
import { useQuery } from '../../hooks';
import { Chip, Field, spacing } from '../../ui';

interface LanguageFieldProps {
  label?: string;
  /** Null displays the default counterpart language as selected. */
  value: Language | null;
  onChange: (language: Language) => void;
}

export function LanguageField({ label, value, onChange }: LanguageFieldProps) {
  const { t } = useTranslation();
  const settings = useQuery(observeSettings);
  const selectedLanguage = value ?? settings?.defaultCounterpartLanguage;

  return (
    <Field label={label ?? t('shows.form.language')}>
      <View style={styles.options}>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            label={t(`common.languages.${language}`)}
            isSelected={language === selectedLanguage}
            onPress={() => onChange(language)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
