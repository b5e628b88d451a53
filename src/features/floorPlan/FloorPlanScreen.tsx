import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import type { ScreenProps } from '../../routes';
import { Screen } from '../../ui';
import { ExhibitorSearch } from '../exhibitors';
import { HallChips } from './HallChips';
import { HallPlan } from './HallPlan';
import { HeaderActions } from './HeaderActions';
import { MissingPlan } from './MissingPlan';
import { PlanSkeleton } from './PlanSkeleton';
import { useFloorPlan } from './useFloorPlan';

/** The route parameters hold the selection, so that other screens can return here with a new one. */
export function FloorPlanScreen({ navigation, route }: ScreenProps<'FloorPlan'>) {
  const { showId, hallId, exhibitorId, focusRequestId, isSearching = false } = route.params;
  const { t } = useTranslation();
  const floorPlan = useFloorPlan(route.params);
  const hall = floorPlan?.hall;
  const hasAnyPlan = floorPlan?.hasAnyPlan;
  const isSettingPosition = Boolean(route.params.isSettingPosition && floorPlan?.exhibitor);
  const setIsSearching = useCallback(
    (value: boolean) => navigation.setParams({ isSearching: value }),
    [navigation],
  );

  usePreventRemove(isSearching, () => setIsSearching(false));

  // The default hall depends on the targets; storing it prevents a switch when they change.
  useEffect(() => {
    if (hall && !hallId) navigation.setParams({ hallId: hall.id });
  }, [navigation, hall, hallId]);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t('floorPlan.title'),
      // The full-screen back swipe of iOS competes with panning the plan.
      fullScreenGestureEnabled: false,
      headerRight: () =>
        hall && hasAnyPlan ? (
          <HeaderActions hall={hall} isSearching={isSearching} onSearchToggle={setIsSearching} />
        ) : null,
    });
  }, [navigation, t, hall, hasAnyPlan, isSearching, setIsSearching]);

  function selectHall(id: string) {
    navigation.setParams({ hallId: id, exhibitorId: isSettingPosition ? exhibitorId : undefined });
  }

  function selectExhibitor(exhibitor: Exhibitor | null) {
    navigation.setParams({
      hallId: exhibitor?.hallId ?? hall?.id,
      exhibitorId: exhibitor?.id,
      isSettingPosition: false,
      isSearching: false,
    });
  }

  if (!floorPlan) return <PlanSkeleton />;

  const isHallFixed = isSettingPosition && Boolean(floorPlan.exhibitor?.hallId);
  return (
    <Screen>
      <Screen aria-hidden={isSearching}>
        {hall && !isHallFixed && (
          <HallChips floorPlan={floorPlan} selectedHall={hall} onSelect={selectHall} />
        )}
        {hall?.planImagePath ? (
          <HallPlan
            key={`${hall.id}/${hall.planImagePath}`}
            hall={hall}
            floorPlan={floorPlan}
            exhibitorId={exhibitorId}
            focusRequestId={focusRequestId}
            isSettingPosition={isSettingPosition}
            onSelect={selectExhibitor}
            onSetPosition={() => navigation.setParams({ isSettingPosition: true })}
            onSearch={() => setIsSearching(true)}
          />
        ) : (
          <MissingPlan showId={showId} floorPlan={floorPlan} />
        )}
      </Screen>
      {isSearching && (
        <View style={StyleSheet.absoluteFill}>
          <ExhibitorSearch showId={showId} isSearchFocused onSelect={selectExhibitor} />
        </View>
      )}
    </Screen>
  );
}
