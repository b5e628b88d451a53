import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { Icon, ListGroup, spacing, Text } from '../../ui';

/** Lists the country, categories and website, omitting those that the exhibitor lacks. */
export function ExhibitorProfile({ exhibitor }: { exhibitor: Exhibitor }) {
  const { t } = useTranslation();
  const fields = [
    { icon: Globe, label: t('exhibitors.detail.country'), value: exhibitor.country },
    { icon: Tag, label: t('exhibitors.detail.categories'), value: exhibitor.categories.join(', ') },
    { icon: Link, label: t('exhibitors.detail.website'), value: exhibitor.website },
  ].filter(({ value }) => value);
  if (fields.length === 0) return null;

  return (
    <ListGroup>
      {fields.map(({ icon, label, value }) => (
        <View key={label} style={styles.field}>
          <Icon icon={icon} color="textSecondary" />
          <View style={styles.text}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, paddingVertical: spacing.md },
});
