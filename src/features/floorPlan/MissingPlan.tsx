import { FlashList } from '@shopify/flash-list';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { numberBooths } from '../../domain/plan/booths';
import { Divider, EmptyState, ListRow, Screen, ScrollScreen } from '../../ui';
import { ActiveVisitBar } from '../activeVisit';
import { formatHallName } from '../exhibitors';
import { useAddPlan } from '../planImport';
import { describeOrder } from './describeOrder';
import { OrderRow } from './OrderRow';
import type { FloorPlan } from './useFloorPlan';

/** Offers to add a plan, above the selected exhibitor or else the hall's walking order. */
export function MissingPlan({ showId, floorPlan }: { showId: string; floorPlan: FloorPlan }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const addPlan = useAddPlan();
  const { hall, hasAnyPlan, walk, exhibitor } = floorPlan;
  const exhibitors = exhibitor ? [exhibitor] : walk.targets;
  const orderNumbers = numberBooths(walk.targets);

  const emptyState = (
    <EmptyState
      icon={MapIcon}
      title={
        hall && hasAnyPlan
          ? t('floorPlan.noPlan.hallTitle', { hall: formatHallName(t, hall.name) })
          : t('floorPlan.noPlan.title')
      }
      message={
        exhibitor
          ? t('floorPlan.noPlan.positionMessage', { name: exhibitor.name })
          : t('floorPlan.noPlan.message')
      }
      action={{
        label: t('floorPlan.addPlan'),
        icon: ImagePlus,
        variant: 'primary',
        onPress: () => addPlan(showId, hall?.id),
      }}
    />
  );

  if (exhibitors.length === 0) {
    return <ScrollScreen footer={<ActiveVisitBar />}>{emptyState}</ScrollScreen>;
  }
  return (
    <Screen footer={<ActiveVisitBar />}>
      <FlashList
        key={hall?.id}
        data={exhibitors}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OrderRow exhibitor={item} orderNumbers={orderNumbers} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            {emptyState}
            {!exhibitor && (
              <ListRow title={t('floorPlan.order.title')} subtitle={describeOrder(t, exhibitors)} />
            )}
          </>
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Screen>
  );
}
