import { toBase64 } from '@exodus/bytes/base64.js';

import type { Exhibitor } from '../exhibitor/exhibitor';
import { scalePosition } from '../plan/planPositions';
import type { Hall } from '../show/hall';
import type { Show } from '../show/show';
import type { PackHall } from './pack';

export interface ExportedHall {
  readonly hall: Hall;
  /** May be smaller than the hall's stored plan. */
  readonly plan: PackHall['plan'];
}

function formatPlanFields(plan: PackHall['plan']) {
  if (!plan) return {};
  if ('bytes' in plan) return { planImageBase64: toBase64(plan.bytes) };
  const { widthPx, heightPx, tiles } = plan;
  const files = Object.fromEntries(tiles.map(({ fileName, bytes }) => [fileName, toBase64(bytes)]));
  return { planTiles: { widthPx, heightPx, files } };
}

function getExportedPosition({ position }: Exhibitor, exportedHall: ExportedHall | undefined) {
  if (!position || !exportedHall?.plan || 'tiles' in exportedHall.plan) return position;
  return scalePosition(position, exportedHall.hall, exportedHall.plan);
}

/** Returns a pack's JSON. Fields are listed one by one, so notes and targets stay private. */
export function formatPack(
  { name, startDate, endDate, city, packVersion }: Show,
  halls: readonly ExportedHall[],
  exhibitors: readonly Exhibitor[],
): string {
  const hallsById = new Map(halls.map((exportedHall) => [exportedHall.hall.id, exportedHall]));
  return JSON.stringify({
    version: packVersion,
    show: { name, startDate, endDate, city },
    halls: halls.map(({ hall, plan }) => ({
      name: hall.name,
      isDefault: false,
      ...formatPlanFields(plan),
    })),
    exhibitors: exhibitors.map((exhibitor) => {
      const position = getExportedPosition(exhibitor, hallsById.get(exhibitor.hallId ?? ''));
      return {
        name: exhibitor.name,
        localName: exhibitor.localName,
        booth: exhibitor.boothCode,
        hall: exhibitor.hallName,
        x: position?.x,
        y: position?.y,
        country: exhibitor.country,
        categories: exhibitor.categories,
        website: exhibitor.website,
      };
    }),
  });
}
