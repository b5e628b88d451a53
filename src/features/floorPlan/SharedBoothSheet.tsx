import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import type { Booth } from '../../domain/plan/booths';
import { ExhibitorRow } from '../exhibitors';
import { PlanSheet } from './PlanSheet';
import { SheetList } from './SheetList';

interface SharedBoothSheetProps {
  booth: Booth;
  onSelect: (exhibitor: Exhibitor) => void;
  onClose: () => void;
}

export function SharedBoothSheet({
  booth: { exhibitors },
  onSelect,
  onClose,
}: SharedBoothSheetProps) {
  const { t } = useTranslation();
  // Only the initial targets sort first, so that a row does not move when its star is pressed.
  const [targetIds] = useState(
    () => new Set(exhibitors.filter(({ isTarget }) => isTarget).map(({ id }) => id)),
  );
  const sortedExhibitors = [
    ...exhibitors.filter(({ id }) => targetIds.has(id)),
    ...exhibitors.filter(({ id }) => !targetIds.has(id)),
  ];
  return (
    <PlanSheet
      title={t('floorPlan.booth.title', { code: exhibitors[0].boothCode }).trim()}
      subtitle={t('floorPlan.booth.exhibitorCount', { count: exhibitors.length })}
      onClose={onClose}
    >
      <SheetList
        data={sortedExhibitors}
        renderItem={({ item }) => <ExhibitorRow exhibitor={item} onSelect={onSelect} />}
      />
    </PlanSheet>
  );
}
