import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens the sheet for adding, replacing or removing a hall's plan. */
export function useAddPlan() {
  const navigation = useNavigation();
  return useCallback(
    (showId: string, hallId?: string) => navigation.navigate('PlanImport', { showId, hallId }),
    [navigation],
  );
}
