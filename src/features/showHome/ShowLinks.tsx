import { useNavigation } from '@react-navigation/native';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import MapIcon from 'lucide-react-native/icons/map';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { observePhrases } from '../../database/phrases';
import type { ShowSummary } from '../../database/showSummaries';
import { useQuery } from '../../hooks';
import { Card, Icon, spacing, Text } from '../../ui';
import { useShowLanguage } from '../offlineReadiness';

/** Gives three columns at the default text size, and fewer as the text grows. */
const MIN_TILE_WIDTH = 100;

export function ShowLinks({ summary, planCount }: { summary: ShowSummary; planCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const language = useShowLanguage(summary.show);
  const phraseCount = useQuery(observePhrases)?.length;
  const links = [
    {
      routeName: 'Exhibitors',
      icon: BuildingComplex,
      title: t('showHome.links.exhibitors'),
      detail: t('showHome.links.exhibitorCount', { count: summary.exhibitorCount }),
    },
    {
      routeName: 'FloorPlan',
      icon: MapIcon,
      title: t('showHome.links.floorPlan'),
      detail: planCount
        ? t('showHome.links.planCount', { count: planCount })
        : t('showHome.links.noPlan'),
    },
    {
      routeName: 'Visits',
      icon: ClipboardList,
      title: t('showHome.links.visits'),
      detail: t('showHome.links.visitCount', { count: summary.visitCount }),
    },
    {
      routeName: 'Interpreter',
      icon: Languages,
      title: t('showHome.links.interpreter'),
      detail: language ? t(`common.languages.${language}`) : '',
    },
    {
      routeName: 'Phrases',
      icon: MessageSquareQuote,
      title: t('showHome.links.phrases'),
      detail: phraseCount
        ? t('showHome.links.phraseCount', { count: phraseCount })
        : t('showHome.links.noPhrases'),
    },
    {
      routeName: 'Report',
      icon: FileText,
      title: t('showHome.links.report'),
      detail: t('showHome.links.companyCount', { count: summary.visitedCount }),
    },
  ] as const;

  return (
    <View style={styles.grid}>
      {links.map(({ routeName, icon, title, detail }) => (
        <Card
          key={routeName}
          aria-label={`${title}, ${detail}`}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          onPress={() => navigation.navigate(routeName, { showId: summary.show.id })}
        >
          <Icon icon={icon} size={24} color="accent" />
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" weight="regular" color="textSecondary">
            {detail}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, paddingRight: spacing.xs },
  title: { marginTop: spacing.sm },
});
