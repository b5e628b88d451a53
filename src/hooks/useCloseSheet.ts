import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useExclusiveAction } from './useAction';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Returns a handler that closes the sheet, after a confirmation when `hasChanges` is true. */
export function useCloseSheet(hasChanges: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasChanges });
  }, [navigation, hasChanges]);

  const [closeSheet] = useExclusiveAction(async () => {
    if (!hasChanges || (await confirmDiscard())) navigation.goBack();
  });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSheet();
        return true;
      });
      return () => subscription.remove();
    }, [closeSheet]),
  );

  return closeSheet;
}
