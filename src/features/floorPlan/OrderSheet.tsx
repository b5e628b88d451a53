import { useTranslation } from 'react-i18next';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { numberBooths } from '../../domain/plan/booths';
import { describeOrder } from './describeOrder';
import { OrderRow } from './OrderRow';
import { PlanSheet } from './PlanSheet';
import { SheetList } from './SheetList';

interface OrderSheetProps {
  targets: readonly Exhibitor[];
  /** False lists only the next target. */
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onSelect: (exhibitor: Exhibitor) => void;
  onClose: () => void;
}

export function OrderSheet({
  targets,
  isExpanded,
  onExpandedChange,
  onSelect,
  onClose,
}: OrderSheetProps) {
  const { t } = useTranslation();
  const orderNumbers = numberBooths(targets);
  const expansionAction = {
    label: isExpanded
      ? t('floorPlan.order.collapse')
      : t('floorPlan.order.expand', { targetCount: targets.length }),
    onPress: () => onExpandedChange(!isExpanded),
  };
  return (
    <PlanSheet
      title={t('floorPlan.order.title')}
      subtitle={describeOrder(t, targets)}
      action={targets.length > 1 ? expansionAction : undefined}
      onClose={onClose}
    >
      <SheetList
        data={isExpanded ? targets : targets.slice(0, 1)}
        renderItem={({ item }) => (
          <OrderRow exhibitor={item} orderNumbers={orderNumbers} onSelect={onSelect} />
        )}
      />
    </PlanSheet>
  );
}
