import { useEffect, useMemo, useRef, useState } from 'react';

import { observeHallExhibitors } from '../../database/floorPlan';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { groupIntoBooths } from '../../domain/plan/booths';
import type { Hall } from '../../domain/show/hall';
import { useQuery, useServices } from '../../hooks';
import type { RouteParameters } from '../../routes';
import type { PlanViewerHandle } from '../planViewer';

interface BoothPress {
  readonly boothId: string | null;
  /** The request that was current at the press. A later request supersedes the press. */
  readonly focusRequestId: string | undefined;
}

/** Loads the booths of `hall`. The selected one is that of `exhibitorId`, or else the pressed one. */
export function useBoothSelection(
  hall: Hall,
  {
    exhibitorId,
    focusRequestId,
  }: Pick<RouteParameters['FloorPlan'], 'exhibitorId' | 'focusRequestId'>,
  onSelect: (exhibitor: Exhibitor | null) => void,
) {
  const { haptics } = useServices().platform;
  const viewerRef = useRef<PlanViewerHandle>(null);
  const [lastPress, setLastPress] = useState<BoothPress>({ boothId: null, focusRequestId });
  const pressedBoothId = lastPress.focusRequestId === focusRequestId ? lastPress.boothId : null;
  const exhibitors = useQuery(observeHallExhibitors, hall.showId, hall.id);
  const booths = useMemo(() => groupIntoBooths(exhibitors ?? [], hall), [exhibitors, hall]);
  const selectedBooth = booths.find((booth) =>
    exhibitorId
      ? booth.exhibitors.some(({ id }) => id === exhibitorId)
      : booth.id === pressedBoothId,
  );

  // A pressed booth is already in view; one selected from a list or another screen is centred.
  const { x, y } = (selectedBooth?.id !== pressedBoothId && selectedBooth?.position) || {};
  useEffect(() => {
    if (x !== undefined && y !== undefined) viewerRef.current?.focusPoint({ x, y });
  }, [x, y, focusRequestId]);

  /** Selects the booth's only exhibitor, or none for a shared booth. Null clears the selection. */
  function selectBooth(boothId: string | null) {
    const booth = booths.find(({ id }) => id === boothId);
    if (booth) haptics.playEffect('selection');
    setLastPress({ boothId, focusRequestId });
    onSelect(booth?.exhibitors.length === 1 ? booth.exhibitors[0] : null);
  }

  return { viewerRef, isLoading: !exhibitors, booths, selectedBooth, selectBooth };
}
