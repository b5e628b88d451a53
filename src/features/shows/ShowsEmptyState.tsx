import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Icon, spacing, Text } from '../../ui';

export function ShowsEmptyState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t('shows.empty.title')}
      message={t('shows.empty.message')}
      style={styles.container}
    >
      <View style={styles.privacyNote}>
        <Icon icon={ShieldCheck} size={16} color="textSecondary" />
        <Text variant="footnote" color="textSecondary" style={styles.privacyText}>
          {t('shows.empty.privacy')}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { padding: 0 },
  privacyNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  privacyText: { flexShrink: 1 },
});
