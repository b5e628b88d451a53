import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShowSummary } from '../../database/showSummaries';
import { groupShowsByPhase } from '../../domain/show/showSchedule';
import { useToday } from '../../hooks';
import { ListGroup, SectionHeader } from '../../ui';
import { CurrentShowCard } from './CurrentShowCard';
import type { ShowItemProps } from './ShowItemProps';
import { ShowRow } from './ShowRow';
import { useShowMenu } from './useShowMenu';

const SECTION_PHASES = ['upcoming', 'past'] as const;

export function ShowList({ summaries }: { summaries: readonly ShowSummary[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openShowMenu = useShowMenu();
  const today = useToday();
  const groups = groupShowsByPhase(summaries, today);

  const getItemProps = (summary: ShowSummary): ShowItemProps => ({
    summary,
    today,
    onPress: () => navigation.navigate('ShowHome', { showId: summary.show.id }),
    onLongPress: () => openShowMenu(summary.show),
  });

  return (
    <>
      {groups.current.map((summary) => (
        <CurrentShowCard key={summary.show.id} {...getItemProps(summary)} />
      ))}
      {SECTION_PHASES.filter((phase) => groups[phase].length > 0).map((phase) => (
        <View key={phase}>
          <SectionHeader title={t(`shows.phases.${phase}`)} />
          <ListGroup>
            {groups[phase].map((summary) => (
              <ShowRow key={summary.show.id} {...getItemProps(summary)} />
            ))}
          </ListGroup>
        </View>
      ))}
    </>
  );
}
