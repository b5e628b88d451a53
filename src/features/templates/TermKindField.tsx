import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TERM_KINDS, type TermKind } from '../../domain/terms/term';
import { Chip, Field, spacing } from '../../ui';

interface TermKindFieldProps {
  value: readonly TermKind[];
  onChange: (termKinds: readonly TermKind[]) => void;
}

export function TermKindField({ value, onChange }: TermKindFieldProps) {
  const { t } = useTranslation();

  function toggleKind(kind: TermKind) {
    onChange(value.includes(kind) ? value.filter((item) => item !== kind) : [...value, kind]);
  }

  return (
    <Field label={t('templates.question.terms')}>
      <View style={styles.chips}>
        {TERM_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`terms.kinds.${kind}`)}
            isSelected={value.includes(kind)}
            onPress={() => toggleKind(kind)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
