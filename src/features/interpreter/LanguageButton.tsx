import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBusyStatus } from '../../domain/interpreter/conversationState';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '../../domain/language/language';
import { useAction } from '../../hooks';
import { Icon, Pressable, radii, spacing, Text, useTheme } from '../../ui';
import { useOptionPicker } from '../optionPicker';
import type { SideProps } from './SideProps';
import { useSideAppearance } from './useSideAppearance';

export function LanguageButton({ side, conversation, state }: SideProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pickOption = useOptionPicker();
  const { labels, palette } = useSideAppearance(side, state);
  const language = state.languages[side];

  const changeLanguage = useAction(async () => {
    const options = LANGUAGES.map((value) => {
      const label = NATIVE_LANGUAGE_NAMES[value];
      const localizedName = t(`common.languages.${value}`);
      return { value, label, description: localizedName === label ? undefined : localizedName };
    });
    const selection = await pickOption({
      title: labels.language,
      options,
      selectedValue: language,
    });
    if (selection && selection !== language) await conversation.setLanguage(side, selection);
  });

  return (
    <Pressable
      aria-label={`${labels.language}: ${NATIVE_LANGUAGE_NAMES[language]}`}
      disabled={isBusyStatus(state.status)}
      onPress={changeLanguage}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: colors[palette.control] }]}>
        <Text variant="footnote" weight="semibold" color={palette.text} language={language}>
          {NATIVE_LANGUAGE_NAMES[language]}
        </Text>
        <Icon icon={ChevronDown} size={16} color={palette.text} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginRight: 'auto' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
