import { useNavigation } from '@react-navigation/native';

import type { Show } from '../../domain/show/show';
import { useExclusiveAction, useServices } from '../../hooks';

/**
 * Returns a function that opens the file picker and imports the chosen file into `show`. Without
 * `show`, a pack names its own show and the preview of a table asks for one.
 */
export function useImportPack(): (show?: Pick<Show, 'id'>) => void {
  const navigation = useNavigation();
  const { filePicker } = useServices().platform;

  const [startImport] = useExclusiveAction(async (show?: Pick<Show, 'id'>) => {
    const file = await filePicker.pickDocument();
    if (file) navigation.navigate('Import', { file, showId: show?.id });
  });
  return startImport;
}
