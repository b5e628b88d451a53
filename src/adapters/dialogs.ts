import { Alert } from 'react-native';

import type { Dialogs } from '../platform/systemUi';

export function createDialogs(): Dialogs {
  return {
    showAlert: ({ title, message, confirmLabel }) =>
      new Promise((resolve) => {
        Alert.alert(title, message, [{ text: confirmLabel, onPress: () => resolve() }], {
          cancelable: true,
          onDismiss: () => resolve(),
        });
      }),

    requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
      new Promise((resolve) => {
        Alert.alert(
          title,
          message,
          [
            { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
            {
              text: confirmLabel,
              style: isDestructive ? 'destructive' : 'default',
              isPreferred: !isDestructive,
              onPress: () => resolve(true),
            },
          ],
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      }),
  };
}
