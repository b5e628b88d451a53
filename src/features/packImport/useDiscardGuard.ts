import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';

import { useAction, useDiscardConfirmation } from '../../hooks';

/** While `hasChanges` is true, leaving the screen needs a confirmation. */
export function useDiscardGuard(hasChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const confirmAndLeave = useAction(async (action: NavigationAction) => {
    if (await confirmDiscard()) navigation.dispatch(action);
  });
  usePreventRemove(hasChanges, ({ data }) => confirmAndLeave(data.action));
}
