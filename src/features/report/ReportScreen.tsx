import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import FileText from 'lucide-react-native/icons/file-text';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { observeReportSource } from '../../database/reportSource';
import { buildTripReport } from '../../domain/report/tripReport';
import type { DateRange } from '../../domain/time/time';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import {
  Checkbox,
  EmptyState,
  ListGroup,
  radii,
  Screen,
  SCREEN_MARGIN,
  ScrollScreen,
  SectionHeader,
  Skeleton,
  spacing,
} from '../../ui';
import { ComparisonPreview } from '../comparison';
import { CompanyCard } from './CompanyCard';
import { ExportBar } from './ExportBar';
import { OverviewSection } from './OverviewSection';
import { RemainingWork } from './RemainingWork';
import { ReportFilters } from './ReportFilters';
import { ReportNotices } from './ReportNotices';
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
  const source = useQuery(observeReportSource, showId);
  const [includesAnswers, setIncludesAnswers] = useState(false);
  const [dateRange, setDateRange] = useState<DateRange>();
  const report = useMemo(
    () => source && buildTripReport(source, { dateRange, includesAnswers }),
    [source, dateRange, includesAnswers],
  );

  useLayoutEffect(() => navigation.setOptions({ title: t('report.title') }), [navigation, t]);

  function changeShow(nextShowId: string) {
    setDateRange(undefined);
    navigation.setParams({ showId: nextShowId });
  }

  if (!report) return <ReportSkeleton />;

  const hasCompanies = report.companies.length > 0;
  const hasFinishedVisit = source?.records.some(({ visit }) => visit.status === 'finished');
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
        ListFooterComponent={hasCompanies ? <RemainingWork report={report} /> : null}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReportFilters
              report={report}
              onChangeShow={changeShow}
              onChangeDateRange={setDateRange}
            />
            <ReportNotices report={report} />
            {hasCompanies && (
              <>
                <ReportTotals report={report} />
                <OverviewSection report={report} />
                <ComparisonPreview report={report} />
                <View>
                  <SectionHeader title={t('reportDocument.sections.companies')} />
                  <ListGroup>
                    <Checkbox
                      label={t('report.includeAnswers')}
                      isChecked={includesAnswers}
                      onChange={setIncludesAnswers}
                    />
                  </ListGroup>
                </View>
              </>
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, marginBottom: spacing.md },
});
