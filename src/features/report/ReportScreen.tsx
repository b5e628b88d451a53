import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import FileText from 'lucide-react-native/icons/file-text';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { observeShow } from '../../database/shows';
import { observeShowVisitRecords } from '../../database/visitRecords';
import { buildTripReport } from '../../domain/report/tripReport';
import type { DateRange } from '../../domain/time/time';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import {
  EmptyState,
  radii,
  Screen,
  SCREEN_MARGIN,
  ScrollScreen,
  SectionHeader,
  Skeleton,
  spacing,
} from '../../ui';
import { CompanyCard } from './CompanyCard';
import { ExportBar } from './ExportBar';
import { ReportFilters } from './ReportFilters';
import { ReportTotals } from './ReportTotals';

function ReportSkeleton() {
  return (
    <ScrollScreen>
      <Skeleton width="80%" height={36} radius={radii.full} />
      <Skeleton height={88} radius={radii.card} />
      <Skeleton height={160} radius={radii.card} />
      <Skeleton height={160} radius={radii.card} />
    </ScrollScreen>
  );
}

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const { showId } = route.params;
  const show = useQuery(observeShow, showId);
  const records = useQuery(observeShowVisitRecords, showId);
  const [dateRange, setDateRange] = useState<DateRange>();
  const report = useMemo(
    () => show && records && buildTripReport(show, records, dateRange),
    [show, records, dateRange],
  );

  useLayoutEffect(() => navigation.setOptions({ title: t('report.title') }), [navigation, t]);

  function changeShow(nextShowId: string) {
    setDateRange(undefined);
    navigation.setParams({ showId: nextShowId });
  }

  if (!report) return <ReportSkeleton />;

  const hasCompanies = report.companies.length > 0;
  const hasFinishedVisit = records?.some(({ visit }) => visit.status === 'finished');
  const emptyState = hasFinishedVisit ? (
    <EmptyState
      icon={CalendarSearch}
      title={t('report.emptyRange.title')}
      message={t('report.emptyRange.message')}
      action={{ label: t('report.emptyRange.action'), onPress: () => setDateRange(undefined) }}
    />
  ) : (
    <EmptyState
      icon={FileText}
      title={t('report.empty.title')}
      message={t('report.empty.message')}
      action={{
        label: t('report.empty.action'),
        onPress: () => navigation.navigate('Exhibitors', { showId }),
      }}
    />
  );

  return (
    <Screen footer={hasCompanies && <ExportBar report={report} />}>
      <FlatList
        data={report.companies}
        renderItem={({ item }) => <CompanyCard company={item} />}
        contentContainerStyle={styles.content}
        ListEmptyComponent={emptyState}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReportFilters
              report={report}
              onChangeShow={changeShow}
              onChangeDateRange={setDateRange}
            />
            {hasCompanies && <ReportTotals report={report} />}
            {hasCompanies && <SectionHeader title={t('report.sections.companies')} />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  header: { gap: spacing.sm },
});
