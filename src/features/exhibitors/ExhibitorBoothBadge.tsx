import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { BoothBadge, type BoothStatus } from '../../ui';

function getBoothStatus({ isVisited, isTarget }: Exhibitor): BoothStatus {
  if (isVisited) return 'visited';
  return isTarget ? 'target' : 'default';
}

export function ExhibitorBoothBadge({ exhibitor }: { exhibitor: Exhibitor }) {
  return (
    <BoothBadge
      hall={exhibitor.hallName}
      booth={exhibitor.boothCode}
      status={getBoothStatus(exhibitor)}
    />
  );
}
