import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Term } from '../../domain/terms/visitTerm';
import { formatTermConditions, formatTermValue, joinDetails } from '../../i18n';
import { MIN_TOUCH_SIZE, Pressable, spacing, Text } from '../../ui';
import { EvidenceText } from './EvidenceText';

export function TermRow({ term, trailing }: { term: Term; trailing: ReactNode }) {
  const { id, visitId, value, product, evidence, isConfirmed } = term;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = joinDetails([product, formatTermConditions(t, value)]);
  return (
    <View style={styles.row}>
      <Pressable
        accessibilityHint={t('terms.editHint')}
        onPress={() => navigation.navigate('TermForm', { visitId, termId: id })}
        style={styles.content}
      >
        <View style={styles.kind}>
          <Text variant="footnote" color="textSecondary">
            {t(`terms.kinds.${value.kind}`)}
          </Text>
          {!isConfirmed && (
            <Text variant="caption" color="targetText">
              {t('terms.unconfirmed')}
            </Text>
          )}
        </View>
        <View style={styles.value}>
          <Text variant="headline">{formatTermValue(t, value)}</Text>
          {details !== '' && <Text variant="footnote">{details}</Text>}
          {evidence && <EvidenceText evidence={evidence} scope="clause" />}
        </View>
      </Pressable>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  kind: { flex: 1 },
  value: { flex: 2 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
