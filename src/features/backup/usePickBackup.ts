import { useNavigation } from '@react-navigation/native';

import { useExclusiveAction, useServices } from '../../hooks';

/** Opens the file picker, then Restore. It stays pending while the picker copies the file. */
export function usePickBackup(): [pickBackup: () => void, isPending: boolean] {
  const navigation = useNavigation();
  const { filePicker } = useServices().platform;

  return useExclusiveAction(async () => {
    const file = await filePicker.pickDocument();
    if (file) navigation.navigate('Restore', { file });
  });
}
