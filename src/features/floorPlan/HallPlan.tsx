import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import type { Point } from '../../domain/plan/viewport';
import type { Hall } from '../../domain/show/hall';
import { Banner, SCREEN_MARGIN, spacing } from '../../ui';
import { ActiveVisitBar } from '../activeVisit';
import { formatHallName } from '../exhibitors';
import { PlanViewer } from '../planViewer';
import { ExhibitorSheet } from './ExhibitorSheet';
import { OrderSheet } from './OrderSheet';
import { CONTROLS_HEIGHT, PlanControls } from './PlanControls';
import { PlanSkeleton } from './PlanSkeleton';
import { PositionSheet } from './PositionSheet';
import { SharedBoothSheet } from './SharedBoothSheet';
import { useBoothSelection } from './useBoothSelection';
import type { FloorPlan } from './useFloorPlan';
import { DRAFT_MARKER_ID, usePlanMarkers } from './usePlanMarkers';

interface HallPlanProps {
  hall: Hall;
  floorPlan: FloorPlan;
  /** Known before `floorPlan.exhibitor` loads, so that the marker responds at once. */
  exhibitorId: string | undefined;
  focusRequestId: string | undefined;
  isSettingPosition: boolean;
  onSelect: (exhibitor: Exhibitor | null) => void;
  onSetPosition: () => void;
  onSearch: () => void;
}

export function HallPlan({
  hall,
  floorPlan: { exhibitor, walk },
  exhibitorId,
  focusRequestId,
  isSettingPosition,
  onSelect,
  onSetPosition,
  onSearch,
}: HallPlanProps) {
  const { t } = useTranslation();
  const safeAreaInsets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isOrderVisible, setIsOrderVisible] = useState(walk.targets.length > 0);
  const [isOrderExpanded, setIsOrderExpanded] = useState(false);
  const [draftPosition, setDraftPosition] = useState<Point | null>(null);
  const [failedPlanPath, setFailedPlanPath] = useState<string | null>(null);
  const { viewerRef, isLoading, booths, selectedBooth, selectBooth } = useBoothSelection(
    hall,
    { exhibitorId, focusRequestId },
    onSelect,
  );
  const { markers, path } = usePlanMarkers({
    hall,
    booths,
    walk: isOrderVisible ? walk : null,
    draftPosition,
  });
  if (draftPosition && !isSettingPosition) setDraftPosition(null);
  if (isLoading) return <PlanSkeleton />;

  const sharedBooth =
    selectedBooth && selectedBooth.exhibitors.length > 1 ? selectedBooth : undefined;
  const clearSelection = () => selectBooth(null);

  function handlePlanPress(point: Point | null) {
    if (!isSettingPosition) clearSelection();
    else if (point) setDraftPosition(point);
  }

  function renderSheet() {
    if (exhibitor && isSettingPosition) {
      return (
        <PositionSheet
          exhibitor={exhibitor}
          hall={hall}
          draftPosition={draftPosition}
          onClose={() => onSelect(exhibitor)}
        />
      );
    }
    if (exhibitor) {
      return (
        <ExhibitorSheet
          exhibitor={exhibitor}
          hall={hall}
          onSetPosition={onSetPosition}
          onBack={sharedBooth && (() => selectBooth(sharedBooth.id))}
          onClose={clearSelection}
        />
      );
    }
    if (sharedBooth) {
      return (
        <SharedBoothSheet
          key={sharedBooth.id}
          booth={sharedBooth}
          onSelect={onSelect}
          onClose={clearSelection}
        />
      );
    }
    if (!isOrderVisible) return <ActiveVisitBar />;
    return (
      <OrderSheet
        targets={walk.targets}
        isExpanded={isOrderExpanded}
        onExpandedChange={setIsOrderExpanded}
        onSelect={onSelect}
        onClose={() => setIsOrderVisible(false)}
      />
    );
  }

  return (
    <>
      {failedPlanPath === hall.planImagePath && (
        <Banner
          tone="danger"
          message={t('floorPlan.unreadablePlan', { hall: formatHallName(t, hall.name) })}
          style={styles.banner}
        />
      )}
      {booths.length === 0 && !exhibitor && (
        <Banner
          message={t('floorPlan.position.noneInHall', { hall: formatHallName(t, hall.name) })}
          action={{ label: t('floorPlan.search'), onPress: onSearch }}
          style={styles.banner}
        />
      )}
      <View style={styles.plan}>
        <PlanViewer
          ref={viewerRef}
          hall={hall}
          markers={markers}
          path={path}
          selectedMarkerId={draftPosition ? DRAFT_MARKER_ID : (selectedBooth?.id ?? null)}
          insets={{ top: CONTROLS_HEIGHT, bottom: Math.max(sheetHeight, safeAreaInsets.bottom) }}
          onMarkerPress={isSettingPosition ? undefined : selectBooth}
          onPlanPress={handlePlanPress}
          onImageError={() => setFailedPlanPath(hall.planImagePath)}
        />
        <PlanControls
          isOrderVisible={isOrderVisible}
          onOrderToggle={isSettingPosition ? undefined : () => setIsOrderVisible(!isOrderVisible)}
          onFit={() => viewerRef.current?.fitPlan()}
        />
        <View
          onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
          style={styles.sheet}
        >
          {renderSheet()}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.sm },
  plan: { flex: 1, overflow: 'hidden' },
  sheet: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '75%' },
});
