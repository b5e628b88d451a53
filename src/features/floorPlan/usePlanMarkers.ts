import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getBoothStatus,
  getPlanPosition,
  numberBooths,
  type Booth,
} from '../../domain/plan/booths';
import type { PlanMarker } from '../../domain/plan/markers';
import type { Point } from '../../domain/plan/viewport';
import type { HallWalk } from '../../domain/plan/walkingOrder';
import type { Hall } from '../../domain/show/hall';
import { joinDetails, type I18n } from '../../i18n';

export const DRAFT_MARKER_ID = 'draft';

interface MarkerSources {
  hall: Hall;
  booths: readonly Booth[];
  /** Null omits the order numbers and the path. */
  walk: HallWalk | null;
  draftPosition: Point | null;
}

function buildMarker(t: I18n['t'], booth: Booth, orderNumber: number | undefined): PlanMarker {
  const { id, position, exhibitors } = booth;
  const [{ boothCode, name }] = exhibitors;
  const status = getBoothStatus(booth);
  const label = joinDetails([
    boothCode,
    exhibitors.length > 1
      ? t('floorPlan.booth.exhibitorCount', { count: exhibitors.length })
      : name,
    status === 'target' && t('exhibitors.detail.target'),
    status === 'visited' && t('exhibitors.filters.visited'),
    orderNumber !== undefined && t('floorPlan.order.stop', { orderNumber }),
  ]);
  return { id, position, status, label, orderNumber };
}

export function usePlanMarkers({ hall, booths, walk, draftPosition }: MarkerSources) {
  const { t } = useTranslation();
  return useMemo(() => {
    const orderNumbers = numberBooths(walk?.targets ?? []);
    const markers = booths.map((booth) => buildMarker(t, booth, orderNumbers.get(booth.id)));
    if (draftPosition) {
      const label = t('floorPlan.position.draft');
      markers.push({ id: DRAFT_MARKER_ID, position: draftPosition, status: 'default', label });
    }
    const path = (walk ? [walk.start, ...walk.targets] : [])
      .map((exhibitor) => exhibitor && getPlanPosition(exhibitor, hall))
      .filter((position) => position !== null);
    return { markers, path };
  }, [t, hall, booths, walk, draftPosition]);
}
