import ListChecks from 'lucide-react-native/icons/list-checks';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { observeShowVisitRecords } from '../../database/visitRecords';
import { useQuery, useToday } from '../../hooks';
import type { ScreenProps } from '../../routes';
import {
  radii,
  Screen,
  SCREEN_MARGIN,
  ScrollScreen,
  SectionHeader,
  Skeleton,
  spacing,
  Text,
} from '../../ui';
import { ActiveVisitBar } from '../activeVisit';
import { VisitsEmptyState } from '../visits';
import { FollowUpCard } from './FollowUpCard';
import { groupFollowUps } from './groupFollowUps';

export function FollowUpsScreen({ navigation, route }: ScreenProps<'FollowUps'>) {
  const { showId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const records = useQuery(observeShowVisitRecords, showId);
  // A toggled row keeps its position until the screen closes, so that a second press can undo it.
  const [pinnedIds, setPinnedIds] = useState<ReadonlySet<string>>(new Set());

  useLayoutEffect(() => navigation.setOptions({ title: t('followUps.title') }), [navigation, t]);

  if (!records) {
    return (
      <ScrollScreen aria-busy>
        <Skeleton width={120} height={24} />
        <Skeleton height={72} radius={radii.card} />
        <Skeleton height={72} radius={radii.card} />
      </ScrollScreen>
    );
  }

  return (
    <Screen footer={<ActiveVisitBar />}>
      <SectionList
        sections={groupFollowUps(records, today, pinnedIds)}
        keyExtractor={({ followUp }) => followUp.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={t(`followUps.statuses.${section.key}`)}
            trailing={
              <Text variant="footnote" color="textSecondary" isTabular>
                {section.data.length}
              </Text>
            }
          />
        )}
        renderItem={({ item }) => (
          <FollowUpCard
            {...item}
            onToggle={() => setPinnedIds((ids) => new Set(ids).add(item.followUp.id))}
          />
        )}
        ListEmptyComponent={
          <VisitsEmptyState showId={showId} listName="followUps" icon={ListChecks} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN } });
