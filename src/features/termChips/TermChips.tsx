import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { observeSourceTerms } from '../../database/terms';
import { useQuery } from '../../hooks';
import { formatTerm } from '../../i18n';
import { Chip, spacing } from '../../ui';

/** The terms of the clip or turn `sourceId`. A tap opens the term for correction. */
export function TermChips({ visitId, sourceId }: { visitId: string; sourceId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const terms = useQuery(observeSourceTerms, visitId, sourceId);
  if (!terms?.length) return null;
  return (
    <View style={styles.chips}>
      {terms.map(({ id, value, isConfirmed }) => (
        <Chip
          key={id}
          icon={isConfirmed ? CircleCheck : CircleDashed}
          label={formatTerm(t, value)}
          aria-label={`${formatTerm(t, value)}, ${t(isConfirmed ? 'terms.confirmed' : 'terms.unconfirmed')}`}
          accessibilityHint={t('terms.editHint')}
          onPress={() => navigation.navigate('TermForm', { visitId, termId: id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
