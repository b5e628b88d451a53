import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Term } from '../../domain/terms/visitTerm';
import { formatTermConditions, formatTermValue, joinDetails } from '../../i18n';
import { MIN_TOUCH_SIZE, Pressable, spacing, Text } from '../../ui';
import { EvidenceText } from './EvidenceText';

/** Above this scale the label no longer fits beside the value. */
const MAX_INLINE_FONT_SCALE = 1.1;

export function TermRow({ term, trailing }: { term: Term; trailing: ReactNode }) {
  const { id, visitId, value, product, evidence, isConfirmed } = term;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const details = joinDetails([product, formatTermConditions(t, value)]);
  return (
    <View style={styles.row}>
      <Pressable
        accessibilityHint={t('terms.editHint')}
        onPress={() => navigation.navigate('TermForm', { visitId, termId: id })}
        style={[styles.content, !isStacked && styles.columns]}
      >
        <View style={isStacked ? styles.stackedKind : styles.kind}>
          <Text variant="footnote" color="textSecondary">
            {t(`terms.kinds.${value.kind}`)}
          </Text>
          {!isConfirmed && (
            <Text variant="caption" color="targetText">
              {t('terms.unconfirmed')}
            </Text>
          )}
        </View>
        <View style={!isStacked && styles.value}>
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
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedKind: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  kind: { flex: 1 },
  value: { flex: 2 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
