import Scale from 'lucide-react-native/icons/scale';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { observeReportSource } from '../../database/reportSource';
import { getLocalizedText } from '../../domain/language/language';
import { buildComparison } from '../../domain/report/comparison';
import { sortComparisonRows } from '../../domain/report/comparisonSort';
import { buildTripReport } from '../../domain/report/tripReport';
import { useQuery } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import type { ScreenProps } from '../../routes';
import {
  radii,
  Screen,
  SCREEN_MARGIN,
  ScrollScreen,
  SectionHeader,
  Skeleton,
  spacing,
} from '../../ui';
import { ActiveVisitBar } from '../activeVisit';
import { VisitsEmptyState } from '../visits';
import { ComparisonCard } from './ComparisonCard';
import { ComparisonLegend } from './ComparisonValues';
import { SortChips, type SortOrder } from './SortChips';

export function ComparisonScreen({ navigation, route }: ScreenProps<'Comparison'>) {
  const { showId, dateRange } = route.params;
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const insets = useSafeAreaInsets();
  const source = useQuery(observeReportSource, showId);
  const [sortOrder, setSortOrder] = useState<SortOrder>({ key: 'rating', isReversed: false });
  const groups = useMemo(
    () => source && buildComparison(buildTripReport(source, { dateRange }).companies),
    [source, dateRange],
  );

  useLayoutEffect(() => navigation.setOptions({ title: t('comparison.title') }), [navigation, t]);

  if (!groups) {
    return (
      <ScrollScreen aria-busy>
        <Skeleton width="85%" height={36} radius={radii.full} />
        <Skeleton height={170} radius={radii.card} />
        <Skeleton height={170} radius={radii.card} />
      </ScrollScreen>
    );
  }

  const sections = groups.map(({ title, rows }) => ({
    title: getLocalizedText(title, language),
    data: sortComparisonRows(rows, sortOrder.key, sortOrder.isReversed),
  }));

  return (
    <Screen footer={<ActiveVisitBar />}>
      {groups.length > 0 && <SortChips value={sortOrder} onChange={setSortOrder} />}
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        renderItem={({ item }) => <ComparisonCard row={item} />}
        ListFooterComponent={<ComparisonLegend rows={groups.flatMap(({ rows }) => rows)} />}
        ListEmptyComponent={<VisitsEmptyState showId={showId} listName="comparison" icon={Scale} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN } });
