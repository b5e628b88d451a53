import { useTranslation } from 'react-i18next';

import { setBoothPosition } from '../../database/floorPlan';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import type { Point } from '../../domain/plan/viewport';
import type { Hall } from '../../domain/show/hall';
import { useExclusiveAction, useServices } from '../../hooks';
import { BoothBadge, BottomBar, Button, ListRow } from '../../ui';
import { PlanSheet } from './PlanSheet';

interface PositionSheetProps {
  exhibitor: Exhibitor;
  hall: Hall;
  draftPosition: Point | null;
  onClose: () => void;
}

export function PositionSheet({ exhibitor, hall, draftPosition, onClose }: PositionSheetProps) {
  const { t } = useTranslation();
  const { database } = useServices();
  const [savePosition, isSaving] = useExclusiveAction(async () => {
    if (!draftPosition) return;
    await setBoothPosition(database, exhibitor.id, hall, draftPosition);
    onClose();
  });
  return (
    <PlanSheet
      title={t(exhibitor.position ? 'floorPlan.position.move' : 'floorPlan.position.set')}
      subtitle={t(
        draftPosition ? 'floorPlan.position.adjustment' : 'floorPlan.position.instruction',
      )}
      onClose={onClose}
      footer={
        <BottomBar>
          <Button
            label={t('floorPlan.position.save')}
            disabled={!draftPosition}
            isLoading={isSaving}
            onPress={savePosition}
          />
        </BottomBar>
      }
    >
      <ListRow
        title={exhibitor.name}
        leading={<BoothBadge hall={hall.name} booth={exhibitor.boothCode} />}
      />
    </PlanSheet>
  );
}
