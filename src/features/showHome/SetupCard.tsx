import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ShowSummary } from '../../database/showSummaries';
import { Button, Card, spacing, Text } from '../../ui';
import { useImportPack } from '../packImport';

/** Presents the next preparation step of a show that has no targets. */
export function SetupCard({ summary }: { summary: ShowSummary }) {
  const { show, exhibitorCount, visitedCount } = summary;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startImport = useImportPack();
  const step = exhibitorCount === 0 ? 'noExhibitors' : 'noTargets';
  const actions = {
    noExhibitors: { label: t('shows.menu.import'), icon: Import, onPress: () => startImport(show) },
    noTargets: {
      label: t('showHome.noTargets.action'),
      icon: Star,
      onPress: () => navigation.navigate('Exhibitors', { showId: show.id }),
    },
  };

  return (
    <Card variant="inverse" style={styles.card}>
      <Text role="heading" variant="title" color="textOnInverse">
        {visitedCount > 0
          ? t('showHome.visitedCount', { count: visitedCount })
          : t(`showHome.${step}.title`)}
      </Text>
      <Text color="textSecondaryOnInverse">{t(`showHome.${step}.message`)}</Text>
      <Button variant="inverse" size="small" style={styles.button} {...actions[step]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { marginTop: spacing.md },
});
