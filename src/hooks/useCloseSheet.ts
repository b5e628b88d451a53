import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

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
  return closeSheet;
}
