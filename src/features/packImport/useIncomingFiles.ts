import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../hooks';

/** Imports each file sent with "Open in". Call it from the root screen, which stays mounted. */
export function useIncomingFiles(): void {
  const navigation = useNavigation();
  const { incomingFiles } = useServices().platform;

  useEffect(
    () =>
      incomingFiles.addListener((file) => {
        // The launch file arrives during this effect, before the navigator's own effects have run.
        queueMicrotask(() => navigation.navigate('Import', { file }));
      }),
    [incomingFiles, navigation],
  );
}
