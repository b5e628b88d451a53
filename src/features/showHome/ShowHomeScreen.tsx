import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { observeShowFollowUps } from '../../database/followUps';
import { observeShowHalls } from '../../database/halls';
import { observeShowSummary } from '../../database/showSummaries';
import { observeActiveVisit } from '../../database/visits';
import { observeWalkingOrder } from '../../database/walkingOrder';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { Banner, IconButton, radii, ScrollScreen, Skeleton } from '../../ui';
import { QuickVisitBar } from '../activeVisit';
import { BackupReminder, ShowBackupRow, useShowBackupStatus } from '../backup';
import { DownloadWarningBanner } from '../offlineReadiness';
import { useShowMenu } from '../shows';
import { LaterTargets } from './LaterTargets';
import { PlanWarningBanner } from './PlanWarningBanner';
import { PreparationSection } from './PreparationSection';
import { ResultLinks } from './ResultLinks';
import { SetupCard } from './SetupCard';
import { ShowHeading } from './ShowHeading';
import { ShowLinks } from './ShowLinks';
import { TargetProgressCard } from './TargetProgressCard';

export function ShowHomeScreen({ navigation, route }: ScreenProps<'ShowHome'>) {
  const { t } = useTranslation();
  const { showId, skippedRowCount = 0, planWarnings = [] } = route.params;
  const summary = useQuery(observeShowSummary, showId);
  const hallWalks = useQuery(observeWalkingOrder, showId);
  const halls = useQuery(observeShowHalls, showId);
  const followUps = useQuery(observeShowFollowUps, showId);
  const activeVisit = useQuery(observeActiveVisit);
  const backupStatus = useShowBackupStatus(showId);
  const openShowMenu = useShowMenu();
  const show = summary?.show;

  useLayoutEffect(() => {
    navigation.setOptions({
      title: show?.name ?? '',
      headerTitle: '',
      headerRight: () =>
        show && (
          <View style={styles.headerButtons}>
            <IconButton
              icon={Search}
              label={t('showHome.search')}
              onPress={() =>
                navigation.navigate('Exhibitors', { showId: show.id, isSearchFocused: true })
              }
            />
            <IconButton
              icon={Ellipsis}
              label={t('showHome.menu')}
              onPress={() => openShowMenu(show)}
            />
          </View>
        ),
    });
  }, [navigation, t, show, openShowMenu]);

  if (!summary || !hallWalks || !halls || !followUps) {
    return (
      <ScrollScreen aria-busy>
        <Skeleton width="80%" height={36} />
        <Skeleton width="55%" />
        <Skeleton height={148} radius={radii.card} />
        <Skeleton height={110} radius={radii.card} />
      </ScrollScreen>
    );
  }

  const hasVisits = summary.visitCount > 0;
  const [nextTarget, ...laterTargets] = hallWalks
    .flatMap(({ targets }) => targets)
    .filter((target) => target.id !== activeVisit?.exhibitorId);

  return (
    <ScrollScreen footer={<QuickVisitBar showId={showId} />}>
      <ShowHeading show={summary.show} />
      {skippedRowCount > 0 && (
        <Banner
          tone="warning"
          title={t('packImport.result.skipped', { count: skippedRowCount })}
          message={t('packImport.result.skippedReason')}
          action={{
            label: t('common.ok'),
            onPress: () => navigation.setParams({ skippedRowCount: 0 }),
          }}
        />
      )}
      <PlanWarningBanner
        warnings={planWarnings}
        onDismiss={() => navigation.setParams({ planWarnings: [] })}
      />
      <DownloadWarningBanner show={summary.show} />
      {summary.targetCount > 0 ? (
        <TargetProgressCard summary={summary} nextTarget={nextTarget} />
      ) : (
        <SetupCard summary={summary} />
      )}
      <ShowLinks summary={summary} planCount={halls.filter((hall) => hall.planImagePath).length} />
      {backupStatus && !activeVisit && <BackupReminder showId={showId} status={backupStatus} />}
      {hasVisits ? (
        <ResultLinks summary={summary} followUps={followUps} />
      ) : (
        <PreparationSection show={summary.show} />
      )}
      <LaterTargets targets={laterTargets} />
      {hasVisits && (
        <PreparationSection show={summary.show}>
          {backupStatus && <ShowBackupRow showId={showId} status={backupStatus} />}
        </PreparationSection>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ headerButtons: { flexDirection: 'row' } });
